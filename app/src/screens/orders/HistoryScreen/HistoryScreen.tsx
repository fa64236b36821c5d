import { TabScreen } from "components/layout/TabScreen"
import { OrderBrowser } from "components/orders/OrderBrowser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <TabScreen title={t("orders.historyTitle")}>
      <OrderBrowser />
    </TabScreen>
  )
}
