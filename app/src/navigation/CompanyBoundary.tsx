import { Fragment, type ReactElement, type ReactNode } from "react"
import { useAppSelector } from "store/hooks"
import { selectCompanyOption } from "store/session/slice"

/**
 * Renders a screen only while a company is selected, and remounts it when the
 * selection changes, so that no filter or form outlives its company.
 */
export function CompanyBoundary({
  children,
}: {
  children: ReactNode
}): ReactElement | null {
  const company = useAppSelector(selectCompanyOption)
  return company ? <Fragment key={company.id}>{children}</Fragment> : null
}
