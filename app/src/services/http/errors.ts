import type { ErrorBody } from "@matula/domain/errors/errorCatalog"
import { AxiosError, isAxiosError } from "axios"
import { t } from "i18next"

/** The server's error body, or `no_response` when none arrived. */
export type RequestError =
  ErrorBody | { code: "no_response"; message: string; details: null }

export function isRequestError(value: unknown): value is RequestError {
  return (
    typeof value === "object" &&
    value !== null &&
    "code" in value &&
    "message" in value &&
    "details" in value
  )
}

export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    throw error
  }
  const body: unknown = error.response?.data
  if (isRequestError(body)) {
    return body
  }
  const isTimeout = error.code === AxiosError.ETIMEDOUT
  const message = isTimeout
    ? t("common.errors.timeout")
    : t("common.errors.unreachable")
  return { code: "no_response", message, details: null }
}

export function hasErrorCode<Code extends RequestError["code"]>(
  error: unknown,
  code: Code
): error is Extract<RequestError, { code: Code }> {
  return isRequestError(error) && error.code === code
}

/** Returns the pt-BR message to show for any failure. */
export function getErrorMessage(error: unknown): string {
  return isRequestError(error) ? error.message : t("common.errors.unexpected")
}
