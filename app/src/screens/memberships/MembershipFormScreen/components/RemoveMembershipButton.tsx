import { membershipErrors } from "@matula/domain/memberships/errors"
import type { Membership } from "@matula/domain/memberships/schemas"
import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { showSuccessToast } from "components/feedback/toasts"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import UserX from "lucide-react-native/icons/user-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useRemoveMembershipMutation } from "services/api/memberships"
import type { Organization } from "services/api/organization"

import { hasOtherAdministrator } from "../hasOtherAdministrator"
import { UnassignedTeamsNotice } from "./UnassignedTeamsNotice"

type RemoveMembershipButtonProps = {
  organization: Organization
  membership: Membership
  onRemoved: () => void
}

export function RemoveMembershipButton({
  organization,
  membership: { id: membershipId, userId, name },
  onRemoved,
}: RemoveMembershipButtonProps): ReactElement {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const subject = useCurrentUser().id === userId ? "self" : "other"
  const [removeMembership, { isLoading, error, reset }] =
    useRemoveMembershipMutation()
  const canRemove = hasOtherAdministrator(organization.memberships, userId)

  function closeSheet(): void {
    reset()
    sheet.close()
  }

  async function confirmRemoval(): Promise<void> {
    const result = await removeMembership(membershipId)
    if (!result.error) {
      showSuccessToast(t("memberships.removal.removed"))
      onRemoved()
    }
  }

  return (
    <View>
      <TextButton
        icon={UserX}
        color="error"
        label={t("memberships.removal.action")}
        isDisabled={!canRemove}
        onPress={sheet.open}
      />
      {!canRemove && (
        <Caption>
          {membershipErrors.last_administrator.formatMessage({ membershipId })}
        </Caption>
      )}
      {sheet.isOpen && (
        <ConfirmSheet
          title={t(`memberships.removal.${subject}.title`)}
          message={t(`memberships.removal.${subject}.message`, { name })}
          confirmLabel={t("memberships.removal.confirm")}
          dismissLabel={t("memberships.removal.keep")}
          isLoading={isLoading}
          error={error}
          onConfirm={confirmRemoval}
          onClose={closeSheet}
        >
          <UnassignedTeamsNotice
            teams={organization.teams}
            userId={userId}
            newAccess={null}
          />
        </ConfirmSheet>
      )}
    </View>
  )
}
