import { coversFront } from "../access/scope"
import {
  selectAvailableSuppliers,
  type SupplierCoverage,
} from "../suppliers/selectAvailableSuppliers"
import { type Setup, SETUP_STEPS, type SetupStep } from "./schemas"

/** A front with one of its teams, or with none. */
type Candidate = {
  frontId: string | null
  teamId: string | null
  hasEmployees: boolean
}

/** A company's active records. */
export type SetupRecords = {
  hasPrices: boolean
  candidates: Candidate[]
  suppliers: (SupplierCoverage & { id: string })[]
  supervisors: { frontIds: string[] }[]
}

const NO_CANDIDATE: Candidate = {
  frontId: null,
  teamId: null,
  hasEmployees: false,
}

function evaluateCandidate(
  { hasPrices, suppliers, supervisors }: SetupRecords,
  { frontId, teamId, hasEmployees }: Candidate
): Setup {
  // Before the first front exists, only access to all fronts counts.
  const coveredFrontId = frontId ?? ""
  const supplier = suppliers.find(
    ({ active, frontIds }) => active && coversFront(frontIds, coveredFrontId)
  )
  const isStepDone: Record<SetupStep, boolean> = {
    prices: hasPrices,
    front: frontId !== null,
    team: teamId !== null,
    employees: hasEmployees,
    supplier: supplier !== undefined,
    restaurantUser:
      selectAvailableSuppliers(suppliers, coveredFrontId).length > 0,
    supervisor: supervisors.some(({ frontIds }) =>
      coversFront(frontIds, coveredFrontId)
    ),
  }
  return {
    missingSteps: SETUP_STEPS.filter((step) => !isStepDone[step]),
    frontId,
    teamId,
    supplierId: supplier?.id ?? null,
  }
}

/**
 * Returns what is missing for the team that is closest to ordering. A supplier
 * or a supervisor counts only when it covers that team's front.
 */
export function evaluateSetup(records: SetupRecords): Setup {
  let closestSetup = evaluateCandidate(records, NO_CANDIDATE)
  for (const candidate of records.candidates) {
    const setup = evaluateCandidate(records, candidate)
    if (setup.missingSteps.length < closestSetup.missingSteps.length) {
      closestSetup = setup
    }
  }
  return closestSetup
}
