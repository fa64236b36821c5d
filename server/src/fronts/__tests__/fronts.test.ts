import { describe, expect, it } from "vitest"

import { createTestCompany, createTestUser } from "../../testing/fixtures"
import { insertFront, insertTeam } from "../../testing/insertRecords"
import { readAuditLog } from "../../testing/readAuditLog"
import { db } from "../../testing/testServer"

describe("POST /fronts", () => {
  it("creates an active front with a normalized name", async () => {
    const { id: companyId, admin } = await createTestCompany()

    const response = await admin.post("/fronts", {
      companyId,
      name: "  Oficina   Central ",
      kind: "internal",
    })

    expect(response.statusCode).toBe(201)
    expect(response.json()).toEqual({
      id: expect.any(String),
      companyId,
      name: "Oficina Central",
      kind: "internal",
      active: true,
    })
  })

  it("records the new front in the audit log", async () => {
    const { id: companyId, admin } = await createTestCompany()

    await admin.post("/fronts", { companyId, name: "Sede", kind: "internal" })

    expect(await readAuditLog(companyId)).toMatchObject([
      {
        userName: "Paula Azevedo",
        kind: "front",
        action: "created",
        changes: [
          { label: "Nome", oldValue: null, newValue: "Sede" },
          { label: "Tipo", oldValue: null, newValue: "Interna" },
          { label: "Situação", oldValue: null, newValue: "Ativa" },
        ],
      },
    ])
  })

  it("returns 409 for a name that differs only in case and accents", async () => {
    const { id: companyId, admin } = await createTestCompany()

    const response = await admin.post("/fronts", {
      companyId,
      name: "FAZENDA BÔA vista",
      kind: "external",
    })

    expect(response.statusCode).toBe(409)
    expect(response.json().message).toBe(
      "Já existe uma frente chamada Fazenda Boa Vista."
    )
  })

  it("says when the duplicate name belongs to a deactivated front", async () => {
    const { id: companyId, admin } = await createTestCompany()
    const front = await insertFront(db, { companyId, name: "Sede" })
    await admin.patch(`/fronts/${front.id}`, { active: false })

    const response = await admin.post("/fronts", {
      companyId,
      name: "Sede",
      kind: "internal",
    })

    expect(response.json().message).toBe(
      "Já existe uma frente desativada chamada Sede. Reative-a ou use outro nome."
    )
  })

  it("creates one front from concurrent requests with the same name", async () => {
    const { id: companyId, admin } = await createTestCompany()
    const body = { companyId, name: "Sede", kind: "internal" }

    const responses = await Promise.all([
      admin.post("/fronts", body),
      admin.post("/fronts", body),
    ])

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      201, 409,
    ])
  })

  it.each([
    [{ name: " " }, "Informe o nome."],
    [{ name: "a".repeat(121) }, "O nome pode ter até 120 caracteres."],
    [{ kind: "remote" }, "Informe se a frente é externa ou interna."],
  ])("returns 422 for %j", async (overrides, expectedMessage) => {
    const { id: companyId, admin } = await createTestCompany()

    const response = await admin.post("/fronts", {
      companyId,
      name: "Sede",
      kind: "internal",
      ...overrides,
    })

    expect(response.statusCode).toBe(422)
    expect(response.json().message).toBe(expectedMessage)
  })
})

describe("PATCH /fronts/:id", () => {
  it("changes only the fields that are sent", async () => {
    const { admin, front } = await createTestCompany()

    await admin.patch(`/fronts/${front.id}`, { name: "FAZENDA BOA VISTA" })

    expect((await admin.get("/fronts")).json().items).toMatchObject([
      { name: "FAZENDA BOA VISTA", kind: "external", active: true },
    ])
  })

  it("records only the changed fields in the audit log", async () => {
    const { id: companyId, admin, front } = await createTestCompany()

    await admin.patch(`/fronts/${front.id}`, {
      name: front.name,
      kind: "internal",
    })

    expect(await readAuditLog(companyId)).toMatchObject([
      {
        action: "updated",
        changes: [{ label: "Tipo", oldValue: "Externa", newValue: "Interna" }],
      },
    ])
  })

  it("accepts an empty update", async () => {
    const { admin, front } = await createTestCompany()

    const response = await admin.patch(`/fronts/${front.id}`, {})

    expect(response.json()).toMatchObject({ name: "Fazenda Boa Vista" })
  })

  it("returns 409 for the name of another front", async () => {
    const { id: companyId, admin, front } = await createTestCompany()
    await insertFront(db, { companyId, name: "Sede" })

    const response = await admin.patch(`/fronts/${front.id}`, { name: "sede" })

    expect(response.statusCode).toBe(409)
  })

  it("refuses to deactivate a front with an active team", async () => {
    const { admin, front } = await createTestCompany()

    const response = await admin.patch(`/fronts/${front.id}`, { active: false })

    expect(response.statusCode).toBe(422)
    expect(response.json().message).toBe(
      "A frente Fazenda Boa Vista tem 1 equipe ativa. Mova-a para outra frente ou desative-a primeiro."
    )
  })

  it("deactivates a front whose teams are inactive", async () => {
    const { id: companyId, admin } = await createTestCompany()
    const { id: frontId } = await insertFront(db, { companyId, name: "Sede" })
    await insertTeam(db, {
      companyId,
      frontId,
      name: "Portaria",
      active: false,
    })

    await admin.patch(`/fronts/${frontId}`, { active: false })

    expect(
      (await admin.get("/fronts?active=false")).json().items
    ).toMatchObject([{ name: "Sede" }])
  })

  it("reactivates a front", async () => {
    const { id: companyId, admin } = await createTestCompany()
    const { id: frontId } = await insertFront(db, { companyId, name: "Sede" })
    await admin.patch(`/fronts/${frontId}`, { active: false })

    await admin.patch(`/fronts/${frontId}`, { active: true })

    expect((await admin.get("/fronts?active=true")).json().items).toMatchObject(
      [{ name: "Fazenda Boa Vista" }, { name: "Sede" }]
    )
  })

  it("returns 404 for another company's front", async () => {
    const { admin } = await createTestCompany()
    const { front } = await createTestCompany()

    const response = await admin.patch(`/fronts/${front.id}`, { name: "Sede" })

    expect(response.statusCode).toBe(404)
  })

  it("returns 403 in a company where the administrator is a spectator", async () => {
    const { admin } = await createTestCompany()
    const { id: companyId, front } = await createTestCompany()
    await createTestUser({ companyId, role: "spectator", email: admin.email })

    const response = await admin.patch(`/fronts/${front.id}`, { name: "Sede" })

    expect(response.statusCode).toBe(403)
  })
})
