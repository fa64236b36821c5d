import { StackScreen } from "components/layout/StackScreen"
import { Statement } from "components/reports/Statement"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportButton } from "../components/ExportButton"

export function StatementScreen(): ReactElement {
  const { t } = useTranslation()
  const company = useSelectedCompany()
  return (
    <StackScreen
      title={t("reports.statement.title")}
      subtitle={company.label}
      action={<ExportButton initialGrouping="supplier" />}
    >
      <Statement />
    </StackScreen>
  )
}
