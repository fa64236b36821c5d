import type { DashboardTeam } from "@matula/domain/dashboard/schemas"
import { Caption } from "components/display/Caption"
import { SectionTitle } from "components/display/SectionTitle"
import { Tag } from "components/display/Tag"
import sortBy from "lodash/sortBy"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TeamRow } from "../../components/TeamRow"
import { styles } from "../../styles"

export function FrontTeams({
  teams,
}: {
  teams: DashboardTeam[]
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View>
      <SectionTitle title={t("dashboard.front.teams")} />
      {teams.length === 0 && (
        <Caption style={styles.emptyText}>
          {t("dashboard.front.noTeams")}
        </Caption>
      )}
      {sortBy(teams, (team) => !team.isMissingOrder).map((team) => (
        <TeamRow key={team.id} team={team}>
          {team.isMissingOrder && (
            <Tag
              isSolid
              tone="warning"
              icon={TriangleAlert}
              label={t("dashboard.missingOrders.teamTag")}
            />
          )}
        </TeamRow>
      ))}
    </View>
  )
}
