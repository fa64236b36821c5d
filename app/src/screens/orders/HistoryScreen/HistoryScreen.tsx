import { SegmentedControl } from "components/controls/SegmentedControl"
import { TabScreen } from "components/layout/TabScreen"
import { OrderBrowser } from "components/orders/OrderBrowser"
import { Statement } from "components/reports/Statement"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { toOptions } from "utils/toOptions"

import { styles } from "./styles"

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const [view, setView] = useState<"statement" | "orders">("statement")
  return (
    <TabScreen title={t("orders.historyTitle")}>
      <View style={styles.viewChoice}>
        <SegmentedControl
          accessibilityLabel={t("orders.historyTitle")}
          options={toOptions({
            statement: t("reports.statement.title"),
            orders: t("orders.title"),
          })}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "statement" ? <Statement /> : <OrderBrowser />}
    </TabScreen>
  )
}
