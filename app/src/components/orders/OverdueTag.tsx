import { isOverdue } from "@matula/domain/orders/schedule"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { Tag } from "components/display/Tag"
import { useClock } from "hooks/useClock"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** Renders nothing until the order is overdue. */
export function OverdueTag({
  order,
}: {
  order: OrderSummary
}): ReactElement | null {
  const { t } = useTranslation()
  const { now } = useClock()
  return isOverdue(order, now) ? (
    <Tag tone="error" icon={AlarmClock} label={t("orders.overdue")} />
  ) : null
}
