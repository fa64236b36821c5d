import { mealLabels } from "@matula/domain/format/labels"
import { formatCurrency, formatNumber } from "@matula/domain/format/numbers"
import { listCostLines } from "@matula/domain/orders/cost"
import type { Order } from "@matula/domain/orders/schemas"
import { listTimelineEntries } from "@matula/domain/orders/timeline"
import { normalizeText } from "@matula/domain/text/normalizeText"

import { createTable } from "../pdf/createTable"
import type { PdfSection } from "../pdf/layout"

/** In points: room for a handwritten signature. */
const SIGNATURE_ROW_HEIGHT = 22

export function createPeopleTable(order: Order): PdfSection {
  return createTable({
    columns: [
      { title: "Nº", weight: 6, isNumeric: true },
      { title: "Nome", weight: 42 },
      { title: "Matrícula", weight: 14 },
      { title: "Assinatura", weight: 38 },
    ],
    rows: order.people.map((person, index) => ({
      cells: [
        String(index + 1),
        person.teamId === order.teamId
          ? person.nameSnapshot
          : `${person.nameSnapshot} (da equipe ${person.teamName})`,
        person.registrationSnapshot,
      ],
    })),
    minRowHeight: SIGNATURE_ROW_HEIGHT,
  })
}

export function createCostTable(order: Order): PdfSection {
  const lineRows = listCostLines(order, order.pricesCents).map((line) => ({
    cells: [
      mealLabels[line.meal],
      formatNumber(line.quantity),
      formatCurrency(line.unitPriceCents),
      formatCurrency(line.totalCents),
    ],
  }))
  const total = formatCurrency(order.totalCents)
  return createTable({
    columns: [
      { title: "Refeição", weight: 2 },
      { title: "Quantidade", weight: 1, isNumeric: true },
      { title: "Preço unitário", weight: 1, isNumeric: true },
      { title: "Valor", weight: 1, isNumeric: true },
    ],
    rows: [...lineRows, { kind: "total", cells: ["Total", "", "", total] }],
  })
}

export function createTimelineTable(order: Order): PdfSection {
  return createTable({
    columns: [
      { title: "Etapa", weight: 16 },
      { title: "Responsável", weight: 29 },
      { title: "Data e hora", weight: 17 },
      { title: "Intervalo", weight: 15 },
      { title: "Observação", weight: 23 },
    ],
    rows: listTimelineEntries(order).map((entry) => ({
      cells: [
        entry.title,
        entry.author,
        entry.dateTime,
        entry.elapsed ?? "",
        entry.punctuality?.label ?? normalizeText(entry.reason ?? ""),
      ],
    })),
  })
}
