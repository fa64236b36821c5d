import pg from "pg"

type SerializedError = {
  type: string
  message: string
  stack: string
  code?: unknown
  cause?: SerializedError
  errors?: SerializedError[]
}

// SQLSTATE class 22: PostgreSQL quotes the refused value in the message.
const DATA_EXCEPTION_CLASS = "22"
// Fastify quotes the request's URL in some of its messages.
const QUERY_STRING_PATTERN = /\?[^\s"]+/g

function getLoggableMessage(error: Error): string {
  const isDataException =
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  return isDataException
    ? "Data exception"
    : error.message.replace(QUERY_STRING_PATTERN, "")
}

/**
 * Lists what a log may hold of an error. Its other properties can contain
 * personal data: PostgreSQL's `detail` has the whole refused row.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: "Thrown value", stack: "" }
  }
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    stack: error.stack?.match(/^ +at .+$/gm)?.join("\n") ?? "",
    code: "code" in error ? error.code : undefined,
    cause: error.cause ? serializeError(error.cause) : undefined,
    errors:
      error instanceof AggregateError
        ? error.errors.map(serializeError)
        : undefined,
  }
}
