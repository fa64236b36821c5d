import { formatPeriod } from "@matula/domain/format/dates"
import type { ChartMetric } from "@matula/domain/reports/chartLayout"
import type { Report } from "@matula/domain/reports/schemas"
import { QueryContent } from "components/feedback/QueryContent"
import { ScrollBody } from "components/layout/ScrollBody"
import { SupplierComplianceSection } from "components/ratings/SupplierComplianceSection"
import { CancelledOrdersNotice } from "components/reports/CancelledOrdersNotice"
import { CostSummary } from "components/reports/CostSummary"
import { EmptyReport } from "components/reports/EmptyReport"
import { ReportFilterBar } from "components/reports/ReportFilterBar"
import { useReportFilters } from "components/reports/useReportFilters"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useGetReportQuery } from "services/api/reports"

import { styles } from "../styles"
import { CostChange } from "./CostChange"
import { MealTable } from "./MealTable"
import { ReportChart } from "./ReportChart"
import { ReportFigures } from "./ReportFigures"
import { type ReportTable, ReportTables } from "./ReportTables"
import { StatementLink } from "./StatementLink"

export function ReportContent(): ReactElement {
  const { t } = useTranslation()
  const { filters } = useReportFilters()
  const query = useGetReportQuery(filters)
  // Both choices outlive the skeleton that a change of filters shows.
  const [metric, setMetric] = useState<ChartMetric>("cost")
  const [table, setTable] = useState<ReportTable>("day")

  function renderSections(report: Report): ReactElement {
    if (report.orderCount === 0) {
      return (
        <>
          <EmptyReport />
          <CancelledOrdersNotice orderCount={report.cancelledOrderCount} />
        </>
      )
    }
    return (
      <>
        <CostSummary label={t("reports.totalCost")} totals={report}>
          <CostChange report={report} />
        </CostSummary>
        <ReportChart
          key={formatPeriod(filters)}
          days={report.byDay}
          metric={metric}
          onChangeMetric={setMetric}
        />
        <MealTable report={report} />
        <StatementLink />
        <ReportFigures report={report} />
        <ReportTables report={report} table={table} onChangeTable={setTable} />
        <SupplierComplianceSection filters={filters} />
      </>
    )
  }

  return (
    <>
      <ReportFilterBar />
      <QueryContent query={query}>
        {(report) => (
          <ScrollBody onRefresh={query.refetch} contentStyle={styles.content}>
            {renderSections(report)}
          </ScrollBody>
        )}
      </QueryContent>
    </>
  )
}
