import { hasPermission } from "@matula/domain/access/permissions"
import type { Role } from "@matula/domain/access/roles"
import { useAppSelector } from "store/hooks"
import { selectCompanyOption, selectUser } from "store/session/slice"

function useRole(): Role | undefined {
  return useAppSelector(selectCompanyOption)?.role
}

export function useIsSignedOut(): boolean {
  return useAppSelector(selectUser) === undefined
}

export function useHasCompany(): boolean {
  return useRole() !== undefined
}

export function useNeedsCompany(): boolean {
  const hasCompany = useHasCompany()
  return !useIsSignedOut() && !hasCompany
}

export function useIsSupervisor(): boolean {
  return useRole() === "supervisor"
}

export function useIsRestaurant(): boolean {
  return useRole() === "restaurant"
}

export function useIsAdmin(): boolean {
  return useRole() === "admin"
}

export function useIsManagementOrSpectator(): boolean {
  const role = useRole()
  return role === "management" || role === "spectator"
}

export function useHasOrdersTab(): boolean {
  const isSupervisor = useIsSupervisor()
  return useIsManagementOrSpectator() || isSupervisor
}

export function useHasReportsTab(): boolean {
  const isAdmin = useIsAdmin()
  return useIsManagementOrSpectator() || isAdmin
}

export function useCanReadReports(): boolean {
  const role = useRole()
  return role !== undefined && hasPermission(role, "readReports")
}
