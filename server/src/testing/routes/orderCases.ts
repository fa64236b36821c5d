import { ROLES } from "@matula/domain/access/roles"

import { buildSubmission } from "../fixtures"
import { createImage } from "../images"
import { buildCriteria, uploadTestPhoto } from "../ratingFixtures"
import { createFrontOrder, createRatedOrder } from "./frontRecords"
import {
  ROLES_EXCEPT_RESTAURANT,
  type RouteCase,
  SAMPLE_PERIOD,
} from "./RouteCase"

const orderRead = {
  access: "record",
  roles: ROLES,
  successStatus: 200,
} as const

const STATUS_CHANGES = [
  ["restaurant", "pending", "preparing"],
  ["restaurant", "preparing", "ready"],
  ["supervisor", "ready", "picked_up"],
  ["supervisor", "pending", "cancelled"],
] as const

const statusCases = STATUS_CHANGES.map(
  ([role, expectedStatus, toStatus]): RouteCase => ({
    route: "POST /orders/:id/status",
    variant: toStatus,
    access: "record",
    roles: [role],
    successStatus: 200,
    buildRequest: async (records) => ({
      id: await createFrontOrder(records, expectedStatus),
      body: { expectedStatus, toStatus, reason: "Chuva" },
    }),
  })
)

export const orderCases: RouteCase[] = [
  {
    route: "GET /teams/:id/roster",
    access: "record",
    roles: ["supervisor"],
    successStatus: 200,
    buildRequest: ({ teamId }) => ({ id: teamId }),
  },
  {
    route: "POST /orders",
    access: "record",
    roles: ["supervisor"],
    successStatus: 201,
    buildRequest: ({ company, teamId, employeeIds }) => ({
      body: buildSubmission(company, {
        teamId,
        employeeIds,
        supplierId: company.supplier.id,
        requestedTime: "07:00",
        note: "Sem pimenta",
      }),
    }),
  },
  {
    route: "GET /orders/:id",
    ...orderRead,
    buildRequest: async (records) => ({ id: await createFrontOrder(records) }),
  },
  {
    route: "GET /orders/:id/packing-list",
    ...orderRead,
    buildRequest: async (records) => ({ id: await createFrontOrder(records) }),
  },
  ...statusCases,
  {
    route: "GET /employees/:id/meal-history",
    access: "record",
    roles: ROLES_EXCEPT_RESTAURANT,
    successStatus: 200,
    async buildRequest(records) {
      await createFrontOrder(records)
      return { id: records.employeeIds[0], query: SAMPLE_PERIOD }
    },
  },
  {
    route: "GET /orders/:id/rating",
    ...orderRead,
    buildRequest: async (records) => ({ id: await createRatedOrder(records) }),
  },
  {
    route: "POST /orders/:id/rating",
    access: "ownRecord",
    roles: ["supervisor"],
    successStatus: 201,
    buildRequest: async (records) => ({
      id: await createFrontOrder(records, "picked_up"),
      body: {
        criteria: buildCriteria().map((item) => ({ ...item, comment: "Bom" })),
        note: "Chegou quente",
        mediaIds: [(await uploadTestPhoto(records.company.supervisor)).mediaId],
      },
    }),
  },
  {
    route: "POST /media",
    access: "session",
    roles: ["supervisor"],
    successStatus: 201,
    async buildRequest() {
      const content = await createImage().jpeg().toBuffer()
      const body = new FormData()
      body.append("file", new Blob([new Uint8Array(content)]), "foto.jpg")
      return { body }
    },
  },
  {
    route: "GET /media/:id",
    access: "public",
    roles: ROLES,
    successStatus: 200,
    async buildRequest({ company }) {
      const { mediaId, url } = await uploadTestPhoto(company.supervisor)
      const parameters = new URLSearchParams(url.split("?")[1])
      return { id: mediaId, query: Object.fromEntries(parameters) }
    },
  },
  {
    route: "DELETE /media/:id",
    access: "ownRecord",
    roles: ["supervisor"],
    successStatus: 204,
    buildRequest: async ({ company }) => ({
      id: (await uploadTestPhoto(company.supervisor)).mediaId,
    }),
  },
]
