import type { Role } from "@matula/domain/access/roles"
import { useAppSelector } from "store/hooks"
import { selectMemberships } from "store/session/slice"

/** A record opened by its URL may belong to a company that is not selected. */
export function useRoleInCompany(companyId: string): Role | undefined {
  const memberships = useAppSelector(selectMemberships)
  return memberships.find((membership) => membership.companyId === companyId)
    ?.role
}
