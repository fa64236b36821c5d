import { addCalendarDays } from "@matula/domain/time/calendar"

import type { Database } from "../../../server/src/database/createDatabase"
import { createEmployee } from "../../../server/src/employees/createEmployee"
import { updateEmployee } from "../../../server/src/employees/updateEmployee"
import { importEmployees } from "../../../server/src/imports/importEmployees"
import { createMembership } from "../../../server/src/memberships/createMembership"
import { removeMembership } from "../../../server/src/memberships/removeMembership"
import { updateSupplier } from "../../../server/src/suppliers/updateSupplier"
import type { SeededCompany, SeededTeam } from "./seedCompanies"

type AdminChange = (
  db: Database,
  company: SeededCompany,
  now: Date
) => Promise<void>

const AUDITOR = { name: "Fábio Rezende", email: "fabio@auditoria.example" }

function getTeam({ teams }: SeededCompany, name: string): SeededTeam {
  const team = teams.find((candidate) => candidate.name === name)
  if (!team) {
    throw new Error(`The seeded company has no team named ${name}`)
  }
  return team
}

/** Returns the id of the team's last employee, whom later orders leave out. */
function removeLastEmployee(team: SeededTeam): string {
  return String(team.employeeIds.pop())
}

const hireEmployee: AdminChange = async (db, company, now) => {
  const team = getTeam(company, "Plantio 2")
  const newEmployee = {
    companyId: company.id,
    teamId: team.id,
    fullName: "Darlene Moraes Pinto",
    registration: "00801",
  }
  const { id } = await createEmployee(db, company.admin, newEmployee, now)
  team.employeeIds.unshift(id)
}

const deactivateEmployee: AdminChange = async (db, company, now) => {
  const employeeId = removeLastEmployee(getTeam(company, "Plantio 2"))
  await updateEmployee(db, company.admin, employeeId, { active: false }, now)
}

const transferEmployee: AdminChange = async (db, company, now) => {
  const employeeId = removeLastEmployee(getTeam(company, "Viveiro"))
  const team = getTeam(company, "Colheita")
  await updateEmployee(db, company.admin, employeeId, { teamId: team.id }, now)
  team.employeeIds.push(employeeId)
}

const grantAuditorAccess: AdminChange = async (db, { id, admin }, now) => {
  await createMembership(
    db,
    admin,
    {
      ...AUDITOR,
      companyId: id,
      role: "spectator",
      frontIds: [],
      supplierId: null,
    },
    now
  )
}

const removeAuditorAccess: AdminChange = async (db, { admin }, now) => {
  const membership = await db
    .selectFrom("memberships")
    .select("id")
    .where("name", "=", AUDITOR.name)
    .executeTakeFirstOrThrow()
  await removeMembership(db, admin, membership.id, now)
}

const changeSupplierPhone: AdminChange = async (db, company, now) => {
  const { id } = await db
    .selectFrom("suppliers")
    .select("id")
    .where("name", "=", "Fogão de Lenha")
    .executeTakeFirstOrThrow()
  const supplier = { id, companyId: company.id }
  const update = { phone: "(63) 90000-0222" }
  await updateSupplier(db, company.admin, supplier, update, now)
}

const importSpreadsheet: AdminChange = async (db, { id, admin }, now) => {
  const rows = [
    { fullName: "Ednaldo Pacheco", teamName: "Viveiro" },
    { fullName: "Jussara Tavares", teamName: "Viveiro" },
    { fullName: "Lindomar Freitas", teamName: "Irrigação" },
  ].map((row, index) => ({
    ...row,
    rowNumber: index + 2,
    registration: `0081${index}`,
  }))
  const request = { companyId: id, fileName: "Admissões da semana.xlsx", rows }
  await importEmployees(db, admin, request, { now: () => now })
}

const CHANGES = [
  { daysAgo: 33, time: "17:52", apply: hireEmployee },
  { daysAgo: 24, time: "09:14", apply: grantAuditorAccess },
  { daysAgo: 17, time: "14:31", apply: changeSupplierPhone },
  { daysAgo: 9, time: "16:05", apply: removeAuditorAccess },
  { daysAgo: 4, time: "18:12", apply: transferEmployee },
  { daysAgo: 4, time: "18:20", apply: deactivateEmployee },
  { daysAgo: 1, time: "15:47", apply: importSpreadsheet },
]

/** Makes the changes of `date` through the server's own operations. */
export async function seedAdminChanges(
  db: Database,
  company: SeededCompany,
  date: string,
  today: string
): Promise<void> {
  for (const { daysAgo, time, apply } of CHANGES) {
    if (date === addCalendarDays(today, -daysAgo)) {
      await apply(db, company, new Date(`${date}T${time}-03:00`))
    }
  }
}
