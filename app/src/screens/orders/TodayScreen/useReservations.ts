import type { Reservation } from "@matula/domain/rosters/schemas"
import { useMemo } from "react"
import { useListReservationsQuery } from "services/api/rosters"
import type { DraftKey, DraftPerson } from "store/drafts/slice"

type Reservations = {
  /** The date's orders, of any type, that hold members of those people's teams. */
  reservations: Reservation[]
  /** The order of the draft's type that already has each employee. */
  conflictsByEmployeeId: Map<string, Reservation>
}

/** Offline, nobody is locked: the server still refuses a duplicate by name. */
export function useReservations(
  { serviceDate, type }: DraftKey,
  people: DraftPerson[]
): Reservations {
  const teamId = [...new Set(people.map((person) => person.teamId))].sort()
  const { data } = useListReservationsQuery(
    { serviceDate, teamId },
    { skip: teamId.length === 0 }
  )

  return useMemo(() => {
    const reservations = data ?? []
    const conflicts = reservations
      .filter((reservation) => reservation.type === type)
      .flatMap((reservation) =>
        reservation.employeeIds.map((id) => [id, reservation] as const)
      )
    return { reservations, conflictsByEmployeeId: new Map(conflicts) }
  }, [data, type])
}
