import type { RejectedRow } from "@matula/domain/imports/schemas"
import { listMissingTeams } from "@matula/domain/imports/teamNames"
import { useNavigation } from "@react-navigation/native"
import { Notice } from "components/feedback/Notice"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import Network from "lucide-react-native/icons/network"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { useListFrontsQuery } from "services/api/fronts"

import { MissingTeamsSheet } from "./MissingTeamsSheet"

type MissingTeamsNoticeProps = {
  errors: RejectedRow[]
  onTeamsCreated: () => void
}

/** Offers to create the file's unknown teams without leaving the preview. */
export function MissingTeamsNotice({
  errors,
  onTeamsCreated,
}: MissingTeamsNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sheet = useDisclosure()
  const { data: fronts } = useListFrontsQuery({
    companyId: useSelectedCompany().companyIds,
  })
  const missingTeams = useMemo(() => listMissingTeams(errors), [errors])

  if (!fronts || missingTeams.length === 0) {
    return null
  }
  const activeFronts = fronts.filter((front) => front.active)
  if (activeFronts.length === 0) {
    return (
      <Notice
        icon={Network}
        message={t("imports.missingTeams.needsFront")}
        onPress={() => navigation.navigate("FrontForm")}
      />
    )
  }
  return (
    <>
      <Notice
        icon={Network}
        message={t("imports.missingTeams.notice", {
          count: missingTeams.length,
        })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <MissingTeamsSheet
          missingTeams={missingTeams}
          fronts={activeFronts}
          onCreated={onTeamsCreated}
          onClose={sheet.close}
        />
      )}
    </>
  )
}
