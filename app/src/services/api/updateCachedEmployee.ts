import type { Employee } from "@matula/domain/employees/schemas"
import type { AppThunk } from "store/createStore"

import { employeesApi } from "./employees"

/** Shows a saved employee at once; a long list refetches one page at a time. */
export function updateCachedEmployee(employee: Employee): AppThunk<void> {
  return (dispatch, getState) => {
    const { updateQueryData, selectCachedArgsForQuery } = employeesApi.util
    dispatch(updateQueryData("getEmployee", employee.id, () => employee))

    for (const filters of selectCachedArgsForQuery(
      getState(),
      "listEmployees"
    )) {
      dispatch(
        updateQueryData("listEmployees", filters, ({ pages }) => {
          const cached = pages
            .flatMap((page) => page.items)
            .find(({ id }) => id === employee.id)
          if (cached) {
            Object.assign(cached, employee)
          }
        })
      )
    }
  }
}
