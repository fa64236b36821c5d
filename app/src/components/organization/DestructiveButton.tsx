import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { showSuccessToast } from "components/feedback/toasts"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useDisclosure } from "hooks/useDisclosure"
import type { LucideIcon } from "lucide-react-native"
import {
  type ReactElement,
  type ReactNode,
  useState,
  useTransition,
} from "react"
import { View } from "react-native"

type DestructiveButtonProps = {
  icon: LucideIcon
  label: string
  /** Why the action is unavailable. It disables the button. */
  refusal?: string
  confirmation: { title: string; message: string; confirmLabel: string }
  successMessage: string
  /** Rejects with the request's error. */
  onConfirm: () => Promise<unknown>
  /** Shown in the sheet, below its message. */
  children?: ReactNode
}

/** A form's last control: it sends its request after a confirmation. */
export function DestructiveButton({
  icon,
  label,
  refusal,
  confirmation,
  successMessage,
  onConfirm,
  children,
}: DestructiveButtonProps): ReactElement {
  const sheet = useDisclosure()
  const [isSending, startSending] = useTransition()
  const [error, setError] = useState<unknown>()

  function openSheet(): void {
    setError(undefined)
    sheet.open()
  }

  async function sendRequest(): Promise<void> {
    try {
      await onConfirm()
      sheet.close()
      showSuccessToast(successMessage)
    } catch (requestError) {
      setError(requestError)
    }
  }

  return (
    <View>
      <TextButton
        icon={icon}
        color="error"
        label={label}
        isDisabled={refusal !== undefined}
        onPress={openSheet}
      />
      {refusal !== undefined && <Caption>{refusal}</Caption>}
      {sheet.isOpen && (
        <ConfirmSheet
          {...confirmation}
          isLoading={isSending}
          error={error}
          onConfirm={() => startSending(sendRequest)}
          onClose={sheet.close}
        >
          {children}
        </ConfirmSheet>
      )}
    </View>
  )
}
