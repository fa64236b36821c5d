import { orderStatusLabels } from "@matula/domain/format/labels"
import type { OrderStatus } from "@matula/domain/orders/enums"
import type { Order } from "@matula/domain/orders/schemas"
import { listTimelineEntries } from "@matula/domain/orders/timeline"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { styles } from "../styles"
import { TimelineEntryDetails } from "./TimelineEntryDetails"
import { TimelineStep } from "./TimelineStep"

const DELIVERY_STATUSES: OrderStatus[] = [
  "pending",
  "preparing",
  "ready",
  "picked_up",
]

export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const upcomingStatuses =
    order.status === "cancelled"
      ? []
      : DELIVERY_STATUSES.slice(order.statusEvents.length)
  const lastStatus = upcomingStatuses.at(-1) ?? order.status

  return (
    <Card
      role="list"
      aria-label={t("orders.timeline.label")}
      style={styles.timeline}
    >
      {listTimelineEntries(order).map((entry) => (
        <TimelineStep
          key={entry.status}
          state={entry.status === "cancelled" ? "cancelled" : "done"}
          title={entry.title}
          dateTime={entry.dateTime}
          isLast={entry.status === lastStatus}
        >
          <TimelineEntryDetails
            entry={entry}
            requestedTime={order.requestedTime}
          />
        </TimelineStep>
      ))}
      {upcomingStatuses.map((status) => (
        <TimelineStep
          key={status}
          state="upcoming"
          title={orderStatusLabels[status]}
          isLast={status === lastStatus}
        >
          {status === "picked_up" && (
            <Caption>
              {t("orders.timeline.expectedAt", { time: order.requestedTime })}
            </Caption>
          )}
        </TimelineStep>
      ))}
    </Card>
  )
}
