import type { Report } from "@matula/domain/reports/schemas"
import { Chip } from "components/controls/Chip"
import { ChipRow } from "components/controls/ChipRow"
import { SectionTitle } from "components/display/SectionTitle"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { BREAKDOWNS, listBreakdownItems } from "../../breakdownItems"
import {
  BreakdownPreview,
  EmployeePreview,
  OrderPreview,
} from "./tablePreviews"

const REPORT_TABLES = [...BREAKDOWNS, "order"] as const
export type ReportTable = (typeof REPORT_TABLES)[number]

type ReportTablesProps = {
  report: Report
  table: ReportTable
  onChangeTable: (table: ReportTable) => void
}

function renderPreview(report: Report, table: ReportTable): ReactElement {
  switch (table) {
    case "order":
      return <OrderPreview report={report} />
    case "employee":
      return <EmployeePreview report={report} />
    default:
      return (
        <BreakdownPreview
          report={report}
          breakdown={table}
          items={listBreakdownItems(report, table)}
        />
      )
  }
}

export function ReportTables({
  report,
  table,
  onChangeTable,
}: ReportTablesProps): ReactElement {
  const { t } = useTranslation()
  const hasSeveralCompanies = useSelectedCompany().companyIds.length > 1
  const options = REPORT_TABLES.filter(
    (option) => option !== "company" || hasSeveralCompanies
  )
  const title = t("reports.breakdowns.title")

  return (
    <View style={layout.tightStack}>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`reports.breakdowns.labels.${option}`)}
              isSelected={option === table}
              onPress={() => onChangeTable(option)}
            />
          ))}
        </ChipRow>
      </View>
      {renderPreview(report, table)}
    </View>
  )
}
