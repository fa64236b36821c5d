import fastifySwagger from "@fastify/swagger"
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod"
import * as z from "zod"

import type { ApiServer } from "../context"

/** The pt-BR message for a schema that declares none of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.[0]
  return fieldName === undefined
    ? "Os dados enviados são inválidos."
    : `O campo “${String(fieldName)}” está ausente ou é inválido.`
}

/** Validates routes with their zod schemas and publishes those as OpenAPI. */
export async function registerValidation(api: ApiServer): Promise<void> {
  z.config({ customError: describeIssue })
  api.setValidatorCompiler(validatorCompiler)
  api.setSerializerCompiler(serializerCompiler)

  await api.register(fastifySwagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Matula API", version: "1.0.0" },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  })
  api.get("/openapi.json", { config: { isPublic: true } }, () => api.swagger())
}
