import { Touchable } from "components/controls/Touchable"
import { Card } from "components/display/Card"
import { Icon } from "components/display/Icon"
import { showErrorToast } from "components/feedback/toasts"
import { RowContent } from "components/lists/RowContent"
import { useCompanyTeams } from "hooks/useCompanyTeams"
import { useRuntime } from "hooks/useRuntime"
import Download from "lucide-react-native/icons/download"
import { type ReactElement, useTransition } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import { getErrorMessage } from "services/http/errors"
import { colors } from "styles/tokens"

import { styles } from "../styles"

export function TemplateCard(): ReactElement {
  const { t } = useTranslation()
  const { sharing } = useRuntime().platformServices
  const { currentData: teams, error: teamsError } = useCompanyTeams()
  const [isSharing, startSharing] = useTransition()
  const isBusy = isSharing || (!teams && !teamsError)

  async function shareTemplate(): Promise<void> {
    if (!teams) {
      return showErrorToast(getErrorMessage(teamsError))
    }
    try {
      const { buildTemplateWorkbook } =
        await import("utils/buildTemplateWorkbook")
      await sharing.shareFile(
        buildTemplateWorkbook(teams.filter((team) => team.active))
      )
    } catch (error) {
      showErrorToast(getErrorMessage(error))
    }
  }

  return (
    <Touchable disabled={isBusy} onPress={() => startSharing(shareTemplate)}>
      <Card variant="outlined" style={styles.rowCard}>
        <RowContent
          title={t("imports.template.action")}
          subtitle={t("imports.template.hint")}
          trailing={
            isBusy ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon icon={Download} color="primary" />
            )
          }
        />
      </Card>
    </Touchable>
  )
}
