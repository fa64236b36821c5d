import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import IdCard from "lucide-react-native/icons/id-card"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type NoEmployeesProps = { isFiltered: boolean; onClearFilters: () => void }

export function NoEmployees({
  isFiltered,
  onClearFilters,
}: NoEmployeesProps): ReactElement {
  const { t } = useTranslation()
  if (!isFiltered) {
    return (
      <EmptyState
        icon={IdCard}
        title={t("employees.empty.title")}
        message={t("employees.empty.message")}
      />
    )
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t("employees.empty.filteredTitle")}
      message={t("employees.empty.filteredMessage")}
    >
      <Button
        variant="secondary"
        label={t("common.clearFilters")}
        onPress={onClearFilters}
      />
    </EmptyState>
  )
}
