import { Button } from "components/controls/Button"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import LogOut from "lucide-react-native/icons/log-out"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { selectStartedDrafts } from "store/drafts/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { selectRatingDraftCount } from "store/ratingDrafts/slice"
import { signOut } from "store/session/thunks"

export function SignOutButton(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const user = useCurrentUser()
  const draftCount = useAppSelector(
    (state) =>
      selectStartedDrafts(state, user.id).length +
      selectRatingDraftCount(state, user.id)
  )
  const sheet = useDisclosure()

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t("account.signOut.action")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t("account.signOut.title")}
          message={t("account.signOut.message", { count: draftCount })}
          confirmLabel={t("account.signOut.confirm")}
          onConfirm={() => dispatch(signOut(user.id))}
          onClose={sheet.close}
        />
      )}
    </>
  )
}
