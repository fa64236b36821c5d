import { ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import type { Roster } from "@matula/domain/rosters/schemas"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useRuntime } from "hooks/useRuntime"
import { useMemo, useState } from "react"
import { type DraftKey, selectDraftPeople } from "store/drafts/slice"

import { findUsualType } from "./lastOrders"

/** Opens on the type that has a draft, or else on the team's usual type. */
export function useDraftKey(
  teamId: string,
  serviceDate: string,
  roster: Roster
): { draftKey: DraftKey; setType: (type: OrderType) => void } {
  const { store } = useRuntime()
  const userId = useCurrentUser().id

  function isStarted(type: OrderType): boolean {
    const key = { userId, teamId, serviceDate, type }
    return selectDraftPeople(store.getState(), key).length > 0
  }

  const [type, setType] = useState(
    () =>
      ORDER_TYPES.find(isStarted) ??
      findUsualType(roster.lastOrders, serviceDate) ??
      "field"
  )
  const draftKey = useMemo(
    () => ({ userId, teamId, serviceDate, type }),
    [userId, teamId, serviceDate, type]
  )
  return { draftKey, setType }
}
