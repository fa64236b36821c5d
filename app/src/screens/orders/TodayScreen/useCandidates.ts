import type { Roster } from "@matula/domain/rosters/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import { toSearchKey } from "@matula/domain/text/search"
import { useMemo } from "react"
import { shallowEqual } from "react-redux"
import {
  type DraftKey,
  type DraftPerson,
  selectDraftPeople,
} from "store/drafts/slice"
import { useAppSelector } from "store/hooks"

/** A person whom the supervisor can tick. */
export type Candidate = {
  person: DraftPerson
  /** A `former` member was ticked, then deactivated or moved to another team. */
  relation: "member" | "guest" | "former"
  searchKey: string
}

function toCandidate(
  person: DraftPerson,
  relation: Candidate["relation"]
): Candidate {
  return {
    person,
    relation,
    searchKey: toSearchKey(`${person.fullName} ${person.registration}`),
  }
}

/** The team's members, then everyone else in the last orders or the draft. */
export function useCandidates(
  team: Team,
  roster: Roster,
  draftKey: DraftKey
): Candidate[] {
  const candidatesById = useMemo(() => {
    const members = roster.employees.map((employee) =>
      toCandidate(
        { ...employee, teamId: team.id, teamName: team.name },
        "member"
      )
    )
    const guests = roster.guests.map((guest) => toCandidate(guest, "guest"))
    return new Map(
      [...members, ...guests].map((candidate) => [
        candidate.person.id,
        candidate,
      ])
    )
  }, [roster.employees, roster.guests, team.id, team.name])

  const addedPeople = useAppSelector(
    (state) =>
      selectDraftPeople(state, draftKey).filter(
        ({ id }) => !candidatesById.has(id)
      ),
    shallowEqual
  )
  const addedCandidates = addedPeople.map((person) =>
    toCandidate(person, person.teamId === team.id ? "former" : "guest")
  )
  return [...candidatesById.values(), ...addedCandidates]
}
