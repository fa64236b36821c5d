import { TabScreen } from "components/layout/TabScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation()
  return <TabScreen title={t("tabs.Feedback")}>{null}</TabScreen>
}
