import { authErrors } from "../auth/errors"
import { employeeErrors } from "../employees/errors"
import { frontErrors } from "../fronts/errors"
import { mediaErrors } from "../media/errors"
import { membershipErrors } from "../memberships/errors"
import { orderErrors } from "../orders/errors"
import { ratingErrors } from "../ratings/errors"
import { reportErrors } from "../reports/errors"
import { settingsErrors } from "../settings/errors"
import { supplierErrors } from "../suppliers/errors"
import { teamErrors } from "../teams/errors"
import { commonErrors } from "./commonErrors"
import type { ErrorDefinition } from "./defineError"

const definitions = {
  ...commonErrors,
  ...authErrors,
  ...employeeErrors,
  ...frontErrors,
  ...mediaErrors,
  ...membershipErrors,
  ...orderErrors,
  ...ratingErrors,
  ...reportErrors,
  ...settingsErrors,
  ...supplierErrors,
  ...teamErrors,
}

export type ErrorCode = keyof typeof definitions

export type ErrorDetails<Code extends ErrorCode> = Parameters<
  (typeof definitions)[Code]["formatMessage"]
>[0]

/** The body of every error response. `code` narrows the type of `details`. */
export type ErrorBody = {
  [Code in ErrorCode]: {
    code: Code
    message: string
    details: ErrorDetails<Code>
  }
}[ErrorCode]

export const errorCatalog: {
  [Code in ErrorCode]: ErrorDefinition<ErrorDetails<Code>>
} = definitions
