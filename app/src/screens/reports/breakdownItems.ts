import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type {
  CostTotals,
  EmployeeCost,
  Report,
} from "@matula/domain/reports/schemas"
import upperFirst from "lodash/upperFirst"
import type { OrderFilters } from "services/api/orders"

export const BREAKDOWNS = [
  "day",
  "company",
  "front",
  "team",
  "supplier",
  "employee",
  "type",
] as const
export type Breakdown = (typeof BREAKDOWNS)[number]

export type BreakdownItem = CostTotals & {
  id: string
  name: string
  /** Narrows the report's orders to those behind this item. */
  orderFilters: OrderFilters
  companyName?: string
  registration?: string
  readyOrderCount?: number
  onTimeOrderCount?: number
}

function toRecordItems(
  records: Omit<BreakdownItem, "orderFilters">[],
  filterName: "companyId" | "frontId" | "teamId" | "supplierId"
): BreakdownItem[] {
  return records.map((record) => ({
    ...record,
    orderFilters: { [filterName]: [record.id] },
  }))
}

export function toEmployeeItem(employee: EmployeeCost): BreakdownItem {
  return { ...employee, orderFilters: { employeeId: [employee.id] } }
}

/** The breakdown by employee is paged, so it is not part of `report`. */
export function listBreakdownItems(
  report: Report,
  breakdown: Exclude<Breakdown, "employee">
): BreakdownItem[] {
  switch (breakdown) {
    case "day":
      return report.byDay.map(({ serviceDate, ...totals }) => ({
        ...totals,
        id: serviceDate,
        name: upperFirst(formatDateWithWeekday(serviceDate)),
        orderFilters: { startDate: serviceDate, endDate: serviceDate },
      }))
    case "type":
      return report.byType.map(({ type, ...totals }) => ({
        ...totals,
        id: type,
        name: orderTypeLabels[type],
        orderFilters: { type: [type] },
      }))
    case "company":
      return toRecordItems(report.byCompany, "companyId")
    case "front":
      return toRecordItems(report.byFront, "frontId")
    case "team":
      return toRecordItems(report.byTeam, "teamId")
    case "supplier":
      return toRecordItems(report.bySupplier, "supplierId")
  }
}
