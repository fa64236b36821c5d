import { randomUUID } from "node:crypto"

import type { OrderStatus } from "@matula/domain/orders/enums"

import { createTestOrder, type TestCompany } from "../fixtures"
import {
  insertEmployees,
  insertFront,
  insertSupplier,
  insertTeam,
  insertUser,
} from "../insertRecords"
import { buildCriteria, uploadTestPhoto } from "../ratingFixtures"
import { clock, db } from "../testServer"

export type FrontRecords = Awaited<ReturnType<typeof createFrontRecords>>

export function generateName() {
  return randomUUID().slice(0, 18)
}

/** Adds to `company` a new front with one team of two employees. */
export async function createFrontRecords(company: TestCompany) {
  const companyId = company.id
  const front = await insertFront(db, { companyId, name: generateName() })
  const team = await insertTeam(db, {
    companyId,
    frontId: front.id,
    name: generateName(),
  })
  const employees = await insertEmployees(db, team, [
    { fullName: "Valdir Macedo", registration: generateName() },
    { fullName: "Zuleide Farias", registration: generateName() },
  ])
  return {
    company,
    companyId,
    frontId: front.id,
    teamId: team.id,
    teamName: team.name,
    employeeIds: employees.map((employee) => employee.id),
  }
}

export async function createFrontOrder(
  { company, teamId, employeeIds }: FrontRecords,
  status: OrderStatus = "pending"
) {
  return (await createTestOrder(company, { teamId, employeeIds, status })).id
}

export async function createRatedOrder(records: FrontRecords) {
  const { supervisor } = records.company
  const orderId = await createFrontOrder(records, "picked_up")
  const { mediaId } = await uploadTestPhoto(supervisor)
  await supervisor.post(`/orders/${orderId}/rating`, {
    criteria: buildCriteria("hygiene"),
    mediaIds: [mediaId],
  })
  return orderId
}

export async function createFrontSupplier({
  companyId,
  frontId,
}: FrontRecords) {
  const values = { companyId, name: generateName(), frontIds: [frontId] }
  return (await insertSupplier(db, values)).id
}

export function createFrontUser({ companyId, frontId }: FrontRecords) {
  const frontIds = [frontId]
  return insertUser(db, { companyId, role: "spectator", frontIds }, clock.now())
}

/** An import of one accepted row and one rejected row. */
export function buildImport({ companyId, teamName }: FrontRecords) {
  const rows = [teamName, "Desconhecida"].map((rowTeamName, index) => ({
    rowNumber: index + 2,
    registration: generateName(),
    fullName: "Benedito Alves",
    teamName: rowTeamName,
  }))
  return { companyId, fileName: "equipe.xlsx", rows }
}

export async function createImportJob(records: FrontRecords): Promise<string> {
  const { admin } = records.company
  const response = await admin.post("/employees/import", buildImport(records))
  return response.json().id
}

/** Adds to `company` a new front with a record of every kind. */
export async function createPopulatedFront(company: TestCompany) {
  const records = await createFrontRecords(company)
  await createRatedOrder(records)
  await createFrontSupplier(records)
  await createFrontUser(records)
  await createImportJob(records)
  return records
}
