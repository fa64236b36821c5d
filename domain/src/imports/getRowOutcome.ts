import type { AcceptedRow } from "./schemas"

export type RowOutcome = "created" | "changed" | "unchanged"

export function getRowOutcome({
  employee,
  fullName,
  teamName,
}: AcceptedRow): RowOutcome {
  if (!employee) {
    return "created"
  }
  return employee.fullName === fullName && employee.teamName === teamName
    ? "unchanged"
    : "changed"
}
