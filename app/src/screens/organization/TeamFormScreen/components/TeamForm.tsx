import { zodResolver } from "@hookform/resolvers/zod"
import { teamErrors } from "@matula/domain/teams/errors"
import {
  type Team,
  type TeamFields,
  teamFieldsSchema,
} from "@matula/domain/teams/schemas"
import { Form } from "components/forms/Form"
import { FormSelectField } from "components/forms/FormSelectField"
import { FormTextField } from "components/forms/FormTextField"
import { DeactivateButton } from "components/organization/DeactivateButton"
import { InactiveNotice } from "components/organization/InactiveNotice"
import { useSaveRecord } from "hooks/useSaveRecord"
import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Organization } from "services/api/organization"
import {
  useCreateTeamMutation,
  useUpdateTeamMutation,
} from "services/api/teams"

import { listSupervisors } from "../../listSupervisors"
import { SupervisorField } from "./SupervisorField"

type TeamFormProps = {
  organization: Organization
  team: Team | undefined
  /** The front of a new team. */
  initialFrontId: string | undefined
}

function getDeactivationRefusal({
  name,
  activeEmployeeCount,
}: Team): string | undefined {
  return activeEmployeeCount > 0
    ? teamErrors.team_has_active_employees.formatMessage({
        teamName: name,
        employeeCount: activeEmployeeCount,
      })
    : undefined
}

export function TeamForm({
  organization: { companyId, fronts, memberships },
  team,
  initialFrontId,
}: TeamFormProps): ReactElement {
  const { t } = useTranslation()
  const [createTeam] = useCreateTeamMutation()
  const [updateTeam] = useUpdateTeamMutation()
  const frontOptions = fronts
    .filter((front) => front.active || front.id === team?.frontId)
    .map((front) => ({
      value: front.id,
      label: front.name,
      description: front.active
        ? undefined
        : t("organization.front.deactivated"),
    }))
  const onlyFrontId =
    frontOptions.length === 1 ? frontOptions[0]?.value : undefined

  const form = useForm({
    resolver: zodResolver(teamFieldsSchema),
    values: {
      name: team?.name ?? "",
      frontId: team?.frontId ?? initialFrontId ?? onlyFrontId ?? "",
      supervisorUserId: team?.supervisorUserId ?? null,
    },
    resetOptions: { keepDirtyValues: true },
  })
  const frontId = useWatch({ control: form.control, name: "frontId" })
  const supervisors = listSupervisors(memberships, frontId)
  const isMoving = team !== undefined && frontId !== team.frontId

  const saveTeam = useSaveRecord<TeamFields, Team>(team?.id, {
    createRecord: (fields) => createTeam({ companyId, ...fields }).unwrap(),
    updateRecord: (fields) => updateTeam(fields).unwrap(),
  })

  function submitValues(values: TeamFields): Promise<Team> {
    // The choice of supervisor may predate the choice of front.
    const supervisor = supervisors.find(
      ({ userId }) => userId === values.supervisorUserId
    )
    return saveTeam({ ...values, supervisorUserId: supervisor?.userId ?? null })
  }

  return (
    <Form
      form={form}
      submitLabel={team ? t("common.save") : t("organization.team.create")}
      successMessage={
        team ? t("organization.team.saved") : t("organization.team.created")
      }
      errorFields={{
        duplicate_team_name: "name",
        inactive_front: "frontId",
        invalid_supervisor: "supervisorUserId",
      }}
      onSubmit={submitValues}
    >
      {team?.active === false && (
        <InactiveNotice
          kind="team"
          onReactivate={() =>
            updateTeam({ id: team.id, frontId, active: true }).unwrap()
          }
        />
      )}
      <FormTextField
        name="name"
        label={t("organization.team.name")}
        placeholder={t("organization.team.namePlaceholder")}
        hint={t("organization.team.nameHint")}
        autoCapitalize="words"
        autoFocus={!team}
      />
      <FormSelectField
        name="frontId"
        label={t("common.front")}
        options={frontOptions}
        hint={
          isMoving
            ? t("organization.team.moveHint", { name: team.frontName })
            : undefined
        }
      />
      <SupervisorField
        supervisors={supervisors}
        memberships={memberships}
        isFrontSelected={frontId !== ""}
      />
      {team?.active && (
        <DeactivateButton
          kind="team"
          name={team.name}
          refusal={getDeactivationRefusal(team)}
          onDeactivate={() =>
            updateTeam({ id: team.id, active: false }).unwrap()
          }
        />
      )}
    </Form>
  )
}
