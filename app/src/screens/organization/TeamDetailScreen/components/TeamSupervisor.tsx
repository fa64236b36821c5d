import type { Membership } from "@matula/domain/memberships/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import { useNavigation } from "@react-navigation/native"
import { Avatar } from "components/display/Avatar"
import { Notice } from "components/feedback/Notice"
import { ListRow } from "components/lists/ListRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { listSupervisors } from "../../listSupervisors"

type TeamSupervisorProps = { team: Team; memberships: Membership[] }

/** The team's supervisor, or why it has none and the way to fix that. */
export function TeamSupervisor({
  team,
  memberships,
}: TeamSupervisorProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const supervisors = listSupervisors(memberships, team.frontId)
  const supervisor = supervisors.find(
    ({ userId }) => userId === team.supervisorUserId
  )

  function editTeam(): void {
    navigation.navigate("TeamForm", { teamId: team.id })
  }

  if (supervisor) {
    return (
      <ListRow
        leading={<Avatar name={supervisor.name} />}
        title={supervisor.name}
        subtitle={supervisor.email}
        onPress={editTeam}
      />
    )
  }
  if (supervisors.length > 0) {
    return (
      <Notice
        message={t("organization.team.chooseSupervisor")}
        onPress={editTeam}
      />
    )
  }
  return (
    <Notice
      message={t("organization.team.noSupervisorInFront")}
      actions={[
        {
          label: t("organization.team.newSupervisor"),
          onPress: () =>
            navigation.navigate("MembershipForm", {
              role: "supervisor",
              teamId: team.id,
            }),
        },
        {
          label: t("organization.team.viewUsers"),
          onPress: () =>
            navigation.navigate(
              "Home",
              { screen: "Memberships" },
              { pop: true }
            ),
        },
      ]}
    />
  )
}
