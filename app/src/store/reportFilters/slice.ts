import { createSlice } from "@reduxjs/toolkit"

export const reportFiltersSlice = createSlice({
  name: "reportFilters",
  initialState: {},
  reducers: {},
})
