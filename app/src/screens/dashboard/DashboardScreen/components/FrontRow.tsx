import type { DashboardFront } from "@matula/domain/dashboard/schemas"
import { formatCount } from "@matula/domain/format/counts"
import { ORDER_STATUSES } from "@matula/domain/orders/enums"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { OrderStatusChip } from "components/orders/OrderStatusChip"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import { listTeamsMissingOrder } from "../../listTeamsMissingOrder"

export const FrontRow = memo(function FrontRow({
  front,
}: {
  front: DashboardFront
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasSeveralCompanies = useSelectedCompany().companyIds.length > 1
  const { orderCountByStatus, overdueOrderCount, peopleCount } = front
  const teamCount = listTeamsMissingOrder(front).length

  return (
    <ListRow
      title={front.name}
      subtitle={joinDetails(
        hasSeveralCompanies && truncateName(front.companyName),
        peopleCount > 0
          ? formatCount(peopleCount, "person")
          : t("dashboard.front.noOrders")
      )}
      onPress={() =>
        navigation.navigate("FrontDashboard", { frontId: front.id })
      }
    >
      {overdueOrderCount > 0 && (
        <Tag
          isSolid
          tone="error"
          icon={AlarmClock}
          label={t("dashboard.overdue.frontTag", { count: overdueOrderCount })}
        />
      )}
      {teamCount > 0 && (
        <Tag
          isSolid
          tone="warning"
          icon={TriangleAlert}
          label={t("dashboard.missingOrders.frontTag", { count: teamCount })}
        />
      )}
      {ORDER_STATUSES.filter((status) => orderCountByStatus[status] > 0).map(
        (status) => (
          <OrderStatusChip
            key={status}
            status={status}
            orderCount={orderCountByStatus[status]}
          />
        )
      )}
    </ListRow>
  )
})
