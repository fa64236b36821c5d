import type { SupplierStatement } from "@matula/domain/reports/schemas"
import { groupStatementLines } from "@matula/domain/reports/statement"
import { Notice } from "components/feedback/Notice"
import { QueryContent } from "components/feedback/QueryContent"
import { List } from "components/lists/List"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useGetSupplierStatementQuery } from "services/api/reports"
import { spacing } from "styles/tokens"

import { CostSummary } from "./CostSummary"
import { EmptyReport } from "./EmptyReport"
import { ReportFilterBar } from "./ReportFilterBar"
import { StatementGroupView } from "./StatementGroupView"
import { useOpenReportOrders } from "./useOpenReportOrders"
import { useReportFilters } from "./useReportFilters"

function CancelledOrdersNotice({
  cancelledOrderCount,
}: Pick<SupplierStatement, "cancelledOrderCount">): ReactElement | null {
  const { t } = useTranslation()
  const openOrders = useOpenReportOrders()
  if (cancelledOrderCount === 0) {
    return null
  }
  return (
    <Notice
      tone="neutral"
      message={t("reports.statement.cancelled", { count: cancelledOrderCount })}
      onPress={() =>
        openOrders(t("reports.cancelledOrders"), { status: ["cancelled"] })
      }
    />
  )
}

/** The supplier statement and its filters, for the company and the restaurant. */
export function Statement(): ReactElement {
  const { t } = useTranslation()
  const query = useGetSupplierStatementQuery(useReportFilters().filters)
  return (
    <>
      <ReportFilterBar />
      <QueryContent query={query}>
        {(statement) => (
          <List
            data={groupStatementLines(statement.items)}
            keyExtractor={(group) => `${group.supplierId}/${group.companyId}`}
            renderItem={({ item }) => <StatementGroupView group={item} />}
            onRefresh={query.refetch}
            ListHeaderComponent={
              statement.orderCount > 0 ? (
                <View style={styles.summary}>
                  <CostSummary label={t("common.total")} totals={statement} />
                </View>
              ) : null
            }
            ListEmptyComponent={EmptyReport}
            ListFooterComponent={
              <CancelledOrdersNotice
                cancelledOrderCount={statement.cancelledOrderCount}
              />
            }
          />
        )}
      </QueryContent>
    </>
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
})
