import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MissingRecord } from "components/organization/MissingRecord"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import Network from "lucide-react-native/icons/network"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Organization } from "services/api/organization"

import { TeamForm } from "./components/TeamForm"

type TeamFormParams = { teamId?: string; frontId?: string } | undefined

export function TeamFormScreen({
  route,
}: StaticScreenProps<TeamFormParams>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useOrganizationQuery()
  const { teamId, frontId } = route.params ?? {}

  function renderForm(organization: Organization): ReactElement {
    const team = organization.teams.find(({ id }) => id === teamId)
    if (teamId && !team) {
      return <MissingRecord isFetching={query.isFetching} />
    }
    if (!team && !organization.fronts.some((front) => front.active)) {
      return (
        <EmptyState
          icon={Network}
          title={t("organization.noFronts.title")}
          message={t("organization.team.needsFront")}
        >
          <Button
            label={t("organization.front.new")}
            onPress={() => navigation.navigate("FrontForm")}
          />
        </EmptyState>
      )
    }
    return (
      <TeamForm
        organization={organization}
        team={team}
        initialFrontId={frontId}
      />
    )
  }

  return (
    <StackScreen
      title={teamId ? t("organization.team.edit") : t("organization.team.new")}
    >
      <QueryContent query={query}>{renderForm}</QueryContent>
    </StackScreen>
  )
}
