import { formatPeriod } from "@matula/domain/format/dates"
import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { Footer } from "components/layout/Footer"
import { StackScreen } from "components/layout/StackScreen"
import { List } from "components/lists/List"
import { EmptyReport } from "components/reports/EmptyReport"
import { useFilterDescription } from "components/reports/useFilterDescription"
import { useReportFilters } from "components/reports/useReportFilters"
import compact from "lodash/compact"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetReportQuery } from "services/api/reports"

import { BREAKDOWNS, listBreakdownItems } from "../breakdownItems"
import { BreakdownRow } from "../components/BreakdownRow"
import { TotalRow } from "../components/TotalRow"
import { EmployeeCostList } from "./components/EmployeeCostList"

/** Every row of one of the report's tables. */
export function BreakdownScreen({
  route,
}: StaticScreenProps<{ breakdown: string } | undefined>): ReactElement {
  const { t } = useTranslation()
  const { filters } = useReportFilters()
  const filterDescription = useFilterDescription()
  const query = useGetReportQuery(filters)
  const breakdown =
    BREAKDOWNS.find((name) => name === route.params?.breakdown) ?? "day"
  const label = t(`reports.breakdowns.labels.${breakdown}`).toLowerCase()

  return (
    <StackScreen
      title={t("reports.breakdowns.screenTitle", { label })}
      subtitle={compact([formatPeriod(filters), filterDescription]).join("\n")}
    >
      {breakdown === "employee" ? (
        <EmployeeCostList report={query.currentData} />
      ) : (
        <QueryContent query={query}>
          {(report) => (
            <>
              <List
                data={listBreakdownItems(report, breakdown)}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => <BreakdownRow item={item} />}
                onRefresh={query.refetch}
                ListEmptyComponent={EmptyReport}
              />
              <Footer>
                <TotalRow report={report} />
              </Footer>
            </>
          )}
        </QueryContent>
      )}
    </StackScreen>
  )
}
