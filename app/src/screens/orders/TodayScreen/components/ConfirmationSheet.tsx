import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { formatCurrency } from "@matula/domain/format/numbers"
import { Button } from "components/controls/Button"
import { AmountRow } from "components/display/AmountRow"
import { Card } from "components/display/Card"
import { IconBadge } from "components/display/IconBadge"
import { Notice } from "components/feedback/Notice"
import { RowContent } from "components/lists/RowContent"
import { QuantityFigures } from "components/orders/QuantityFigures"
import { Sheet } from "components/sheets/Sheet"
import { useOpenOrder } from "hooks/useOpenOrder"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { SentOrder } from "store/drafts/submitDraft"

import { ReadyAlertNotice } from "./ReadyAlertNotice"

export function ConfirmationSheet({
  order,
  remainingCount,
  isEdited,
  onClose,
}: SentOrder & { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const openOrder = useOpenOrder()

  function trackOrder(): void {
    onClose()
    openOrder(order.id)
  }

  const footer = (
    <>
      <Button label={t("today.confirmation.track")} onPress={trackOrder} />
      <Button variant="secondary" label={t("common.done")} onPress={onClose} />
    </>
  )
  return (
    <Sheet
      title={t("orders.statusChanged.pending", {
        orderNumber: order.orderNumber,
      })}
      footer={footer}
      onClose={onClose}
    >
      <RowContent
        leading={<IconBadge icon={Check} tone="success" />}
        title={order.supplierName}
        subtitle={t("orders.summary.pickup", {
          date: formatDateWithWeekday(order.serviceDate),
          time: order.requestedTime,
        })}
      />
      <Card>
        <QuantityFigures hidesZeros quantities={order} />
        <AmountRow
          isTotal
          label={t("common.total")}
          value={formatCurrency(order.totalCents)}
        />
      </Card>
      {isEdited && (
        <Notice
          message={t("today.confirmation.edited", { count: remainingCount })}
        />
      )}
      {order.status === "cancelled" && (
        <Notice tone="error" message={t("today.confirmation.cancelled")} />
      )}
      <ReadyAlertNotice />
    </Sheet>
  )
}
