import { createSlice } from "@reduxjs/toolkit"

export const ratingDraftsSlice = createSlice({
  name: "ratingDrafts",
  initialState: {},
  reducers: {},
})
