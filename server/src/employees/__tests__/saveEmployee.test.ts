import { beforeEach, describe, expect, it } from "vitest"

import { createTestCompany, type TestCompany } from "../../testing/fixtures"
import { readAuditLog } from "../../testing/readAuditLog"
import { createTeam } from "./support"

let company: TestCompany

beforeEach(async () => {
  company = await createTestCompany()
})

function postEmployee(overrides?: object) {
  return company.admin.post("/employees", {
    companyId: company.id,
    teamId: company.team.id,
    fullName: "Ângela Matos",
    registration: "00900",
    ...overrides,
  })
}

/** Updates Adriana Conceição Lima, 00412. */
function patchEmployee(update: object) {
  return company.admin.patch(`/employees/${company.employeeIds[0]}`, update)
}

describe("POST /employees", () => {
  it("returns 201 with the normalized employee", async () => {
    const response = await postEmployee({
      fullName: " Ângela   Matos\n",
      registration: " 00900 ",
    })

    expect(response.statusCode).toBe(201)
    expect(response.json()).toEqual({
      id: expect.any(String),
      companyId: company.id,
      teamId: company.team.id,
      teamName: "Plantio 1",
      fullName: "Ângela Matos",
      registration: "00900",
      active: true,
    })
  })

  it("writes an audit entry", async () => {
    await postEmployee()

    expect(await readAuditLog(company.id)).toMatchObject([
      {
        kind: "employee",
        action: "created",
        userName: "Paula Azevedo",
        subjectName: "Ângela Matos",
      },
    ])
  })

  it.each(["00412", "412", "0000412"])(
    "returns 409 naming the owner of registration %s",
    async (registration) => {
      const response = await postEmployee({ registration })

      expect(response.statusCode).toBe(409)
      expect(response.json().message).toBe(
        "A matrícula 00412 já é de Adriana Conceição Lima."
      )
    }
  )

  it("accepts a registration that is part of another", async () => {
    expect((await postEmployee({ registration: "41" })).statusCode).toBe(201)
  })

  it("accepts one of two concurrent employees with one registration", async () => {
    const responses = await Promise.all([postEmployee(), postEmployee()])

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      201, 409,
    ])
  })

  it.each([
    [{ fullName: " " }, "Informe o nome."],
    [{ registration: "" }, "Informe a matrícula."],
    [
      { registration: "1".repeat(31) },
      "A matrícula pode ter até 30 caracteres.",
    ],
    [{ teamId: null }, "Escolha a equipe."],
  ])("returns 422 for %o", async (overrides, expectedMessage) => {
    const response = await postEmployee(overrides)

    expect(response.statusCode).toBe(422)
    expect(response.json().message).toBe(expectedMessage)
  })

  it("returns 422 for an inactive team", async () => {
    const team = await createTeam(company, "Viveiro", false)

    const response = await postEmployee({ teamId: team.id })

    expect(response.statusCode).toBe(422)
    expect(response.json().code).toBe("inactive_team")
  })

  it("returns 404 for a team of another company", async () => {
    const otherCompany = await createTestCompany()

    const response = await postEmployee({ teamId: otherCompany.team.id })

    expect(response.statusCode).toBe(404)
  })

  it("refuses either the employee or a concurrent deactivation of the team", async () => {
    const team = await createTeam(company, "Viveiro")

    const responses = await Promise.all([
      postEmployee({ teamId: team.id }),
      company.admin.patch(`/teams/${team.id}`, { active: false }),
    ])

    expect(responses.map(({ statusCode }) => statusCode)).toBeOneOf([
      [201, 422],
      [422, 200],
    ])
  })
})

describe("PATCH /employees/:id", () => {
  it("changes only the given fields", async () => {
    await patchEmployee({ fullName: "Adriana Lima" })

    const response = await company.admin.get(
      `/employees/${company.employeeIds[0]}`
    )
    expect(response.json()).toMatchObject({
      fullName: "Adriana Lima",
      registration: "00412",
      teamName: "Plantio 1",
      active: true,
    })
  })

  it("records the changed fields in the audit log", async () => {
    const team = await createTeam(company, "Viveiro")

    await patchEmployee({ teamId: team.id, active: false })

    expect(await readAuditLog(company.id)).toMatchObject([
      {
        action: "updated",
        changes: [
          { label: "Equipe", oldValue: "Plantio 1", newValue: "Viveiro" },
          { label: "Situação", oldValue: "Ativo", newValue: "Desativado" },
        ],
      },
    ])
  })

  it("accepts an empty update without an audit entry", async () => {
    expect((await patchEmployee({})).statusCode).toBe(200)
    expect(await readAuditLog(company.id)).toEqual([])
  })

  it("accepts another spelling of the employee's own registration", async () => {
    const response = await patchEmployee({ registration: "412" })

    expect(response.json().registration).toBe("412")
  })

  it("returns 409 for another employee's registration", async () => {
    expect((await patchEmployee({ registration: "00387" })).statusCode).toBe(
      409
    )
  })

  it("reactivates an employee", async () => {
    await patchEmployee({ active: false })

    expect((await patchEmployee({ active: true })).json().active).toBe(true)
  })

  it("refuses to reactivate an employee in an inactive team", async () => {
    const team = await createTeam(company, "Viveiro", false)
    await patchEmployee({ teamId: team.id, active: false })

    const response = await patchEmployee({ active: true })

    expect(response.statusCode).toBe(422)
    expect(response.json().message).toBe(
      "A equipe Viveiro está desativada. Escolha outra equipe ou reative-a."
    )
  })
})
