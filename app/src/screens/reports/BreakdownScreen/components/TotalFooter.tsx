import type { Report } from "@matula/domain/reports/schemas"
import { Footer } from "components/layout/Footer"
import type { ReactElement } from "react"

import { TotalRow } from "../../components/TotalRow"

export function TotalFooter({
  report,
}: {
  report: Report
}): ReactElement | null {
  if (report.orderCount === 0) {
    return null
  }
  return (
    <Footer>
      <TotalRow report={report} />
    </Footer>
  )
}
