import { expect, it } from "vitest"

import { evaluateSetup, type SetupRecords } from "../evaluateSetup"

const supplier = {
  id: "cantina",
  active: true,
  frontIds: [],
  restaurantUsers: [{ frontIds: [] }],
}
const completeRecords: SetupRecords = {
  hasPrices: true,
  candidates: [{ frontId: "farm", teamId: "planting", hasEmployees: true }],
  suppliers: [supplier],
  supervisors: [{ frontIds: [] }],
}

it("has no missing step once a team can order", () => {
  expect(evaluateSetup(completeRecords).missingSteps).toEqual([])
})

it.each([
  ["is inactive", { active: false }],
  ["serves another front", { frontIds: ["office"] }],
])("does not count a supplier that %s", (_title, overrides) => {
  const suppliers = [{ ...supplier, ...overrides }]

  const setup = evaluateSetup({ ...completeRecords, suppliers })

  expect(setup.missingSteps).toEqual(["supplier", "restaurantUser"])
})

it("names the supplier that lacks a restaurant user", () => {
  const suppliers = [{ ...supplier, restaurantUsers: [] }]

  const setup = evaluateSetup({ ...completeRecords, suppliers })

  expect(setup).toMatchObject({
    missingSteps: ["restaurantUser"],
    supplierId: "cantina",
  })
})

it("does not count a supervisor of another front", () => {
  const supervisors = [{ frontIds: ["office"] }]

  const setup = evaluateSetup({ ...completeRecords, supervisors })

  expect(setup.missingSteps).toEqual(["supervisor"])
})

it("follows the team with the fewest missing steps", () => {
  const candidates = [
    { frontId: "office", teamId: null, hasEmployees: false },
    { frontId: "farm", teamId: "planting", hasEmployees: false },
  ]

  const setup = evaluateSetup({ ...completeRecords, candidates })

  expect(setup).toMatchObject({
    missingSteps: ["employees"],
    frontId: "farm",
    teamId: "planting",
  })
})
