import { ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import type { Roster } from "@matula/domain/rosters/schemas"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useMemo, useState } from "react"
import { type Draft, type DraftKey, selectDraft } from "store/drafts/slice"
import { useAppSelector } from "store/hooks"

import { findUsualType } from "./findUsualType"

export type OrderDraft = {
  draftKey: DraftKey
  /** Undefined until the first edit. */
  draft: Draft | undefined
  selectedIds: Set<string>
  setType: (type: OrderType) => void
}

/** Opens on the type that has a draft, or else on the team's usual type. */
export function useOrderDraft(
  teamId: string,
  serviceDate: string,
  roster: Roster
): OrderDraft {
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

  return { draftKey, draft, selectedIds, setType }
}
