import { zodResolver } from "@hookform/resolvers/zod"
import { frontErrors } from "@matula/domain/fronts/errors"
import {
  type Front,
  type FrontFields,
  frontFieldsSchema,
} from "@matula/domain/fronts/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import { Form } from "components/forms/Form"
import { FormTextField } from "components/forms/FormTextField"
import { DeactivateButton } from "components/organization/DeactivateButton"
import { InactiveNotice } from "components/organization/InactiveNotice"
import { useSaveRecord } from "hooks/useSaveRecord"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  useCreateFrontMutation,
  useUpdateFrontMutation,
} from "services/api/fronts"
import type { Organization } from "services/api/organization"

import { FrontKindField } from "./FrontKindField"
import { FrontSupplierField } from "./FrontSupplierField"

type FrontFormProps = { organization: Organization; front: Front | undefined }

function getDeactivationRefusal(
  front: Front,
  teams: Team[]
): string | undefined {
  const teamCount = teams.filter(
    (team) => team.active && team.frontId === front.id
  ).length
  return teamCount > 0
    ? frontErrors.front_has_active_teams.formatMessage({
        frontName: front.name,
        teamCount,
      })
    : undefined
}

export function FrontForm({
  organization: { companyId, teams, suppliers },
  front,
}: FrontFormProps): ReactElement {
  const { t } = useTranslation()
  const [createFront] = useCreateFrontMutation()
  const [updateFront] = useUpdateFrontMutation()
  const form = useForm({
    resolver: zodResolver(frontFieldsSchema),
    values: { name: front?.name ?? "", kind: front?.kind ?? "external" },
    resetOptions: { keepDirtyValues: true },
  })

  const saveFront = useSaveRecord<FrontFields, Front>(front?.id, {
    createRecord: (fields) => createFront({ companyId, ...fields }).unwrap(),
    updateRecord: (fields) => updateFront(fields).unwrap(),
  })

  return (
    <Form
      form={form}
      submitLabel={front ? t("common.save") : t("organization.front.create")}
      successMessage={
        front ? t("organization.front.saved") : t("organization.front.created")
      }
      errorFields={{ duplicate_front_name: "name" }}
      onSubmit={saveFront}
    >
      {front?.active === false && (
        <InactiveNotice
          kind="front"
          onReactivate={() =>
            updateFront({ id: front.id, active: true }).unwrap()
          }
        />
      )}
      <FormTextField
        name="name"
        label={t("organization.front.name")}
        placeholder={t("organization.front.namePlaceholder")}
        autoCapitalize="words"
        autoFocus={!front}
      />
      <FrontKindField />
      {front?.active && (
        <>
          <FrontSupplierField frontId={front.id} suppliers={suppliers} />
          <DeactivateButton
            kind="front"
            name={front.name}
            refusal={getDeactivationRefusal(front, teams)}
            onDeactivate={() =>
              updateFront({ id: front.id, active: false }).unwrap()
            }
          />
        </>
      )}
    </Form>
  )
}
