import {
  buildImport,
  createFrontSupplier,
  createFrontUser,
  createImportJob,
  type FrontRecords,
  generateName,
} from "./frontRecords"
import type { RouteCase } from "./RouteCase"

const adminCreate = {
  access: "company",
  roles: ["admin"],
  successStatus: 201,
} as const
const adminAction = { ...adminCreate, successStatus: 200 } as const
const adminRecord = { ...adminAction, access: "record" } as const

function buildTeamFields({ company, frontId }: FrontRecords) {
  const supervisorUserId = company.supervisor.userId
  return { name: generateName(), frontId, supervisorUserId }
}

function buildEmployeeFields({ teamId }: FrontRecords) {
  return { teamId, fullName: "Benedito Alves", registration: generateName() }
}

function buildSupplierFields({ frontId }: FrontRecords) {
  return {
    name: generateName(),
    frontIds: [frontId],
    phone: "(63) 99999-0102",
    pricesCents: { coffee: 900, lunch: 2300, dinner: 2100 },
  }
}

function buildMembershipFields({ company, frontId }: FrontRecords) {
  return {
    name: "Benedito Alves",
    role: "restaurant",
    frontIds: [frontId],
    supplierId: company.supplier.id,
  }
}

export const organizationCases: RouteCase[] = [
  {
    route: "POST /fronts",
    ...adminCreate,
    buildRequest: ({ companyId }) => ({
      body: { companyId, name: generateName(), kind: "internal" },
    }),
  },
  {
    route: "PATCH /fronts/:id",
    ...adminRecord,
    buildRequest: ({ frontId }) => ({
      id: frontId,
      body: { name: generateName(), kind: "internal", active: true },
    }),
  },
  {
    route: "POST /teams",
    ...adminCreate,
    buildRequest: (records) => ({
      body: { companyId: records.companyId, ...buildTeamFields(records) },
    }),
  },
  {
    route: "POST /teams/batch",
    ...adminAction,
    buildRequest: ({ companyId, frontId }) => ({
      body: { companyId, frontId, names: [generateName(), generateName()] },
    }),
  },
  {
    route: "PATCH /teams/:id",
    ...adminRecord,
    buildRequest: (records) => ({
      id: records.teamId,
      body: { ...buildTeamFields(records), active: true },
    }),
  },
  {
    route: "GET /employees/:id",
    access: "record",
    roles: ["supervisor", "admin"],
    successStatus: 200,
    buildRequest: ({ employeeIds }) => ({ id: employeeIds[0] }),
  },
  {
    route: "POST /employees",
    ...adminCreate,
    buildRequest: (records) => ({
      body: { companyId: records.companyId, ...buildEmployeeFields(records) },
    }),
  },
  {
    route: "PATCH /employees/:id",
    ...adminRecord,
    buildRequest: (records) => ({
      id: records.employeeIds[0],
      body: { ...buildEmployeeFields(records), active: false },
    }),
  },
  {
    route: "POST /employees/move",
    ...adminAction,
    buildRequest: ({ company, companyId, employeeIds }) => ({
      body: { companyId, teamId: company.team.id, employeeIds },
    }),
  },
  {
    route: "POST /employees/import",
    ...adminAction,
    buildRequest: (records) => ({
      body: { ...buildImport(records), dryRun: false },
    }),
  },
  {
    route: "POST /employees/import",
    variant: "dry run",
    ...adminAction,
    buildRequest: (records) => ({
      body: { ...buildImport(records), dryRun: true },
    }),
  },
  {
    route: "GET /import-jobs/:id",
    ...adminRecord,
    buildRequest: async (records) => ({ id: await createImportJob(records) }),
  },
  {
    route: "POST /suppliers",
    ...adminCreate,
    buildRequest: (records) => ({
      body: { companyId: records.companyId, ...buildSupplierFields(records) },
    }),
  },
  {
    route: "PATCH /suppliers/:id",
    ...adminAction,
    buildRequest: async (records) => ({
      id: await createFrontSupplier(records),
      query: { companyId: records.companyId },
      body: { ...buildSupplierFields(records), active: false },
    }),
  },
  {
    route: "POST /memberships",
    ...adminCreate,
    buildRequest: (records) => ({
      body: {
        companyId: records.companyId,
        email: `${generateName()}@matula.example`,
        ...buildMembershipFields(records),
      },
    }),
  },
  {
    route: "PATCH /memberships/:id",
    ...adminRecord,
    async buildRequest(records) {
      const { membershipId: id, email } = await createFrontUser(records)
      const fields = buildMembershipFields(records)
      return { id, body: { ...fields, email, active: true } }
    },
  },
  {
    route: "DELETE /memberships/:id",
    ...adminRecord,
    successStatus: 204,
    buildRequest: async (records) => ({
      id: (await createFrontUser(records)).membershipId,
    }),
  },
  {
    route: "GET /settings",
    access: "company",
    roles: ["supervisor", "admin"],
    successStatus: 200,
    buildRequest: ({ companyId }) => ({ query: { companyId } }),
  },
  {
    route: "PUT /settings",
    ...adminAction,
    async buildRequest({ company: { admin }, companyId }) {
      const response = await admin.get(`/settings?companyId=${companyId}`)
      const pricesCents = { coffee: 900, lunch: 2300, dinner: 2100 }
      return {
        query: { companyId },
        body: { ...response.json<object>(), pricesCents },
      }
    },
  },
  {
    route: "GET /setup",
    ...adminAction,
    buildRequest: ({ companyId }) => ({ query: { companyId } }),
  },
]
