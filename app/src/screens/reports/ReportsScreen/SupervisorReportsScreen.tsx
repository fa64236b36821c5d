import { StackScreen } from "components/layout/StackScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportButton } from "../components/ExportButton"
import { ReportContent } from "./components/ReportContent"

/** A supervisor has no Reports tab, and opens this from Orders. */
export function SupervisorReportsScreen(): ReactElement {
  const { t } = useTranslation()
  const company = useSelectedCompany()
  return (
    <StackScreen
      title={t("tabs.Reports")}
      subtitle={company.label}
      action={<ExportButton initialGrouping="day" />}
    >
      <ReportContent />
    </StackScreen>
  )
}
