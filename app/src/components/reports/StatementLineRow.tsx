import { formatPeriod } from "@matula/domain/format/dates"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"
import type { StatementLine } from "@matula/domain/reports/schemas"
import { formatCostLine } from "components/orders/formatCostLine"
import type { ReactElement } from "react"

import { CostRow } from "./CostRow"
import { useOpenReportOrders } from "./useOpenReportOrders"

export function StatementLineRow({
  line,
}: {
  line: StatementLine
}): ReactElement {
  const openOrders = useOpenReportOrders()
  const title = formatCostLine(line)

  function openLineOrders(): void {
    openOrders(title, {
      startDate: line.startDate,
      endDate: line.endDate,
      companyId: [line.companyId],
      supplierId: [line.supplierId],
      status: line.isPickedUp ? ["picked_up"] : UNFINISHED_STATUSES,
      meal: [line.meal],
      unitPriceCents: [line.unitPriceCents],
    })
  }

  return (
    <CostRow
      meal={line.meal}
      title={title}
      subtitle={formatPeriod(line)}
      totalCents={line.totalCents}
      onPress={openLineOrders}
    />
  )
}
