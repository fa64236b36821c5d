import {
  errorCatalog,
  type ErrorCode,
  type ErrorDetails,
} from "@matula/domain/errors/errorCatalog"

/** A refusal. Its status code and pt-BR message come from the error catalog. */
export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly statusCode: number
  readonly userMessage: string

  constructor(
    readonly code: Code,
    readonly details: ErrorDetails<Code>,
    options?: ErrorOptions
  ) {
    super(`${code} ${JSON.stringify(details)}`, options)
    this.statusCode = errorCatalog[code].statusCode
    this.userMessage = errorCatalog[code].formatMessage(details)
  }
}
