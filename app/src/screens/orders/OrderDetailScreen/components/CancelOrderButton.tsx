import { noteSchema } from "@matula/domain/api/fields"
import type { Order } from "@matula/domain/orders/schemas"
import { isCancellationReasonRequired } from "@matula/domain/orders/status"
import { Button } from "components/controls/Button"
import { NoteField } from "components/forms/NoteField"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useClock } from "hooks/useClock"
import { useDisclosure } from "hooks/useDisclosure"
import { useStatusChange } from "hooks/useStatusChange"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const sheet = useDisclosure()
  const { changeStatus, isChanging, error } = useStatusChange(order)
  const [reason, setReason] = useState("")
  const [hasConfirmed, setHasConfirmed] = useState(false)
  const isReasonRequired = isCancellationReasonRequired(
    order.serviceDate,
    today
  )
  const isReasonMissing = isReasonRequired && reason.trim() === ""

  async function cancelOrder(): Promise<void> {
    setHasConfirmed(true)
    if (!isReasonMissing && noteSchema.safeParse(reason).success) {
      await changeStatus("cancelled", reason)
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t("orders.actions.cancelled")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t("orders.cancellation.title", {
            orderNumber: order.orderNumber,
          })}
          message={t("orders.cancellation.message")}
          confirmLabel={t("orders.cancellation.confirm")}
          dismissLabel={t("orders.cancellation.keep")}
          isLoading={isChanging}
          error={error}
          onConfirm={cancelOrder}
          onClose={sheet.close}
        >
          <NoteField
            label={
              isReasonRequired
                ? t("orders.cancellation.reason")
                : t("orders.cancellation.optionalReason")
            }
            error={
              hasConfirmed && isReasonMissing
                ? t("orders.cancellation.reasonRequired")
                : undefined
            }
            value={reason}
            onChangeText={setReason}
          />
        </ConfirmSheet>
      )}
    </>
  )
}
