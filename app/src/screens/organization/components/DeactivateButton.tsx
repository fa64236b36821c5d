import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { showSuccessToast } from "components/feedback/toasts"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useDisclosure } from "hooks/useDisclosure"
import Ban from "lucide-react-native/icons/ban"
import { type ReactElement, useState, useTransition } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type DeactivateButtonProps = {
  kind: "front" | "team" | "supplier" | "employee"
  name: string
  /** Why the record cannot be deactivated. It disables the button. */
  refusal?: string
  /** Rejects with the request's error. */
  onDeactivate: () => Promise<unknown>
}

export function DeactivateButton({
  kind,
  name,
  refusal,
  onDeactivate,
}: DeactivateButtonProps): ReactElement {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const [isSaving, startSaving] = useTransition()
  const [error, setError] = useState<unknown>()

  function openSheet(): void {
    setError(undefined)
    sheet.open()
  }

  async function deactivateRecord(): Promise<void> {
    try {
      await onDeactivate()
      sheet.close()
      showSuccessToast(t(`organization.${kind}.deactivated`))
    } catch (requestError) {
      setError(requestError)
    }
  }

  return (
    <View>
      <TextButton
        icon={Ban}
        color="error"
        label={t(`organization.${kind}.deactivate`)}
        isDisabled={refusal !== undefined}
        onPress={openSheet}
      />
      {refusal !== undefined && <Caption>{refusal}</Caption>}
      {sheet.isOpen && (
        <ConfirmSheet
          title={t(`organization.${kind}.deactivateTitle`)}
          message={t(`organization.${kind}.deactivateMessage`, { name })}
          confirmLabel={t("organization.deactivate")}
          isLoading={isSaving}
          error={error}
          onConfirm={() => startSaving(deactivateRecord)}
          onClose={sheet.close}
        />
      )}
    </View>
  )
}
