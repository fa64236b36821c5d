export type ErrorDefinition<Details> = {
  statusCode: number
  /** Returns the pt-BR message that the user reads. */
  formatMessage: (details: Details) => string
}

export function defineError<Details = Record<string, never>>(
  statusCode: number,
  formatMessage: (details: Details) => string
): ErrorDefinition<Details> {
  return { statusCode, formatMessage }
}
