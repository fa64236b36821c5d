import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"

import { isConnectionError } from "../database/errors"
import { ApiError } from "./ApiError"

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.validationContext === "params") {
    return new ApiError("not_found", { resource: "route" })
  }
  if (error.validation) {
    const issues = error.validation.map((issue) => ({
      path: issue.instancePath.slice(1).replaceAll("/", "."),
      message: String(issue.message),
    }))
    return new ApiError("invalid_input", { issues })
  }
  if (error.statusCode === 413) {
    const limitBytes = request.routeOptions.bodyLimit
    return new ApiError("body_too_large", { limitBytes })
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("malformed_request", { reason: error.code })
  }
  if (isConnectionError(error)) {
    return new ApiError("database_unavailable", {}, { cause: error })
  }
  return new ApiError("internal_error", {}, { cause: error })
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const apiError =
    error instanceof ApiError ? error : toApiError(error, request)
  if (apiError.statusCode >= 500) {
    request.log.error({ err: apiError.cause }, apiError.message)
  }
  reply.status(apiError.statusCode).type("application/json").send({
    code: apiError.code,
    message: apiError.userMessage,
    details: apiError.details,
  })
}
