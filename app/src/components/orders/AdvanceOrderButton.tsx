import type { OrderSummary } from "@matula/domain/orders/schemas"
import type { TargetStatus } from "@matula/domain/orders/status"
import { Button } from "components/controls/Button"
import { useStatusChange } from "hooks/useStatusChange"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type AdvanceOrderButtonProps = {
  order: OrderSummary
  toStatus: TargetStatus
  variant?: "primary" | "secondary"
}

export function AdvanceOrderButton({
  order,
  toStatus,
  variant,
}: AdvanceOrderButtonProps): ReactElement {
  const { t } = useTranslation()
  const { changeStatus, isChanging } = useStatusChange(order)
  return (
    <Button
      variant={variant}
      label={t(`orders.actions.${toStatus}`)}
      isLoading={isChanging}
      onPress={() => changeStatus(toStatus)}
    />
  )
}
