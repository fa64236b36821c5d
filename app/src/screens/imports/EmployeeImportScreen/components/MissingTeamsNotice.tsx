import { useNavigation } from "@react-navigation/native"
import { Notice } from "components/feedback/Notice"
import Network from "lucide-react-native/icons/network"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type MissingTeamsNoticeProps = {
  teamCount: number
  hasActiveFront: boolean
  onCreateTeams: () => void
}

/** Offers to create the file's unknown teams, or the front that they need first. */
export function MissingTeamsNotice({
  teamCount,
  hasActiveFront,
  onCreateTeams,
}: MissingTeamsNoticeProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (!hasActiveFront) {
    return (
      <Notice
        icon={Network}
        message={t("imports.missingTeams.needsFront")}
        onPress={() => navigation.navigate("FrontForm")}
      />
    )
  }
  return (
    <Notice
      icon={Network}
      message={t("imports.missingTeams.notice", { count: teamCount })}
      onPress={onCreateTeams}
    />
  )
}
