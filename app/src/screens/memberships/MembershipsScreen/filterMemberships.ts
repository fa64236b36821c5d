import type { Role } from "@matula/domain/access/roles"
import { coversFront } from "@matula/domain/access/scope"
import type { Membership } from "@matula/domain/memberships/schemas"
import {
  matchesSearchTerms,
  splitSearchTerms,
  toSearchKey,
} from "@matula/domain/text/search"

/** An empty list means no filter. */
export type MembershipFilters = {
  searchText: string
  roles: Role[]
  frontIds: string[]
}

export function filterMemberships(
  memberships: Membership[],
  { searchText, roles, frontIds }: MembershipFilters
): Membership[] {
  const searchTerms = splitSearchTerms(searchText)
  return memberships
    .filter(({ role }) => roles.length === 0 || roles.includes(role))
    .filter(
      (membership) =>
        frontIds.length === 0 ||
        frontIds.some((frontId) => coversFront(membership.frontIds, frontId))
    )
    .filter(({ name, email }) =>
      matchesSearchTerms(toSearchKey(`${name} ${email}`), searchTerms)
    )
}
