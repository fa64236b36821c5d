import type { Report } from "@matula/domain/reports/schemas"
import { EmptyState } from "components/feedback/EmptyState"
import { SearchField } from "components/forms/SearchField"
import { Footer } from "components/layout/Footer"
import { Toolbar } from "components/layout/Toolbar"
import { PagedList } from "components/lists/PagedList"
import { useReportFilters } from "components/reports/useReportFilters"
import { useServerSearch } from "hooks/useServerSearch"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeeCostsInfiniteQuery } from "services/api/reports"

import { toEmployeeItem } from "../../breakdownItems"
import { BreakdownRow } from "../../components/BreakdownRow"
import { TotalRow } from "../../components/TotalRow"

export function EmployeeCostList({
  report,
}: {
  report: Report | undefined
}): ReactElement {
  const { t } = useTranslation()
  const { filters } = useReportFilters()
  const { field, searchText } = useServerSearch()
  const query = useListEmployeeCostsInfiniteQuery({ ...filters, searchText })
  return (
    <>
      <Toolbar>
        <SearchField placeholder={t("common.searchPeople")} {...field} />
      </Toolbar>
      <PagedList
        query={query}
        renderItem={(employee) => (
          <BreakdownRow item={toEmployeeItem(employee)} />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t("reports.breakdowns.noEmployeesTitle")}
            message={t("reports.breakdowns.noEmployeesMessage")}
          />
        }
      />
      {report && !searchText && (
        <Footer>
          <TotalRow report={report} />
        </Footer>
      )}
    </>
  )
}
