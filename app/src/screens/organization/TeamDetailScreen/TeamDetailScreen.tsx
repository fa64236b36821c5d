import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { IconButton } from "components/controls/IconButton"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MissingRecord } from "components/organization/MissingRecord"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { MemberList } from "./components/MemberList"
import { TeamOverview } from "./components/TeamOverview"

export function TeamDetailScreen({
  route,
}: StaticScreenProps<{ teamId: string }>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useOrganizationQuery()
  const { teamId } = route.params
  const organization = query.currentData
  const team = organization?.teams.find(({ id }) => id === teamId)

  if (!organization || !team) {
    return (
      <StackScreen title={t("common.team")}>
        <QueryContent query={query}>
          {() => <MissingRecord isFetching={query.isFetching} />}
        </QueryContent>
      </StackScreen>
    )
  }
  return (
    <StackScreen
      title={team.name}
      subtitle={team.frontName}
      action={
        <IconButton
          icon={Pencil}
          accessibilityLabel={t("organization.team.edit")}
          onPress={() => navigation.navigate("TeamForm", { teamId })}
        />
      }
    >
      <MemberList
        team={team}
        header={
          <TeamOverview team={team} memberships={organization.memberships} />
        }
      />
    </StackScreen>
  )
}
