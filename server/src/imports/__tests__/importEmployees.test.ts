import { beforeEach, expect, it } from "vitest"

import { createTeam, listEmployees } from "../../employees/__tests__/support"
import { failInserts } from "../../testing/failInserts"
import { createTestCompany, type TestCompany } from "../../testing/fixtures"
import { readAuditLog } from "../../testing/readAuditLog"
import { buildRows, postImport } from "./support"

const adrianaRow = {
  rowNumber: 7,
  registration: "00412",
  fullName: "Adriana Lima",
  teamName: "Viveiro",
}

let company: TestCompany

beforeEach(async () => {
  company = await createTestCompany()
  await createTeam(company, "Viveiro")
})

it("returns the counts and the rejected rows", async () => {
  const unknownTeamRow = {
    rowNumber: 9,
    registration: "00508",
    fullName: "Rita Nonato",
    teamName: "Topografia",
  }

  const response = await postImport(company, [
    ...buildRows(2),
    adrianaRow,
    unknownTeamRow,
  ])

  expect(response.statusCode).toBe(200)
  expect(response.json()).toMatchObject({
    createdCount: 2,
    updatedCount: 1,
    rejectedCount: 1,
    errors: [
      {
        ...unknownTeamRow,
        code: "unknown_team",
        message: "A equipe “Topografia” não existe.",
      },
    ],
  })
})

it("updates the name and team of an existing registration", async () => {
  await postImport(company, [adrianaRow])

  expect(await listEmployees(company, "searchText=00412")).toMatchObject([
    {
      id: company.employeeIds[0],
      fullName: "Adriana Lima",
      teamName: "Viveiro",
    },
  ])
})

it("neither activates a listed employee nor deactivates an unlisted one", async () => {
  await company.admin.patch(`/employees/${company.employeeIds[0]}`, {
    active: false,
  })

  await postImport(company, [adrianaRow])

  expect(await listEmployees(company, "active=false")).toMatchObject([
    { fullName: "Adriana Lima" },
  ])
})

it("rejects 412 when the company has 00412, naming both", async () => {
  const response = await postImport(company, [
    { ...adrianaRow, registration: "412" },
  ])

  expect(response.json().errors[0].message).toBe(
    "A matrícula 412 já está cadastrada como 00412, de Adriana Conceição Lima. Se for a mesma pessoa, use 00412."
  )
  expect(await listEmployees(company, "searchText=412")).toHaveLength(1)
})

it("creates nobody when the same file is imported twice", async () => {
  await postImport(company, buildRows(3))

  const response = await postImport(company, buildRows(3))

  expect(response.json()).toMatchObject({ createdCount: 0, updatedCount: 3 })
  expect(await listEmployees(company)).toHaveLength(13)
})

it("matches no team or registration of another company", async () => {
  await postImport(company, buildRows(1))
  const otherCompany = await createTestCompany()

  const response = await postImport(otherCompany, [...buildRows(1), adrianaRow])

  expect(response.json()).toMatchObject({
    createdCount: 1,
    errors: [{ code: "unknown_team" }],
  })
})

it("returns the current values of an updated row in a dry run", async () => {
  const response = await postImport(company, [adrianaRow], { dryRun: true })

  expect(response.json().acceptedRows).toEqual([
    {
      ...adrianaRow,
      employee: {
        fullName: "Adriana Conceição Lima",
        teamName: "Plantio 1",
        active: true,
      },
    },
  ])
})

it("writes nothing in a dry run", async () => {
  await postImport(company, buildRows(3), { dryRun: true })

  expect(await listEmployees(company)).toHaveLength(10)
  expect((await company.admin.get("/import-jobs")).json().items).toEqual([])
  expect(await readAuditLog(company.id)).toEqual([])
})

it("writes no employee when the import job cannot be written", async () => {
  await failInserts("importJobs")

  const response = await postImport(company, buildRows(3))

  expect(response.statusCode).toBe(500)
  expect(await listEmployees(company)).toHaveLength(10)
})

it("gives each of three concurrent imports exact counts", async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() => postImport(company, buildRows(200)))
  )

  const createdCounts = responses.map(
    (response) => response.json().createdCount
  )
  expect(createdCounts.sort()).toEqual([0, 0, 200])
})

it("writes one audit entry for an import of new employees", async () => {
  await postImport(company, buildRows(3))

  expect(await readAuditLog(company.id)).toMatchObject([
    {
      kind: "import",
      subjectName: "funcionarios.xlsx",
      changes: [
        { label: "Novos", newValue: "3" },
        { label: "Atualizados", newValue: "0" },
        { label: "Rejeitados", newValue: "0" },
      ],
    },
  ])
})

it("records who moved and renamed an employee, and with which file", async () => {
  await postImport(company, [adrianaRow])

  const [entry] = await readAuditLog(company.id)
  expect(entry).toEqual({
    kind: "employee",
    action: "updated",
    userName: "Paula Azevedo",
    subjectName: "Adriana Lima",
    changes: [
      {
        label: "Nome",
        oldValue: "Adriana Conceição Lima",
        newValue: "Adriana Lima",
      },
      { label: "Equipe", oldValue: "Plantio 1", newValue: "Viveiro" },
      { label: "Planilha", oldValue: null, newValue: "funcionarios.xlsx" },
    ],
  })
})

it("moves 5,000 employees, each with an audit entry", async () => {
  await postImport(company, buildRows(5000))

  const response = await postImport(
    company,
    buildRows(5000, { teamName: "Viveiro" })
  )

  expect(response.json().updatedCount).toBe(5000)
  const entries = await readAuditLog(company.id)
  expect(entries.filter(({ kind }) => kind === "employee")).toHaveLength(5000)
})

it.each([
  [5001, "A planilha pode ter até 5.000 linhas."],
  [0, "A planilha não tem nenhum funcionário."],
])("returns 422 for %i rows", async (rowCount, expectedMessage) => {
  const response = await postImport(company, buildRows(rowCount))

  expect(response.statusCode).toBe(422)
  expect(response.json().message).toBe(expectedMessage)
})

it("returns 413 for a body over 10 MB", async () => {
  const response = await postImport(
    company,
    buildRows(1, { fullName: "a".repeat(10 * 1024 * 1024) })
  )

  expect(response.statusCode).toBe(413)
  expect(response.json().message).toContain("10 MB")
})

it("removes the characters that PostgreSQL cannot store", async () => {
  const response = await postImport(company, [
    ...buildRows(1, { fullName: "Rita\u0000Nonato\ud83d" }),
    { ...adrianaRow, fullName: `a${"😀".repeat(60)}` },
  ])

  expect(response.json()).toMatchObject({
    createdCount: 1,
    errors: [{ code: "name_too_long" }],
  })
})
