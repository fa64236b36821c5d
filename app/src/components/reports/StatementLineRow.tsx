import { formatCount } from "@matula/domain/format/counts"
import { formatPeriod } from "@matula/domain/format/dates"
import { formatCurrency } from "@matula/domain/format/numbers"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"
import type { StatementLine } from "@matula/domain/reports/schemas"
import type { ReactElement } from "react"
import { preventLineBreaks } from "utils/preventLineBreaks"

import { CostRow } from "./CostRow"
import { useOpenReportOrders } from "./useOpenReportOrders"

export function StatementLineRow({
  line,
}: {
  line: StatementLine
}): ReactElement {
  const openOrders = useOpenReportOrders()
  const price = preventLineBreaks(`× ${formatCurrency(line.unitPriceCents)}`)
  const title = `${formatCount(line.quantity, line.meal)} ${price}`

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
