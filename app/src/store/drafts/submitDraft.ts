import type { Order, OrderSubmission } from "@matula/domain/orders/schemas"
import { ordersApi } from "services/api/orders"
import { hasErrorCode } from "services/http/errors"
import type { AppDispatch, AppThunk } from "store/createStore"

import { addPeople, updateDraft } from "./editDraft"
import { deleteDraft, type Draft, saveDraft, selectDraft } from "./slice"

export type SentOrder = {
  order: Order
  /** An earlier attempt created `order`, and the draft was edited since. */
  isEdited: boolean
  /** The ticked people who are not in `order`; they are in a new draft. */
  remainingCount: number
}

export type SubmitFailure =
  | { kind: "notSent" }
  | { kind: "unconfirmed" }
  | { kind: "refused"; error: unknown }

type SubmitOutcome = ({ kind: "sent" } & SentOrder) | SubmitFailure

function toSubmission(draft: Draft): OrderSubmission {
  return {
    draftId: draft.draftId,
    teamId: draft.teamId,
    type: draft.type,
    serviceDate: draft.serviceDate,
    employeeIds: draft.people.map((person) => person.id),
    supplierId: draft.supplierId,
    requestedTime: draft.requestedTime,
    note: draft.note,
  }
}

/** Returns the draft's order: a new one, or that of an earlier attempt. */
async function requestOrder(
  dispatch: AppDispatch,
  draft: Draft
): Promise<Pick<SentOrder, "order" | "isEdited">> {
  const { submitOrder, getOrder } = ordersApi.endpoints
  try {
    const request = submitOrder.initiate(toSubmission(draft), { track: false })
    return { order: await dispatch(request).unwrap(), isEdited: false }
  } catch (error) {
    if (!hasErrorCode(error, "draft_already_submitted")) {
      throw error
    }
    const request = getOrder.initiate(error.details.orderId, {
      subscribe: false,
      forceRefetch: true,
    })
    return { order: await dispatch(request).unwrap(), isEdited: true }
  }
}

/** Moves the people whom `order` lacks to a new draft. Returns their count. */
function replaceDraft(
  dispatch: AppDispatch,
  draft: Draft,
  order: Order
): number {
  const orderedIds = new Set(order.people.map((person) => person.employeeId))
  const remainingPeople = draft.people.filter(({ id }) => !orderedIds.has(id))
  dispatch(deleteDraft(draft))
  if (remainingPeople.length > 0) {
    dispatch(addPeople(draft, remainingPeople))
  }
  return remainingPeople.length
}

/** After these failures the server may have committed the order. */
function isOutcomeUnknown(error: unknown): boolean {
  return (
    hasErrorCode(error, "no_response") ||
    hasErrorCode(error, "database_unavailable") ||
    hasErrorCode(error, "internal_error")
  )
}

/** The draft is deleted only once its order is known. */
export function submitDraft(draft: Draft): AppThunk<Promise<SubmitOutcome>> {
  return async (dispatch, getState) => {
    if (!getState().connection.hasNetwork) {
      return { kind: draft.isUnconfirmed ? "unconfirmed" : "notSent" }
    }

    dispatch(saveDraft({ ...draft, isUnconfirmed: true }))
    try {
      const { order, isEdited } = await requestOrder(dispatch, draft)
      // People can be ticked while a retry from Today's notice is pending.
      const currentDraft = selectDraft(getState(), draft) ?? draft
      const remainingCount = replaceDraft(dispatch, currentDraft, order)
      return { kind: "sent", order, isEdited, remainingCount }
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        return { kind: "unconfirmed" }
      }
      // These two refusals precede the server's check for an earlier attempt.
      const isUnconfirmed =
        draft.isUnconfirmed &&
        (hasErrorCode(error, "unauthenticated") ||
          hasErrorCode(error, "invalid_input"))
      dispatch(updateDraft(draft, { isUnconfirmed }))
      return { kind: "refused", error }
    }
  }
}
