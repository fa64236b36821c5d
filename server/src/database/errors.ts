import pg from "pg"

const UNIQUE_VIOLATION = "23505"

// SQLSTATE: connection exception, insufficient resources, server shutdown,
// database not accepting connections.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57P|55000)/
const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/
// The driver reports these without a code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  )
}

export function isConnectionError(error: Error & { code?: string }): boolean {
  const code = error.code ?? ""
  return (
    UNAVAILABLE_STATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  )
}
