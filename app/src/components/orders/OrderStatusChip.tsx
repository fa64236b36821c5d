import { orderStatusLabels } from "@matula/domain/format/labels"
import { formatNumber } from "@matula/domain/format/numbers"
import type { OrderStatus } from "@matula/domain/orders/enums"
import { Tag } from "components/display/Tag"
import type { LucideIcon } from "lucide-react-native"
import BellRing from "lucide-react-native/icons/bell-ring"
import CheckCheck from "lucide-react-native/icons/check-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Clock from "lucide-react-native/icons/clock"
import CookingPot from "lucide-react-native/icons/cooking-pot"
import type { ReactElement } from "react"
import type { Tone } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"

const appearanceByStatus: Record<
  OrderStatus,
  { tone: Tone; icon: LucideIcon }
> = {
  pending: { tone: "warning", icon: Clock },
  preparing: { tone: "info", icon: CookingPot },
  ready: { tone: "success", icon: BellRing },
  picked_up: { tone: "neutral", icon: CheckCheck },
  cancelled: { tone: "error", icon: CircleX },
}

type OrderStatusChipProps = { status: OrderStatus; orderCount?: number }

export function OrderStatusChip({
  status,
  orderCount,
}: OrderStatusChipProps): ReactElement {
  return (
    <Tag
      label={joinDetails(
        orderStatusLabels[status],
        orderCount !== undefined && formatNumber(orderCount)
      )}
      {...appearanceByStatus[status]}
    />
  )
}
