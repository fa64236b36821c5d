import type { Order } from "@matula/domain/orders/schemas"
import {
  getNextStatus,
  UNFINISHED_STATUSES,
} from "@matula/domain/orders/status"
import { Footer } from "components/layout/Footer"
import { AdvanceOrderButton } from "components/orders/AdvanceOrderButton"
import { usePressGuard } from "components/orders/usePressGuard"
import { RateMealButton } from "components/ratings/RateMealButton"
import { useRatingRefusal } from "hooks/useRatingRefusal"
import { useRoleInCompany } from "hooks/useRoleInCompany"
import type { ReactElement } from "react"
import { View } from "react-native"

import { CallSupplierButton } from "./CallSupplierButton"
import { CancelOrderButton } from "./CancelOrderButton"

/** The actions that the user's role has on the order in its current status. */
export function OrderActions({ order }: { order: Order }): ReactElement | null {
  const role = useRoleInCompany(order.companyId)
  const nextStatus = role && getNextStatus(role, order.status)
  const canCall =
    role === "supervisor" && UNFINISHED_STATUSES.includes(order.status)
  const phone = canCall ? order.supplierPhone : null
  const canRate = useRatingRefusal(order) === null
  const pressGuardStyle = usePressGuard(order.status)

  if (!nextStatus && !phone && !canRate) {
    return null
  }
  return (
    <Footer>
      {phone !== null && <CallSupplierButton phone={phone} />}
      {nextStatus === "cancelled" && <CancelOrderButton order={order} />}
      {nextStatus && nextStatus !== "cancelled" && (
        <View style={pressGuardStyle}>
          <AdvanceOrderButton order={order} toStatus={nextStatus} />
        </View>
      )}
      {canRate && <RateMealButton orderId={order.id} />}
    </Footer>
  )
}
