import { Chip } from "components/controls/Chip"
import { TabScreen } from "components/layout/TabScreen"
import { OrderBrowser } from "components/orders/OrderBrowser"
import { useOpenReport } from "hooks/useOpenReport"
import ChartColumn from "lucide-react-native/icons/chart-column"
import { useHasReportsTab } from "navigation/conditions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation()
  const hasReportsTab = useHasReportsTab()
  const openReport = useOpenReport()
  const reportsButton = (
    <Chip
      icon={ChartColumn}
      color="primary"
      label={t("tabs.Reports")}
      onPress={openReport}
    />
  )
  return (
    <TabScreen
      title={t("orders.title")}
      action={!hasReportsTab && reportsButton}
    >
      <OrderBrowser />
    </TabScreen>
  )
}
