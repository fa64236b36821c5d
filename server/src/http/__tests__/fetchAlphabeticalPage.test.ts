import { expect, it } from "vitest"

import { createTestCompany } from "../../testing/fixtures"

it.each(["/fronts", "/teams", "/suppliers"])(
  "pages through %s with numbers in numeric order",
  async (path) => {
    const { admin, front, id: companyId } = await createTestCompany()
    for (const name of ["Área 100", "Área 10", "area 2", "Área 03"]) {
      await admin.post(path, {
        companyId,
        name,
        kind: "external",
        frontId: front.id,
        frontIds: [],
      })
    }

    const firstPage = (await admin.get(`${path}?limit=2`)).json()
    const secondPage = (
      await admin.get(`${path}?limit=2&cursor=${firstPage.nextCursor}`)
    ).json()

    expect(
      [...firstPage.items, ...secondPage.items].map(({ name }) => name)
    ).toEqual(["area 2", "Área 03", "Área 10", "Área 100"])
  }
)
