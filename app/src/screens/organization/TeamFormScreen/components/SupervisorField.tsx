import type { Membership } from "@matula/domain/memberships/schemas"
import type { TeamFields } from "@matula/domain/teams/schemas"
import { Notice } from "components/feedback/Notice"
import { SelectField } from "components/forms/SelectField"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

type SupervisorFieldProps = {
  /** Those who are valid in the selected front. */
  supervisors: Membership[]
  memberships: Membership[]
  isFrontSelected: boolean
}

export function SupervisorField({
  supervisors,
  memberships,
  isFrontSelected,
}: SupervisorFieldProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController<TeamFields, "supervisorUserId">({
    name: "supervisorUserId",
  })
  const selectedUser = memberships.find(({ userId }) => userId === field.value)
  const isValid =
    selectedUser !== undefined && supervisors.includes(selectedUser)
  const options = [
    { value: null, label: t("organization.team.noSupervisor") },
    ...supervisors.map(({ userId, name, email }) => ({
      value: userId,
      label: name,
      description: email,
    })),
  ]

  return (
    <>
      <SelectField
        label={t("organization.team.supervisor")}
        options={options}
        value={isValid ? selectedUser.userId : null}
        onChange={field.onChange}
        error={fieldState.error?.message}
        hint={
          isFrontSelected && supervisors.length === 0
            ? t("organization.team.noSupervisorsHint")
            : t("organization.team.supervisorHint")
        }
      />
      {selectedUser && !isValid && (
        <Notice
          message={t("organization.team.supervisorOutOfScope", {
            name: selectedUser.name,
          })}
        />
      )}
    </>
  )
}
