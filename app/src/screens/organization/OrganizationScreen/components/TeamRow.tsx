import { formatCount } from "@matula/domain/format/counts"
import type { Team } from "@matula/domain/teams/schemas"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

export function TeamRow({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const subtitle = team.active
    ? joinDetails(
        team.supervisorName,
        formatCount(team.activeEmployeeCount, "person")
      )
    : joinDetails(t("organization.team.deactivated"), team.frontName)
  return (
    <ListRow
      title={team.name}
      titleColor={team.active ? "text" : "textSecondary"}
      subtitle={subtitle}
      onPress={() => navigation.navigate("TeamDetail", { teamId: team.id })}
    >
      {team.active && team.supervisorUserId === null && (
        <Tag
          tone="warning"
          icon={TriangleAlert}
          label={t("organization.team.noSupervisor")}
        />
      )}
    </ListRow>
  )
}
