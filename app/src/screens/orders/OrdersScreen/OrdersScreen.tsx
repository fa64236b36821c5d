import { TabScreen } from "components/layout/TabScreen"
import { OrderBrowser } from "components/orders/OrderBrowser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <TabScreen title={t("orders.title")}>
      <OrderBrowser />
    </TabScreen>
  )
}
