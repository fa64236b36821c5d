import { zodResolver } from "@hookform/resolvers/zod"
import {
  type Employee,
  type EmployeeFields,
  employeeFieldsSchema,
  type EmployeeUpdate,
} from "@matula/domain/employees/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import { useNavigation } from "@react-navigation/native"
import { Icon } from "components/display/Icon"
import { toTeamOption } from "components/employees/toTeamOption"
import { Form } from "components/forms/Form"
import { FormSelectField } from "components/forms/FormSelectField"
import { FormTextField } from "components/forms/FormTextField"
import { ListRow } from "components/lists/ListRow"
import { DeactivateButton } from "components/organization/DeactivateButton"
import { InactiveNotice } from "components/organization/InactiveNotice"
import { useSaveRecord } from "hooks/useSaveRecord"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import Utensils from "lucide-react-native/icons/utensils"
import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  useCreateEmployeeMutation,
  useUpdateEmployeeMutation,
} from "services/api/employees"
import { updateCachedEmployee } from "services/api/updateCachedEmployee"
import { useAppDispatch } from "store/hooks"

type EmployeeFormProps = {
  teams: Team[]
  employee?: Employee
  /** The team of a new employee. */
  initialTeamId?: string
}

export function EmployeeForm({
  teams,
  employee,
  initialTeamId,
}: EmployeeFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const companyId = useSelectedCompany().id
  const [createEmployee] = useCreateEmployeeMutation()
  const [updateEmployee] = useUpdateEmployeeMutation()
  const teamOptions = teams
    .filter((team) => team.active || team.id === employee?.teamId)
    .map(toTeamOption)
  const onlyTeamId =
    teamOptions.length === 1 ? teamOptions[0]?.value : undefined

  const form = useForm({
    resolver: zodResolver(employeeFieldsSchema),
    values: {
      fullName: employee?.fullName ?? "",
      registration: employee?.registration ?? "",
      teamId: employee?.teamId ?? initialTeamId ?? onlyTeamId ?? "",
    },
    resetOptions: { keepDirtyValues: true },
  })
  const teamId = useWatch({ control: form.control, name: "teamId" })
  const isMoving = employee !== undefined && teamId !== employee.teamId

  async function saveChanges(
    changes: EmployeeUpdate & { id: string }
  ): Promise<Employee> {
    const savedEmployee = await updateEmployee(changes).unwrap()
    dispatch(updateCachedEmployee(savedEmployee))
    return savedEmployee
  }

  const saveEmployee = useSaveRecord<EmployeeFields, Employee>(employee?.id, {
    createRecord: (fields) => createEmployee({ companyId, ...fields }).unwrap(),
    updateRecord: saveChanges,
  })

  return (
    <Form
      form={form}
      submitLabel={employee ? t("common.save") : t("employees.form.create")}
      successMessage={
        employee ? t("employees.form.saved") : t("employees.form.created")
      }
      errorFields={{
        duplicate_registration: "registration",
        inactive_team: "teamId",
      }}
      onSubmit={saveEmployee}
    >
      {employee?.active === false && (
        <InactiveNotice
          kind="employee"
          onReactivate={() =>
            saveChanges({ id: employee.id, teamId, active: true })
          }
        />
      )}
      <FormTextField
        name="fullName"
        label={t("employees.form.fullName")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!employee}
        nextFieldName="registration"
      />
      <FormTextField
        name="registration"
        label={t("employees.form.registration")}
        hint={t("employees.form.registrationHint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormSelectField
        name="teamId"
        label={t("common.team")}
        options={teamOptions}
        hint={isMoving ? t("employees.move.hint") : undefined}
      />
      {employee && (
        <ListRow
          title={t("employees.form.mealHistory")}
          subtitle={t("employees.form.mealHistoryHint")}
          leading={<Icon icon={Utensils} />}
          onPress={() =>
            navigation.navigate("MealHistory", { employeeId: employee.id })
          }
        />
      )}
      {employee?.active && (
        <DeactivateButton
          kind="employee"
          name={employee.fullName}
          onDeactivate={() => saveChanges({ id: employee.id, active: false })}
        />
      )}
    </Form>
  )
}
