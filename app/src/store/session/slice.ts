import type { Session, SessionMembership } from "@matula/domain/auth/schemas"
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit"

import { listCompanyOptions } from "./companyOptions"

type SessionState = {
  current: Session | null
  /** The server ended the last session; the sign-in screen says so. */
  hasExpired: boolean
  /** The e-mail that awaits a code. It is kept out of the browser's URL. */
  signInEmail: string
  companyOptionId: string | null
  teamIdByCompany: Record<string, string>
}

const NO_MEMBERSHIPS: SessionMembership[] = []

const initialState: SessionState = {
  current: null,
  hasExpired: false,
  signInEmail: "",
  companyOptionId: null,
  teamIdByCompany: {},
}

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    setSignInEmail(state, action: PayloadAction<string>) {
      state.signInEmail = action.payload
    },
    startSession(_state, { payload: session }: PayloadAction<Session>) {
      const [firstMembership, secondMembership] = session.memberships
      const companyOptionId = secondMembership
        ? null
        : (firstMembership?.companyId ?? null)
      return { ...initialState, current: session, companyOptionId }
    },
    updateSession(state, { payload: session }: PayloadAction<Session>) {
      if (state.current?.user.id === session.user.id) {
        state.current = session
      }
    },
    /** Keeps the user's drafts for their next sign-in. */
    expireSession: (state) =>
      state.current ? { ...initialState, hasExpired: true } : state,
    /** Other slices delete the data of `userId` on this action. */
    endSession: (_state, _action: PayloadAction<{ userId: string }>) =>
      initialState,
    chooseCompany(state, action: PayloadAction<string>) {
      state.companyOptionId = action.payload
    },
    chooseTeam(
      state,
      { payload: team }: PayloadAction<{ id: string; companyId: string }>
    ) {
      state.teamIdByCompany[team.companyId] = team.id
    },
  },
  selectors: {
    selectUser: (state) => state.current?.user,
    selectMemberships: (state) => state.current?.memberships ?? NO_MEMBERSHIPS,
    selectCompanyOptionId: (state) => state.companyOptionId,
  },
})

export const {
  setSignInEmail,
  startSession,
  updateSession,
  expireSession,
  endSession,
  chooseCompany,
  chooseTeam,
} = sessionSlice.actions
export const { selectUser, selectMemberships } = sessionSlice.selectors

export const selectCompanyOptions = createSelector(
  selectMemberships,
  listCompanyOptions
)

/** Undefined while signed out, and until a user of several companies picks one. */
export const selectCompanyOption = createSelector(
  [selectCompanyOptions, sessionSlice.selectors.selectCompanyOptionId],
  (options, optionId) =>
    options.length === 1
      ? options[0]
      : options.find(({ id }) => id === optionId)
)
