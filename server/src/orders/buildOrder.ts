import { randomUUID } from "node:crypto"

import { coversFront } from "@matula/domain/access/scope"
import type { SessionMembership } from "@matula/domain/auth/schemas"
import { calculateTotalCents, resolvePrices } from "@matula/domain/orders/cost"
import { calculateOrderQuantities } from "@matula/domain/orders/quantities"
import {
  getDefaultRequestedTime,
  getLastServiceDate,
} from "@matula/domain/orders/schedule"
import type {
  Order,
  OrderPerson,
  OrderSubmission,
} from "@matula/domain/orders/schemas"
import { selectAvailableSuppliers } from "@matula/domain/suppliers/selectAvailableSuppliers"
import { getToday } from "@matula/domain/time/localTime"

import { ApiError } from "../http/ApiError"
import type { CompanySupplier } from "../suppliers/selectCompanySuppliers"
import type { SubmissionData } from "./loadSubmissionData"

export type NewOrder = Omit<Order, "orderNumber">

function validateServiceDate(serviceDate: string, today: string): void {
  if (serviceDate < today) {
    throw new ApiError("service_date_in_past", { serviceDate, today })
  }
  if (serviceDate > getLastServiceDate(today)) {
    throw new ApiError("service_date_too_far", { serviceDate, today })
  }
}

function chooseSupplier(
  { suppliers, frontId, frontName }: SubmissionData,
  supplierId: OrderSubmission["supplierId"]
): CompanySupplier {
  if (supplierId && !suppliers.some(({ id }) => id === supplierId)) {
    throw new ApiError("not_found", { resource: "supplier", id: supplierId })
  }
  const availableSuppliers = selectAvailableSuppliers(suppliers, frontId)
  const [firstSupplier] = availableSuppliers
  if (!firstSupplier) {
    throw new ApiError("no_available_supplier", { frontName })
  }
  if (supplierId) {
    const supplier = availableSuppliers.find(({ id }) => id === supplierId)
    if (!supplier) {
      throw new ApiError("supplier_unavailable", { supplierId, frontName })
    }
    return supplier
  }
  if (availableSuppliers.length > 1) {
    const supplierIds = availableSuppliers.map(({ id }) => id)
    throw new ApiError("supplier_required", { supplierIds })
  }
  return firstSupplier
}

function buildPeople(
  data: SubmissionData,
  employeeIds: string[],
  membership: SessionMembership
): OrderPerson[] {
  const employees = data.employees.filter((employee) =>
    coversFront(membership.frontIds, employee.frontId)
  )
  if (employees.length < employeeIds.length) {
    const knownIds = new Set(employees.map(({ id }) => id))
    throw new ApiError("unknown_employees", {
      employeeIds: employeeIds.filter((id) => !knownIds.has(id)),
    })
  }

  const inactivePeople = employees
    .filter((employee) => !employee.active)
    .map(({ id, fullName }) => ({ employeeId: id, fullName }))
  if (inactivePeople.length > 0) {
    throw new ApiError("inactive_employees", { people: inactivePeople })
  }

  return employees.map((employee) => ({
    employeeId: employee.id,
    nameSnapshot: employee.fullName,
    registrationSnapshot: employee.registration,
    teamId: employee.teamId,
    teamName: employee.teamName,
  }))
}

/** Applies the order rules, and freezes the people, quantities and prices. */
export function buildOrder(
  submission: OrderSubmission,
  data: SubmissionData,
  author: SessionMembership & { userId: string },
  now: Date
): NewOrder {
  const { type, serviceDate } = submission
  const { settings } = data

  validateServiceDate(serviceDate, getToday(now))
  if (!data.isTeamActive) {
    throw new ApiError("inactive_order_team", { teamName: data.teamName })
  }
  const people = buildPeople(data, submission.employeeIds, author)
  if (!settings.pricesCents) {
    throw new ApiError("prices_not_set", { companyId: data.companyId })
  }
  const supplier = chooseSupplier(data, submission.supplierId)
  const pricesCents = resolvePrices(settings.pricesCents, supplier.pricesCents)
  const quantities = calculateOrderQuantities(people.length, type, settings)
  const createdAt = now.toISOString()

  return {
    id: randomUUID(),
    companyId: data.companyId,
    companyName: author.companyName,
    frontId: data.frontId,
    frontName: data.frontName,
    teamId: submission.teamId,
    teamName: data.teamName,
    supplierId: supplier.id,
    supplierName: supplier.name,
    supplierPhone: supplier.phone,
    type,
    serviceDate,
    requestedTime:
      submission.requestedTime ??
      getDefaultRequestedTime(
        settings.requestedTimeByType[type],
        serviceDate,
        now
      ),
    note: submission.note,
    status: "pending",
    readyDelayMinutes: null,
    ...quantities,
    iceLitersPerPerson: settings.iceLitersPerPerson,
    bottleLiters: settings.bottleLiters,
    pricesCents,
    totalCents: calculateTotalCents(quantities, pricesCents),
    createdBy: author.userId,
    createdAt,
    hasRating: false,
    people,
    statusEvents: [
      {
        fromStatus: null,
        toStatus: "pending",
        userId: author.userId,
        userName: author.name,
        userRole: author.role,
        reason: null,
        at: createdAt,
      },
    ],
  }
}
