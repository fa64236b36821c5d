import type { DashboardTotals } from "@matula/domain/dashboard/schemas"
import { formatDate } from "@matula/domain/format/dates"
import { orderStatusLabels } from "@matula/domain/format/labels"
import { ORDER_STATUSES, type OrderStatus } from "@matula/domain/orders/enums"
import { TextButton } from "components/controls/TextButton"
import { Figures } from "components/display/Figures"
import { SectionTitle } from "components/display/SectionTitle"
import { useClock } from "hooks/useClock"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { styles } from "../styles"

type StatusFiguresProps = {
  date: string
  totals: DashboardTotals
  /** Narrows the lists that the figures open. */
  frontId?: string[]
}

export function StatusFigures({
  date,
  totals: { orderCountByStatus },
  frontId,
}: StatusFiguresProps): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const openOrderList = useOpenOrderList()

  function openOrders(status: OrderStatus): void {
    openOrderList(t(`dashboard.statuses.${status}`), {
      frontId,
      status: [status],
      startDate: date,
      endDate: date,
    })
  }

  const figures = ORDER_STATUSES.filter((status) => status !== "cancelled").map(
    (status) => ({
      value: orderCountByStatus[status],
      label:
        orderCountByStatus[status] === 1
          ? orderStatusLabels[status]
          : t(`dashboard.statuses.${status}`),
      onPress: () => openOrders(status),
    })
  )
  const cancelledButton = orderCountByStatus.cancelled > 0 && (
    <View style={styles.titleAction}>
      <TextButton
        label={t("dashboard.cancelled", {
          count: orderCountByStatus.cancelled,
        })}
        onPress={() => openOrders("cancelled")}
      />
    </View>
  )
  // Offline, the cached dashboard may be that of an earlier date.
  const title =
    date === today
      ? t("dashboard.todayOrders")
      : t("dashboard.ordersOfDate", { date: formatDate(date) })

  return (
    <>
      <SectionTitle title={title} action={cancelledButton} />
      <Figures figures={figures} />
    </>
  )
}
