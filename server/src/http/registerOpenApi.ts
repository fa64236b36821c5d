import fastifySwagger, { type SwaggerTransform } from "@fastify/swagger"
import { jsonSchemaTransform } from "fastify-type-provider-zod"
import * as z from "zod"

import packageManifest from "../../package.json"
import type { ApiServer } from "../context"

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  })
  .describe("An error. `message` is Portuguese, ready to show.")

/** Adds what a route's schema leaves out: its errors, and whether it is public. */
const describeRoute: SwaggerTransform = ({ schema = {}, ...options }) =>
  jsonSchemaTransform({
    ...options,
    schema: {
      ...schema,
      security: options.route.config?.isPublic ? [] : [{ session: [] }],
      response: { ...(schema.response as object), default: errorSchema },
    },
  })

/** Publishes the zod schemas of the routes that are registered after it. */
export async function registerOpenApi(api: ApiServer): Promise<void> {
  await api.register(fastifySwagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Matula API", version: packageManifest.version },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
    },
    transform: describeRoute,
  })
  api.get(
    "/openapi.json",
    { config: { isPublic: true }, schema: { hide: true } },
    () => api.swagger()
  )
}
