import type { DashboardTeam } from "@matula/domain/dashboard/schemas"
import { formatCount } from "@matula/domain/format/counts"
import { ListRow } from "components/lists/ListRow"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

type TeamRowProps = { team: DashboardTeam; children?: ReactNode }

export function TeamRow({ team, children }: TeamRowProps): ReactElement {
  const { t } = useTranslation()
  const openOrderList = useOpenOrderList()
  return (
    <ListRow
      title={team.name}
      subtitle={joinDetails(
        truncateName(team.supervisorName ?? t("dashboard.front.noSupervisor")),
        formatCount(team.activeEmployeeCount, "person")
      )}
      onPress={() => openOrderList(team.name, { teamId: [team.id] })}
    >
      {children}
    </ListRow>
  )
}
