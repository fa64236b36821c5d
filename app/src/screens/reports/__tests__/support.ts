import type {
  CostTotals,
  Report,
  StatementLine,
  SupplierStatement,
} from "@matula/domain/reports/schemas"
import { listPeriodDates } from "@matula/domain/time/calendar"
import { pressControl } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { buildPage, ids, people } from "testing/records"
import { renderApp } from "testing/renderApp"

const company = { companyId: ids.company, companyName: "Florestal Araguaia" }
const noIce = { iceLiters: 0, iceBottles: 0 }

function buildLunchTotals(quantity: number, totalCents: number): CostTotals {
  const noMeals = { quantity: 0, totalCents: 0 }
  return {
    orderCount: Math.ceil(quantity / 10),
    totalCents,
    byMeal: {
      coffee: noMeals,
      lunch: { quantity, totalCents },
      dinner: noMeals,
    },
  }
}

// 10 lunches at R$ 19,90 picked up on the 4th, and 10 at R$ 22,00 due on the 8th.
const totalsByDate: Record<string, CostTotals> = {
  "2027-01-04": buildLunchTotals(10, 19900),
  "2027-01-08": buildLunchTotals(10, 22000),
}
const totals = buildLunchTotals(20, 41900)
const periodTotals = {
  ...totals,
  ...noIce,
  pickedUp: { orderCount: 1, totalCents: 19900 },
  notPickedUp: { orderCount: 1, totalCents: 22000 },
  cancelledOrderCount: 0,
}

export function buildReport(
  startDate = "2027-01-01",
  endDate = "2027-01-08"
): Report {
  return {
    ...periodTotals,
    previousTotalCents: 83800,
    byDay: listPeriodDates({ startDate, endDate }).map((serviceDate) => ({
      ...(totalsByDate[serviceDate] ?? buildLunchTotals(0, 0)),
      ...noIce,
      serviceDate,
    })),
    byType: [{ ...totals, type: "office" }],
    byCompany: [{ ...totals, id: ids.company, name: company.companyName }],
    byFront: [{ ...totals, ...company, id: ids.front, name: "Sede" }],
    byTeam: [{ ...totals, ...company, id: ids.team, name: "Plantio 1" }],
    bySupplier: [
      {
        ...totals,
        id: ids.supplier,
        name: "Cantina do Cerrado",
        readyOrderCount: 2,
        onTimeOrderCount: 1,
      },
    ],
  }
}

function buildLine(
  date: string,
  unitPriceCents: number,
  isPickedUp: boolean
): StatementLine {
  return {
    ...company,
    supplierId: ids.supplier,
    supplierName: "Cantina do Cerrado",
    isPickedUp,
    meal: "lunch",
    unitPriceCents,
    quantity: 10,
    totalCents: 10 * unitPriceCents,
    startDate: date,
    endDate: date,
  }
}

const statement: SupplierStatement = {
  ...periodTotals,
  items: [
    buildLine("2027-01-04", 1990, true),
    buildLine("2027-01-08", 2200, false),
  ],
  nextCursor: null,
}

export function createReportApi(report = buildReport()) {
  const { fullName: name, ...employee } = people.joao
  const api = createFakeApi()
  api.onGet("/reports").reply(200, report)
  api.onGet("/supplier-statements").reply(200, statement)
  api.onGet("/ratings/compliance").reply(200, { bySupplier: [] })
  api
    .onGet("/reports/employees")
    .reply(
      200,
      buildPage([
        { ...buildLunchTotals(2, 4190), ...company, ...employee, name },
      ])
    )
  return api
}

export async function openReports(api = createReportApi()) {
  const app = await renderApp({ role: "admin", api })
  await pressControl("tab", "Relatórios")
  return app
}
