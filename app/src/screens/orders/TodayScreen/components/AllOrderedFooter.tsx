import { formatList } from "@matula/domain/format/formatList"
import { Notice } from "components/feedback/Notice"
import { Footer } from "components/layout/Footer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useOrderLink } from "../useOrderLink"

type AllOrderedFooterProps = { companyId: string; orderNumbers: number[] }

/** Replaces the summary once every listed person is in an order. */
export function AllOrderedFooter({
  companyId,
  orderNumbers,
}: AllOrderedFooterProps): ReactElement {
  const { t } = useTranslation()
  const { openOrders } = useOrderLink(t("orders.title"), {
    companyId: [companyId],
    orderNumber: orderNumbers,
  })
  return (
    <Footer>
      <Notice
        tone="success"
        message={t("today.allOrdered", {
          count: orderNumbers.length,
          orderNumbers: formatList(orderNumbers.map(String)),
        })}
        onPress={openOrders}
      />
    </Footer>
  )
}
