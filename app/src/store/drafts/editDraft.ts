import uniqBy from "lodash/uniqBy"
import uuid from "react-native-uuid"
import type { AppThunk } from "store/createStore"

import {
  deleteDraft,
  type Draft,
  type DraftContent,
  type DraftKey,
  type DraftPerson,
  EMPTY_DRAFT_CONTENT,
  saveDraft,
  selectDraft,
  selectDraftPeople,
} from "./slice"

/** Applies `changes`, creating the draft and its `draftId` on the first edit. */
export function updateDraft(
  key: DraftKey,
  changes: Partial<DraftContent>
): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), key) ?? {
      ...key,
      ...EMPTY_DRAFT_CONTENT,
      draftId: uuid.v4(),
    }
    dispatch(saveDraft({ ...draft, ...changes }))
  }
}

export function addPeople(
  key: DraftKey,
  people: DraftPerson[]
): AppThunk<void> {
  return (dispatch, getState) => {
    const currentPeople = selectDraftPeople(getState(), key)
    dispatch(
      updateDraft(key, { people: uniqBy([...currentPeople, ...people], "id") })
    )
  }
}

export function removePeople(
  key: DraftKey,
  employeeIds: string[]
): AppThunk<void> {
  return (dispatch, getState) => {
    const removedIds = new Set(employeeIds)
    const currentPeople = selectDraftPeople(getState(), key)
    const people = currentPeople.filter(({ id }) => !removedIds.has(id))
    dispatch(updateDraft(key, { people }))
  }
}

export function moveDraftToDate(
  draft: Draft,
  serviceDate: string
): AppThunk<void> {
  return (dispatch, getState) => {
    const targetKey = { ...draft, serviceDate }
    const note = selectDraft(getState(), targetKey)?.note || draft.note
    dispatch(addPeople(targetKey, draft.people))
    dispatch(updateDraft(targetKey, { note }))
    dispatch(deleteDraft(draft))
  }
}
