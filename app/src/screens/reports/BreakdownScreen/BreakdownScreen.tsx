import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { List } from "components/lists/List"
import { EmptyReport } from "components/reports/EmptyReport"
import { ReportFilterBar } from "components/reports/ReportFilterBar"
import { useReportFilters } from "components/reports/useReportFilters"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetReportQuery } from "services/api/reports"

import { BREAKDOWNS, listBreakdownItems } from "../breakdownItems"
import { BreakdownRow } from "../components/BreakdownRow"
import { EmployeeCostList } from "./components/EmployeeCostList"
import { TotalFooter } from "./components/TotalFooter"

/** Every row of one of the report's tables. */
export function BreakdownScreen({
  route,
}: StaticScreenProps<{ breakdown: string } | undefined>): ReactElement {
  const { t } = useTranslation()
  const company = useSelectedCompany()
  const query = useGetReportQuery(useReportFilters().filters)
  const breakdown =
    BREAKDOWNS.find((name) => name === route.params?.breakdown) ?? "day"
  const label = t(`reports.breakdowns.labels.${breakdown}`).toLowerCase()

  return (
    <StackScreen
      title={t("reports.breakdowns.screenTitle", { label })}
      subtitle={company.label}
    >
      <ReportFilterBar />
      {breakdown === "employee" ? (
        <EmployeeCostList report={query.currentData} />
      ) : (
        <QueryContent query={query}>
          {(report) => (
            <>
              <List
                data={
                  report.orderCount > 0
                    ? listBreakdownItems(report, breakdown)
                    : []
                }
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => <BreakdownRow item={item} />}
                onRefresh={query.refetch}
                ListEmptyComponent={EmptyReport}
              />
              <TotalFooter report={report} />
            </>
          )}
        </QueryContent>
      )}
    </StackScreen>
  )
}
