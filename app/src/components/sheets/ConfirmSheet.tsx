import { Button } from "components/controls/Button"
import { Text } from "components/display/Text"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Sheet } from "./Sheet"

type ConfirmSheetProps = {
  title: string
  message: string
  confirmLabel: string
  dismissLabel?: string
  onConfirm: () => unknown
  onClose: () => void
  isLoading?: boolean
  /** The failure of the confirmed request. */
  error?: unknown
  children?: ReactNode
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onClose,
  isLoading,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation()
  const footer = (
    <>
      <RequestErrorNotice error={error} />
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={dismissLabel ?? t("common.back")}
        onPress={onClose}
      />
    </>
  )
  return (
    <Sheet title={title} isBusy={isLoading} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  )
}
