import type { EmployeePage } from "@matula/domain/employees/schemas"
import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { showErrorToast } from "components/feedback/toasts"
import { SelectionRow } from "components/lists/SelectionRow"
import ListChecks from "lucide-react-native/icons/list-checks"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import {
  type EmployeeFilters,
  useLoadAllEmployeesMutation,
} from "services/api/employees"
import { getErrorMessage } from "services/http/errors"
import { layout } from "styles/layout"
import { colors } from "styles/tokens"

import type { EmployeeSelection } from "./useEmployeeSelection"

type ListSummaryProps = {
  pages: EmployeePage[]
  filters: EmployeeFilters
  selection: EmployeeSelection
}

/** The number of matching employees or, while selecting, "Marcar todos". */
export function ListSummary({
  pages,
  filters,
  selection: { selectedIds, startSelection, setSelected },
}: ListSummaryProps): ReactElement {
  const { t } = useTranslation()
  const [loadAllEmployees, { isLoading }] = useLoadAllEmployeesMutation()

  if (!selectedIds) {
    return (
      <View style={[layout.row, layout.divider]}>
        <Caption aria-live="polite" style={layout.fill}>
          {t("employees.count", { count: pages[0]?.totalCount ?? 0 })}
        </Caption>
        <TextButton
          icon={ListChecks}
          label={t("employees.selection.start")}
          onPress={startSelection}
        />
      </View>
    )
  }

  const loadedEmployees = pages.flatMap((page) => page.items)
  const checkedCount = loadedEmployees.filter(({ id }) =>
    selectedIds.has(id)
  ).length
  const areAllChecked = checkedCount === loadedEmployees.length

  /** Covers every match, also on the pages that the list has not loaded. */
  async function toggleAllMatches(): Promise<void> {
    try {
      const employees = pages.at(-1)?.nextCursor
        ? await loadAllEmployees(filters).unwrap()
        : loadedEmployees
      setSelected(employees, !areAllChecked)
    } catch (error) {
      showErrorToast(getErrorMessage(error))
    }
  }

  return (
    <SelectionRow
      title={t("employees.selection.selectAll")}
      subtitle={t("employees.selection.count", { count: selectedIds.size })}
      trailing={
        isLoading && (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.primary}
          />
        )
      }
      isChecked={checkedCount > 0 && !areAllChecked ? "mixed" : areAllChecked}
      onPress={() => !isLoading && toggleAllMatches()}
    />
  )
}
