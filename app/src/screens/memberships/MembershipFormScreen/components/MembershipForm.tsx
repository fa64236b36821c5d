import { zodResolver } from "@hookform/resolvers/zod"
import { ROLES } from "@matula/domain/access/roles"
import { roleLabels } from "@matula/domain/format/labels"
import type {
  Membership,
  NewMembership,
} from "@matula/domain/memberships/schemas"
import { canSuperviseFront } from "@matula/domain/teams/canSuperviseFront"
import type { Team } from "@matula/domain/teams/schemas"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import { showErrorToast } from "components/feedback/toasts"
import { Field } from "components/forms/Field"
import { Form } from "components/forms/Form"
import { FormSelectField } from "components/forms/FormSelectField"
import { FormTextField } from "components/forms/FormTextField"
import { FrontsField } from "components/forms/FrontsField"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useSaveRecord } from "hooks/useSaveRecord"
import type { ReactElement, ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  useCreateMembershipMutation,
  useUpdateMembershipMutation,
} from "services/api/memberships"
import type { Organization } from "services/api/organization"
import { useUpdateTeamMutation } from "services/api/teams"

import { hasOtherAdministrator } from "../hasOtherAdministrator"
import {
  membershipFormSchema,
  type MembershipFormValues,
} from "../membershipFormSchema"
import { SupplierField } from "./SupplierField"
import { UnassignedTeamsNotice } from "./UnassignedTeamsNotice"

type MembershipFormProps = {
  organization: Organization
  values: MembershipFormValues
  /** Omitted for a new membership. */
  membership?: Membership
  /** The team that a new supervisor is assigned to. */
  team?: Team
  /** Shown below the fields. */
  children?: ReactNode
}

export function MembershipForm({
  organization,
  values,
  membership,
  team,
  children,
}: MembershipFormProps): ReactElement {
  const { t } = useTranslation()
  const currentUserId = useCurrentUser().id
  const [createMembership] = useCreateMembershipMutation()
  const [updateMembership] = useUpdateMembershipMutation()
  const [updateTeam] = useUpdateTeamMutation()
  const form = useForm({
    resolver: zodResolver(membershipFormSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  })
  const [role, frontIds] = useWatch({
    control: form.control,
    name: ["role", "frontIds"],
  })
  const canSuperviseTeam =
    team &&
    role &&
    frontIds &&
    canSuperviseFront({ role, frontIds }, team.frontId)
  const isLeavingAdminRole =
    membership?.userId === currentUserId &&
    role !== "admin" &&
    hasOtherAdministrator(organization.memberships, currentUserId)

  const saveMembership = useSaveRecord<NewMembership, Membership>(
    membership?.id,
    {
      createRecord: (fields) => createMembership(fields).unwrap(),
      updateRecord: (fields) => updateMembership(fields).unwrap(),
    }
  )

  async function submitValues(values: NewMembership): Promise<void> {
    const { userId } = await saveMembership(values)
    if (canSuperviseTeam) {
      // Not awaited: the grant stands, and the form closes, even if this fails.
      updateTeam({ id: team.id, supervisorUserId: userId })
        .unwrap()
        .catch(() => showErrorToast(t("memberships.form.assignmentFailed")))
    }
  }

  return (
    <Form
      form={form}
      submitLabel={membership ? t("common.save") : t("memberships.form.grant")}
      successMessage={
        membership ? t("memberships.form.saved") : t("memberships.form.granted")
      }
      errorFields={{
        duplicate_membership: "email",
        last_administrator: "role",
      }}
      onSubmit={submitValues}
    >
      <FormTextField
        name="name"
        label={t("memberships.form.name")}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!membership}
        nextFieldName={membership ? undefined : "email"}
      />
      {membership ? (
        <Field
          label={t("memberships.form.email")}
          hint={t("memberships.form.fixedEmailHint")}
        >
          <Text selectable>{membership.email}</Text>
        </Field>
      ) : (
        <FormTextField
          name="email"
          label={t("memberships.form.email")}
          hint={t("memberships.form.emailHint")}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <FormSelectField
        name="role"
        label={t("memberships.form.role")}
        hint={role ? t(`memberships.roleDescriptions.${role}`) : undefined}
        options={ROLES.map((value) => ({
          value,
          label: roleLabels[value],
          description: t(`memberships.roleDescriptions.${value}`),
        }))}
      />
      {isLeavingAdminRole && (
        <Notice message={t("memberships.form.leavingAdmin")} />
      )}
      {role === "restaurant" && (
        <SupplierField
          fronts={organization.fronts}
          suppliers={organization.suppliers.filter(
            ({ id, active }) => active || id === values.supplierId
          )}
        />
      )}
      {role && role !== "admin" && (
        <FrontsField
          name="frontIds"
          fronts={organization.fronts}
          label={t("memberships.form.fronts")}
        />
      )}
      {canSuperviseTeam && (
        <Notice
          tone="info"
          message={t("memberships.form.assignedTeam", { name: team.name })}
        />
      )}
      {membership && role && frontIds && (
        <UnassignedTeamsNotice
          teams={organization.teams}
          userId={membership.userId}
          newAccess={{ role, frontIds }}
        />
      )}
      {children}
    </Form>
  )
}
