import type { StatementLine } from "./schemas"
import { sumNumbers } from "./totals"

/** What one restaurant invoices to one company. */
export type StatementGroup = Pick<
  StatementLine,
  "supplierId" | "supplierName" | "companyId" | "companyName"
> & { lines: StatementLine[] }

export type StatementSection = { isPickedUp: boolean; lines: StatementLine[] }

export function getPickupLabel(isPickedUp: boolean): string {
  return isPickedUp ? "Retirado" : "Não retirado"
}

export function sumLineCents(lines: StatementLine[]): number {
  return sumNumbers(lines.map((line) => line.totalCents))
}

/** `lines` is sorted by supplier and company, as the API returns it. */
export function groupStatementLines(lines: StatementLine[]): StatementGroup[] {
  const groups: StatementGroup[] = []
  for (const line of lines) {
    const { supplierId, supplierName, companyId, companyName } = line
    const group = groups.at(-1)
    if (group?.supplierId === supplierId && group.companyId === companyId) {
      group.lines.push(line)
    } else {
      groups.push({
        supplierId,
        supplierName,
        companyId,
        companyName,
        lines: [line],
      })
    }
  }
  return groups
}

/** The picked-up lines, then the others. An empty section is left out. */
export function listStatementSections({
  lines,
}: StatementGroup): StatementSection[] {
  return [true, false]
    .map((isPickedUp) => ({
      isPickedUp,
      lines: lines.filter((line) => line.isPickedUp === isPickedUp),
    }))
    .filter((section) => section.lines.length > 0)
}
