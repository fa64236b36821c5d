import { useSelectedCompany } from "hooks/useSelectedCompany"
import { useServerSearch } from "hooks/useServerSearch"
import { useState } from "react"
import type { EmployeeFilters } from "services/api/employees"

type ChipValues = {
  frontId: string[]
  teamId: string[]
  state: ("active" | "inactive")[]
}

export type EmployeeFilterControls = {
  /** The request's filters. */
  filters: EmployeeFilters
  isFiltered: boolean
  searchField: ReturnType<typeof useServerSearch>["field"]
  chipValues: ChipValues
  hasChipValues: boolean
  updateChipValues: (changes: Partial<ChipValues>) => void
  clearFilters: () => void
}

const NO_CHIP_VALUES: ChipValues = { frontId: [], teamId: [], state: [] }

export function useEmployeeFilters(): EmployeeFilterControls {
  const { companyIds } = useSelectedCompany()
  const { field: searchField, searchText } = useServerSearch()
  const [chipValues, setChipValues] = useState(NO_CHIP_VALUES)
  const { frontId, teamId, state } = chipValues
  const active = state.length === 1 ? state.includes("active") : undefined
  const hasChipValues = Object.values(chipValues).some(
    (values) => values.length > 0
  )

  function clearFilters(): void {
    setChipValues(NO_CHIP_VALUES)
    searchField.onChangeText("")
  }

  return {
    filters: { companyId: companyIds, frontId, teamId, active, searchText },
    isFiltered: hasChipValues || searchText !== undefined,
    searchField,
    chipValues,
    hasChipValues,
    updateChipValues: (changes) => setChipValues({ ...chipValues, ...changes }),
    clearFilters,
  }
}
