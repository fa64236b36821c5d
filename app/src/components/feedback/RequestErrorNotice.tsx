import type { ReactElement } from "react"
import { getErrorMessage } from "services/http/errors"

import { Notice } from "./Notice"

/** The message of a failed request. Renders nothing without an `error`. */
export function RequestErrorNotice({
  error,
}: {
  error: unknown
}): ReactElement | null {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null
}
