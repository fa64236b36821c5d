import type { SessionMembership } from "../auth/schemas"

type OrderLocation = { companyId: string; frontId: string; supplierId: string }

/** An empty `frontIds` means every front of the company. */
export function coversFront(frontIds: string[], frontId: string): boolean {
  return frontIds.length === 0 || frontIds.includes(frontId)
}

export function canReadOrder(
  membership: SessionMembership,
  order: OrderLocation
): boolean {
  return (
    membership.companyId === order.companyId &&
    coversFront(membership.frontIds, order.frontId) &&
    (membership.role !== "restaurant" ||
      membership.supplierId === order.supplierId)
  )
}
