import { membershipErrors } from "@matula/domain/memberships/errors"
import type { Membership } from "@matula/domain/memberships/schemas"
import { DestructiveButton } from "components/organization/DestructiveButton"
import { useCurrentUser } from "hooks/useCurrentUser"
import UserX from "lucide-react-native/icons/user-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRemoveMembershipMutation } from "services/api/memberships"
import type { Organization } from "services/api/organization"
import { hasErrorCode } from "services/http/errors"

import { hasOtherAdministrator } from "../hasOtherAdministrator"
import { UnassignedTeamsNotice } from "./UnassignedTeamsNotice"

type RemoveMembershipButtonProps = {
  organization: Organization
  membership: Membership
  onRemoved: () => void
}

export function RemoveMembershipButton({
  organization: { memberships, teams },
  membership: { id: membershipId, userId, name },
  onRemoved,
}: RemoveMembershipButtonProps): ReactElement {
  const { t } = useTranslation()
  const subject = useCurrentUser().id === userId ? "self" : "other"
  const [removeMembership] = useRemoveMembershipMutation()
  const refusal = hasOtherAdministrator(memberships, userId)
    ? undefined
    : membershipErrors.last_administrator.formatMessage({ membershipId })

  async function removeAccess(): Promise<void> {
    const { error } = await removeMembership(membershipId)
    // A retry after a lost response finds the membership already removed.
    if (error && !hasErrorCode(error, "not_found")) {
      throw error
    }
    onRemoved()
  }

  return (
    <DestructiveButton
      icon={UserX}
      label={t("memberships.removal.action")}
      refusal={refusal}
      confirmation={{
        title: t(`memberships.removal.${subject}.title`),
        message: t(`memberships.removal.${subject}.message`, { name }),
        confirmLabel: t("memberships.removal.confirm"),
      }}
      successMessage={t("memberships.removal.removed")}
      onConfirm={removeAccess}
    >
      <UnassignedTeamsNotice teams={teams} userId={userId} newAccess={null} />
    </DestructiveButton>
  )
}
