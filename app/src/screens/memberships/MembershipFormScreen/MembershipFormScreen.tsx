import { type Role, ROLES } from "@matula/domain/access/roles"
import type { Team } from "@matula/domain/teams/schemas"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MissingRecord } from "components/organization/MissingRecord"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Organization } from "services/api/organization"

import { MembershipForm } from "./components/MembershipForm"
import { RemoveMembershipButton } from "./components/RemoveMembershipButton"
import type { MembershipFormValues } from "./membershipFormSchema"

/** All but `membershipId` preset a new membership. */
type RouteParams = {
  membershipId?: string
  role?: Role
  supplierId?: string
  teamId?: string
}

/** The params may come from a typed URL, so an unknown value presets nothing. */
function buildNewValues(
  { companyId, suppliers }: Organization,
  params: RouteParams,
  team: Team | undefined
): MembershipFormValues {
  return {
    companyId,
    name: "",
    email: "",
    role: ROLES.find((role) => role === params.role) ?? null,
    frontIds: team ? [team.frontId] : null,
    supplierId:
      suppliers.find(({ id }) => id === params.supplierId)?.id ?? null,
  }
}

export function MembershipFormScreen({
  route: { params = {} },
}: StaticScreenProps<RouteParams | undefined>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useOrganizationQuery()
  const [isRemoved, setIsRemoved] = useState(false)

  // In an effect, so that the form and its discard guard have unmounted first.
  useEffect(() => {
    if (isRemoved) {
      navigation.goBack()
    }
  }, [isRemoved, navigation])

  function renderForm(organization: Organization): ReactElement {
    if (!params.membershipId) {
      const team = organization.teams.find(({ id }) => id === params.teamId)
      const values = buildNewValues(organization, params, team)
      return (
        <MembershipForm
          organization={organization}
          values={values}
          team={team}
        />
      )
    }
    const membership = organization.memberships.find(
      ({ id }) => id === params.membershipId
    )
    if (!membership) {
      return <MissingRecord isFetching={query.isFetching} />
    }
    return (
      <MembershipForm
        organization={organization}
        values={membership}
        membership={membership}
      >
        <RemoveMembershipButton
          organization={organization}
          membership={membership}
          onRemoved={() => setIsRemoved(true)}
        />
      </MembershipForm>
    )
  }

  return (
    <StackScreen
      title={
        params.membershipId
          ? t("memberships.form.editTitle")
          : t("memberships.add")
      }
    >
      {!isRemoved && <QueryContent query={query}>{renderForm}</QueryContent>}
    </StackScreen>
  )
}
