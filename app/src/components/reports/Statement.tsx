import { groupStatementLines } from "@matula/domain/reports/statement"
import { QueryContent } from "components/feedback/QueryContent"
import { List } from "components/lists/List"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useGetSupplierStatementQuery } from "services/api/reports"
import { spacing } from "styles/tokens"

import { CancelledOrdersNotice } from "./CancelledOrdersNotice"
import { CostSummary } from "./CostSummary"
import { EmptyReport } from "./EmptyReport"
import { ReportFilterBar } from "./ReportFilterBar"
import { StatementGroupView } from "./StatementGroupView"
import { useReportFilters } from "./useReportFilters"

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
                orderCount={statement.cancelledOrderCount}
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
