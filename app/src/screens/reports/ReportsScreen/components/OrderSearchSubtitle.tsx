import { TextButton } from "components/controls/TextButton"
import { CompanySwitcher } from "components/layout/CompanySwitcher"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { styles } from "../styles"

/** An administrator has no Orders tab, and reaches the order search from here. */
export function OrderSearchSubtitle(): ReactElement {
  const { t } = useTranslation()
  const openOrderList = useOpenOrderList()
  return (
    <View style={[layout.row, styles.searchSubtitle]}>
      <View style={layout.fill}>
        <CompanySwitcher />
      </View>
      <TextButton
        icon={Search}
        label={t("reports.searchOrders")}
        onPress={() => openOrderList(t("orders.title"), {})}
      />
    </View>
  )
}
