import type { OrderStatus } from "@matula/domain/orders/enums"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { showErrorToast, showSuccessToast } from "components/feedback/toasts"
import { useTranslation } from "react-i18next"
import { useChangeOrderStatusMutation } from "services/api/orders"
import { updateCachedOrder } from "services/api/updateCachedOrder"
import { getErrorMessage, hasErrorCode } from "services/http/errors"
import { useAppDispatch } from "store/hooks"

type StatusChangeControls = {
  changeStatus: (toStatus: OrderStatus, reason?: string) => Promise<void>
  isChanging: boolean
  error: unknown
}

/** A refusal reloads the order too, so a stale status corrects itself. */
export function useStatusChange(order: OrderSummary): StatusChangeControls {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [changeOrderStatus, { isLoading, error }] =
    useChangeOrderStatusMutation()

  async function changeStatus(
    toStatus: OrderStatus,
    reason?: string
  ): Promise<void> {
    const result = await changeOrderStatus({
      orderId: order.id,
      expectedStatus: order.status,
      toStatus,
      reason: reason ?? null,
    })
    if (result.data) {
      dispatch(updateCachedOrder(result.data))
      showSuccessToast(
        t(`orders.statusChanged.${toStatus}`, {
          orderNumber: order.orderNumber,
        })
      )
      return
    }
    // The cancellation sheet shows `error` itself, but a conflict closes it.
    const isShownInSheet =
      toStatus === "cancelled" && !hasErrorCode(result.error, "status_conflict")
    if (!isShownInSheet) {
      showErrorToast(getErrorMessage(result.error))
    }
  }

  return { changeStatus, isChanging: isLoading, error }
}
