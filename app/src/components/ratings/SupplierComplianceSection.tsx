import type { Period } from "@matula/domain/time/calendar"
import type { ReactElement } from "react"

type SupplierComplianceSectionProps = {
  filters: Period & {
    companyId?: string[]
    frontId?: string[]
    teamId?: string[]
    supplierId?: string[]
  }
}

export function SupplierComplianceSection(
  _props: SupplierComplianceSectionProps
): ReactElement | null {
  return null
}
