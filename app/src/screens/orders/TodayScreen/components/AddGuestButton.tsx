import type { Team } from "@matula/domain/teams/schemas"
import { Button } from "components/controls/Button"
import { TextButton } from "components/controls/TextButton"
import { Sheet } from "components/sheets/Sheet"
import { useDisclosure } from "hooks/useDisclosure"
import UserPlus from "lucide-react-native/icons/user-plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { DraftKey } from "store/drafts/slice"

import { GuestList } from "./GuestList"

export function AddGuestButton({
  team,
  draftKey,
}: {
  team: Team
  draftKey: DraftKey
}): ReactElement {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  return (
    <>
      <TextButton
        icon={UserPlus}
        label={t("today.guests.action")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          isFullHeight
          title={t("today.guests.title")}
          subtitle={t("today.guests.subtitle", { teamName: team.name })}
          footer={<Button label={t("common.done")} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <GuestList team={team} draftKey={draftKey} />
        </Sheet>
      )}
    </>
  )
}
