import { StackScreen } from "components/layout/StackScreen"
import { TabScreen } from "components/layout/TabScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation()
  return <TabScreen title={t("tabs.Reports")}>{null}</TabScreen>
}

/** A supervisor has no Reports tab, and opens this from Orders. */
export function SupervisorReportsScreen(): ReactElement {
  const { t } = useTranslation()
  return <StackScreen title={t("tabs.Reports")}>{null}</StackScreen>
}
