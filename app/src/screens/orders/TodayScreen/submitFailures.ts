import { t } from "i18next"
import { getErrorMessage, hasErrorCode } from "services/http/errors"
import type { SubmitFailure } from "store/drafts/submitDraft"

export function getFailureMessage(failure: SubmitFailure): string {
  return failure.kind === "refused"
    ? getErrorMessage(failure.error)
    : t(`today.failures.${failure.kind}`)
}

/** The people whom the server refused; without them the draft can be sent. */
export function listRefusedEmployeeIds(failure: SubmitFailure): string[] {
  const error = failure.kind === "refused" ? failure.error : null
  if (
    hasErrorCode(error, "duplicate_people") ||
    hasErrorCode(error, "inactive_employees")
  ) {
    return error.details.people.map((person) => person.employeeId)
  }
  return hasErrorCode(error, "unknown_employees")
    ? error.details.employeeIds
    : []
}
