import type { Report } from "@matula/domain/reports/schemas"
import { NoMatches } from "components/feedback/NoMatches"
import { SearchField } from "components/forms/SearchField"
import { PagedList } from "components/lists/PagedList"
import { EmptyReport } from "components/reports/EmptyReport"
import { useReportFilters } from "components/reports/useReportFilters"
import { useServerSearch } from "hooks/useServerSearch"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useListEmployeeCostsInfiniteQuery } from "services/api/reports"
import { spacing } from "styles/tokens"

import { toEmployeeItem } from "../../breakdownItems"
import { BreakdownRow } from "../../components/BreakdownRow"
import { TotalFooter } from "./TotalFooter"

export function EmployeeCostList({
  report,
}: {
  report: Report | undefined
}): ReactElement {
  const { t } = useTranslation()
  const { filters } = useReportFilters()
  const { field, searchText } = useServerSearch()
  const query = useListEmployeeCostsInfiniteQuery({ ...filters, searchText })
  const noMatches = (
    <NoMatches
      title={t("reports.breakdowns.noEmployeesTitle")}
      message={t("reports.breakdowns.noEmployeesMessage")}
    />
  )
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t("common.searchPeople")} {...field} />
      </View>
      <PagedList
        query={query}
        renderItem={(employee) => (
          <BreakdownRow item={toEmployeeItem(employee)} />
        )}
        emptyState={searchText ? noMatches : <EmptyReport />}
      />
      {report && !searchText && <TotalFooter report={report} />}
    </>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
})
