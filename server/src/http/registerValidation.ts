import {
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

/** Validates requests and responses with their routes' zod schemas. */
export function registerValidation(api: ApiServer): void {
  z.config({ customError: describeIssue })
  api.setValidatorCompiler(validatorCompiler)
  api.setSerializerCompiler(serializerCompiler)
}
