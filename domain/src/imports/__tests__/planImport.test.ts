import { expect, it } from "vitest"

import { getRowOutcome } from "../getRowOutcome"
import { planImport } from "../planImport"
import type { ImportRow } from "../schemas"
import { listMissingTeams } from "../teamNames"

const teams = [
  { id: "planting", name: "Plantio 1", active: true },
  { id: "maintenance", name: "Manutenção", active: true },
  { id: "nursery", name: "Viveiro", active: false },
  { id: "crew-1-2", name: "Turma 1 2", active: true },
  { id: "crew-12", name: "Turma 12", active: true },
]

const employees = [
  { id: "adriana", fullName: "Adriana Lima", registration: "00412" },
  { id: "bento", fullName: "Bento Reis", registration: "B7" },
].map((employee) => ({
  ...employee,
  companyId: "company",
  teamId: "planting",
  teamName: "Plantio 1",
  active: true,
}))

/** Each row is a new employee of Plantio 1, apart from its overrides. */
function planRows(...overridesByRow: Partial<ImportRow>[]) {
  const rows = overridesByRow.map((overrides, index) => ({
    rowNumber: index + 2,
    registration: String(900 + index),
    fullName: "Rita Nonato",
    teamName: "Plantio 1",
    ...overrides,
  }))
  return planImport(rows, { teams, employees })
}

it.each([
  [{ registration: " " }, "Falta a matrícula."],
  [{ registration: "1".repeat(31) }, "A matrícula tem mais de 30 caracteres."],
  [{ fullName: "\u00a0" }, "Falta o nome."],
  [{ fullName: "a".repeat(121) }, "O nome tem mais de 120 caracteres."],
  [{ teamName: "" }, "Falta a equipe."],
  [{ teamName: "Plantio 9" }, "A equipe “Plantio 9” não existe."],
  [{ teamName: "viveiro" }, "A equipe “Viveiro” está desativada."],
])("rejects only the row with %o", (overrides, expectedMessage) => {
  expect(planRows({}, overrides)).toMatchObject({
    createdCount: 1,
    errors: [{ rowNumber: 3, message: expectedMessage }],
  })
})

it("accepts a name and a registration of the maximum length", () => {
  const plan = planRows({
    registration: "1".repeat(30),
    fullName: "a".repeat(120),
  })

  expect(plan.createdCount).toBe(1)
})

it("truncates an overlong value in its rejected row", () => {
  const plan = planRows({ fullName: "a".repeat(30_000) })

  expect(plan.errors[0]?.fullName).toBe(`${"a".repeat(120)}…`)
})

it.each([
  ["MANUTENCAO", "Manutenção"],
  ["  plantio   1 ", "Plantio 1"],
  ["Plantio1", "Plantio 1"],
  ["turma 1 2", "Turma 1 2"],
  ["turma 12", "Turma 12"],
])("matches the team %j to %s", (teamName, expectedTeamName) => {
  expect(planRows({ teamName }).acceptedRows[0]?.teamName).toBe(
    expectedTeamName
  )
})

it.each([
  ["900", "900"],
  ["900", "00900"],
  ["c5", "C5"],
  ["1.234", "1234"],
  ["00412", "00412"],
])("rejects both rows when the file has %s and %s", (first, second) => {
  const plan = planRows({ registration: first }, {}, { registration: second })

  expect(plan.errors.map((error) => error.message)).toEqual([
    `A matrícula ${first} se repete nas linhas 2 e 4.`,
    `A matrícula ${second} se repete nas linhas 2 e 4.`,
  ])
})

it("lists each missing team once, whatever its spellings", () => {
  const { errors } = planRows(
    { teamName: "Irrigação 2" },
    { teamName: "IRRIGACAO2" },
    { teamName: "Viveiro" }
  )

  expect(listMissingTeams(errors)).toEqual([
    { name: "Irrigação 2", rowCount: 2 },
  ])
})

it("does not list a missing team whose name is too long to create", () => {
  const { errors } = planRows({ teamName: "A".repeat(121) })

  expect(listMissingTeams(errors)).toEqual([])
})

it("lists only the first rows of a registration that repeats 5,000 times", () => {
  const plan = planRows(...Array(5000).fill({ registration: "1" }))

  expect(plan.errors[0]?.message).toBe(
    "A matrícula 1 se repete nas linhas 2, 3, 4, 5 e em mais 4.996."
  )
})

it.each(["412", "000412", "b7"])(
  "rejects %s, another spelling of an existing registration",
  (registration) => {
    expect(planRows({ registration }).errors).toMatchObject([
      { code: "similar_registration" },
    ])
  }
)

it("updates 00412 and rejects 412 when the file has both", () => {
  const plan = planRows({ registration: "00412" }, { registration: "412" })

  expect(plan).toMatchObject({
    updatedCount: 1,
    errors: [{ rowNumber: 3, code: "similar_registration" }],
  })
})

it.each([
  [{}, "created"],
  [{ registration: "00412" }, "changed"],
  [
    { registration: "00412", fullName: "Adriana Lima", teamName: "Manutenção" },
    "changed",
  ],
  [
    { registration: "00412", fullName: "Adriana  Lima", teamName: "PLANTIO 1" },
    "unchanged",
  ],
])("classifies the row with %o as %s", (overrides, expectedOutcome) => {
  expect(planRows(overrides).acceptedRows.map(getRowOutcome)).toEqual([
    expectedOutcome,
  ])
})
