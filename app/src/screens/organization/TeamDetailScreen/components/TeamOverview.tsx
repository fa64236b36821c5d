import type { Membership } from "@matula/domain/memberships/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import { SectionTitle } from "components/display/SectionTitle"
import { InactiveNotice } from "components/organization/InactiveNotice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useUpdateTeamMutation } from "services/api/teams"

import { styles } from "../styles"
import { TeamSupervisor } from "./TeamSupervisor"

type TeamOverviewProps = { team: Team; memberships: Membership[] }

export function TeamOverview({
  team,
  memberships,
}: TeamOverviewProps): ReactElement {
  const { t } = useTranslation()
  const [updateTeam] = useUpdateTeamMutation()
  if (!team.active) {
    return (
      <View style={styles.overview}>
        <InactiveNotice
          kind="team"
          onReactivate={() =>
            updateTeam({ id: team.id, active: true }).unwrap()
          }
        />
      </View>
    )
  }
  return (
    <View style={styles.overview}>
      <SectionTitle title={t("organization.team.supervisor")} />
      <TeamSupervisor team={team} memberships={memberships} />
      <View style={styles.membersTitle}>
        <SectionTitle title={t("organization.team.members")} />
      </View>
    </View>
  )
}
