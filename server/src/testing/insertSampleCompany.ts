import { randomBytes } from "node:crypto"

import type { Database } from "../database/createDatabase"
import {
  insertEmployees,
  insertFront,
  insertSupplier,
  insertTeam,
  insertUser,
} from "./insertRecords"

export type SampleCompany = Awaited<ReturnType<typeof insertSampleCompany>>

const PEOPLE = [
  { fullName: "Adriana Conceição Lima", registration: "00412" },
  { fullName: "Antônio Carlos Souza", registration: "00387" },
  { fullName: "Cícero Alves Pereira", registration: "00455" },
  { fullName: "Edivaldo Nunes", registration: "00470" },
  { fullName: "Francisca das Chagas", registration: "00481" },
  { fullName: "João Batista Ramos", registration: "00298" },
  { fullName: "José Ribamar Costa", registration: "00333" },
  { fullName: "Raimundo Nonato", registration: "00344" },
  { fullName: "Sebastião Rocha", registration: "00355" },
  { fullName: "Terezinha de Jesus", registration: "00366" },
]

async function insertCompany(db: Database, name: string): Promise<string> {
  const taxId = randomBytes(6).toString("hex").toUpperCase().padEnd(14, "0")
  const { id } = await db
    .insertInto("companies")
    .values({ name, taxId })
    .returning("id")
    .executeTakeFirstOrThrow()
  await db
    .insertInto("settings")
    .values({
      companyId: id,
      priceCoffee: 850,
      priceLunch: 2200,
      priceDinner: 2000,
    })
    .execute()
  await db.insertInto("orderCounters").values({ companyId: id }).execute()
  return id
}

/**
 * Inserts a company that can order: one front, one team of 10, one supplier and
 * a signed-in user of each role. Coffee is R$ 8,50, lunch 22,00, dinner 20,00.
 */
export async function insertSampleCompany(
  db: Database,
  now: Date,
  name = "Florestal Araguaia"
) {
  const companyId = await insertCompany(db, name)
  const front = await insertFront(db, { companyId, name: "Fazenda Boa Vista" })
  const supplier = await insertSupplier(db, {
    companyId,
    name: "Cantina do Cerrado",
    phone: "(63) 99999-0101",
  })
  const users = {
    admin: await insertUser(
      db,
      { companyId, role: "admin", name: "Paula Azevedo" },
      now
    ),
    supervisor: await insertUser(
      db,
      { companyId, role: "supervisor", name: "Marcos Teixeira" },
      now
    ),
    management: await insertUser(
      db,
      { companyId, role: "management", name: "Renata Moura" },
      now
    ),
    spectator: await insertUser(
      db,
      { companyId, role: "spectator", name: "Otávio Lins" },
      now
    ),
    restaurant: await insertUser(
      db,
      {
        companyId,
        role: "restaurant",
        name: "Lúcia Andrade",
        supplierId: supplier.id,
      },
      now
    ),
  }
  const team = await insertTeam(db, {
    companyId,
    frontId: front.id,
    name: "Plantio 1",
    supervisorUserId: users.supervisor.userId,
  })
  const employees = await insertEmployees(db, team, PEOPLE)
  const employeeIds = employees.map((employee) => employee.id)

  return { id: companyId, name, front, team, supplier, employeeIds, ...users }
}
