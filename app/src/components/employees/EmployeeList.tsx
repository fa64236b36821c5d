import type { Employee, EmployeePage } from "@matula/domain/employees/schemas"
import { PagedList, type PagedQueryState } from "components/lists/PagedList"
import type { ReactElement, ReactNode } from "react"
import type { EmployeeFilters } from "services/api/employees"

import { EmployeeRow } from "./EmployeeRow"
import { ListSummary } from "./ListSummary"
import type { EmployeeSelection } from "./useEmployeeSelection"

type EmployeeListProps = {
  query: { currentData?: { pages: EmployeePage[] } } & PagedQueryState<Employee>
  /** The argument of `query`. */
  filters: EmployeeFilters
  selection: EmployeeSelection
  header: ReactNode
  emptyState: ReactElement | null
}

/** Each row opens the employee's form or, during a selection, is a checkbox. */
export function EmployeeList({
  query,
  filters,
  selection,
  header,
  emptyState,
}: EmployeeListProps): ReactElement {
  const pages: EmployeePage[] = query.currentData?.pages ?? []
  const hasEmployees = pages.some((page) => page.items.length > 0)
  return (
    <PagedList
      query={query}
      ListHeaderComponent={
        <>
          {header}
          {hasEmployees && (
            <ListSummary
              pages={pages}
              filters={filters}
              selection={selection}
            />
          )}
        </>
      }
      emptyState={emptyState}
      renderItem={(employee) => (
        <EmployeeRow
          employee={employee}
          showsTeam={filters.teamId?.length !== 1}
          isSelected={selection.selectedIds?.has(employee.id)}
          onSelectionChange={selection.setSelected}
        />
      )}
    />
  )
}
