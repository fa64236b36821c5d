import Ban from "lucide-react-native/icons/ban"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DestructiveButton } from "./DestructiveButton"

export type DeactivatableKind = "front" | "team" | "supplier" | "employee"

type DeactivateButtonProps = {
  kind: DeactivatableKind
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
  return (
    <DestructiveButton
      icon={Ban}
      label={t(`organization.${kind}.deactivate`)}
      refusal={refusal}
      confirmation={{
        title: t(`organization.${kind}.deactivateTitle`),
        message: t(`organization.${kind}.deactivateMessage`, { name }),
        confirmLabel: t("organization.deactivate"),
      }}
      successMessage={t(`organization.${kind}.deactivated`)}
      onConfirm={onDeactivate}
    />
  )
}
