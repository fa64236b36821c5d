import type { Employee } from "@matula/domain/employees/schemas"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { SelectionRow } from "components/lists/SelectionRow"
import Ban from "lucide-react-native/icons/ban"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { employeesApi } from "services/api/employees"
import { useAppDispatch } from "store/hooks"
import { joinDetails } from "utils/joinDetails"

import type { EmployeeSelection } from "./useEmployeeSelection"

type EmployeeRowProps = {
  employee: Employee
  showsTeam: boolean
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined
  onSelectionChange: EmployeeSelection["setSelected"]
}

export const EmployeeRow = memo(function EmployeeRow({
  employee,
  showsTeam,
  isSelected,
  onSelectionChange,
}: EmployeeRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { id, fullName, registration, teamName, active } = employee
  const content = {
    title: fullName,
    subtitle: joinDetails(
      t("common.registration", { registration }),
      showsTeam && teamName
    ),
    children: !active && (
      <Tag tone="neutral" icon={Ban} label={t("employees.inactive")} />
    ),
  }

  /** The form opens on this row's data, without waiting for its own request. */
  function openForm(): void {
    dispatch(
      employeesApi.util.upsertQueryEntries([
        { endpointName: "getEmployee", arg: id, value: employee },
      ])
    )
    navigation.navigate("EmployeeForm", { employeeId: id })
  }

  if (isSelected === undefined) {
    return (
      <ListRow
        {...content}
        titleColor={active ? "text" : "textSecondary"}
        onPress={openForm}
      />
    )
  }
  return (
    <SelectionRow
      {...content}
      isChecked={isSelected}
      onPress={() => onSelectionChange([employee], !isSelected)}
    />
  )
})
