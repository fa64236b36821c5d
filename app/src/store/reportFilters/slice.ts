import type { PeriodSelection } from "@matula/domain/time/calendar"
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit"
import { endSession, startSession } from "store/session/slice"

/** An empty list means no filter. */
export type ReportSelection = {
  period: PeriodSelection
  /** Narrows "Todas as empresas". */
  companyId: string[]
  frontId: string[]
  teamId: string[]
  supplierId: string[]
}

export const DEFAULT_REPORT_SELECTION: ReportSelection = {
  period: "thisMonth",
  companyId: [],
  frontId: [],
  teamId: [],
  supplierId: [],
}

type ReportFiltersState = {
  /** Keyed by the id of the company switcher's option. */
  selections: Record<string, ReportSelection>
}

const initialState: ReportFiltersState = { selections: {} }

export const reportFiltersSlice = createSlice({
  name: "reportFilters",
  initialState,
  reducers: {
    saveReportSelection(
      state,
      action: PayloadAction<{ optionId: string; selection: ReportSelection }>
    ) {
      state.selections[action.payload.optionId] = action.payload.selection
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(startSession, endSession), () => initialState)
  },
  selectors: {
    selectReportSelection: (state, optionId: string) =>
      state.selections[optionId] ?? DEFAULT_REPORT_SELECTION,
  },
})

export const { saveReportSelection } = reportFiltersSlice.actions
export const { selectReportSelection } = reportFiltersSlice.selectors
