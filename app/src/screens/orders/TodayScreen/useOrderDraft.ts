import { ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import type { Roster } from "@matula/domain/rosters/schemas"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useCallback, useMemo, useState } from "react"
import { addPeople, removePeople } from "store/drafts/editDraft"
import {
  type Draft,
  type DraftKey,
  type DraftPerson,
  selectDraft,
} from "store/drafts/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"

import { findUsualType } from "./findUsualType"

export type OrderDraft = {
  draftKey: DraftKey
  /** Undefined until the first edit. */
  draft: Draft | undefined
  selectedIds: Set<string>
  setType: (type: OrderType) => void
  /** Keeps its identity between ticks, so that other rows do not re-render. */
  setPersonSelected: (person: DraftPerson, isSelected: boolean) => void
}

/** Opens on the type that has a draft, or else on the team's usual type. */
export function useOrderDraft(
  teamId: string,
  serviceDate: string,
  roster: Roster
): OrderDraft {
  const dispatch = useAppDispatch()
  const userId = useCurrentUser().id
  const startedType = useAppSelector((state) =>
    ORDER_TYPES.find(
      (type) =>
        selectDraft(state, { userId, teamId, serviceDate, type })?.people.length
    )
  )
  const usualType = findUsualType(roster.lastOrders, serviceDate)
  const [type, setType] = useState(startedType ?? usualType ?? "field")

  const draftKey = useMemo(
    () => ({ userId, teamId, serviceDate, type }),
    [userId, teamId, serviceDate, type]
  )
  const draft = useAppSelector((state) => selectDraft(state, draftKey))
  const selectedIds = new Set(draft?.people.map((person) => person.id))

  const setPersonSelected = useCallback(
    (person: DraftPerson, isSelected: boolean) =>
      dispatch(
        isSelected
          ? addPeople(draftKey, [person])
          : removePeople(draftKey, [person.id])
      ),
    [dispatch, draftKey]
  )

  return { draftKey, draft, selectedIds, setType, setPersonSelected }
}
