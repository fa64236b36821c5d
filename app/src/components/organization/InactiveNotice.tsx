import { Notice } from "components/feedback/Notice"
import { showErrorToast, showSuccessToast } from "components/feedback/toasts"
import Ban from "lucide-react-native/icons/ban"
import { type ReactElement, useTransition } from "react"
import { useTranslation } from "react-i18next"
import { getErrorMessage } from "services/http/errors"

import type { DeactivatableKind } from "./DeactivateButton"

type InactiveNoticeProps = {
  kind: DeactivatableKind
  /** Rejects with the request's error. */
  onReactivate: () => Promise<unknown>
}

export function InactiveNotice({
  kind,
  onReactivate,
}: InactiveNoticeProps): ReactElement {
  const { t } = useTranslation()
  const [isSaving, startSaving] = useTransition()

  async function reactivateRecord(): Promise<void> {
    try {
      await onReactivate()
      showSuccessToast(t(`organization.${kind}.reactivated`))
    } catch (error) {
      showErrorToast(getErrorMessage(error))
    }
  }

  return (
    <Notice
      tone="neutral"
      icon={Ban}
      message={t(`organization.${kind}.inactiveNotice`)}
      actions={[
        {
          label: t("organization.reactivate"),
          isDisabled: isSaving,
          onPress: () => startSaving(reactivateRecord),
        },
      ]}
    />
  )
}
