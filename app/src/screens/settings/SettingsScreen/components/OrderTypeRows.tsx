import { formatList } from "@matula/domain/format/formatList"
import { mealLabels, orderTypeLabels } from "@matula/domain/format/labels"
import { ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import type { Settings } from "@matula/domain/settings/schemas"
import { useNavigation } from "@react-navigation/native"
import { SectionTitle } from "components/display/SectionTitle"
import { ListRow } from "components/lists/ListRow"
import capitalize from "lodash/capitalize"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function OrderTypeRows({
  settings,
}: {
  settings: Settings
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function describeOrderType(orderType: OrderType): string {
    const items = settings.mealsByType[orderType].map(
      (meal) => mealLabels[meal]
    )
    if (settings.iceOrderTypes.includes(orderType)) {
      items.push(t("settings.ice.title"))
    }
    return t("settings.orderTypes.summary", {
      items: capitalize(formatList(items)),
      time: settings.requestedTimeByType[orderType],
    })
  }

  return (
    <View>
      <SectionTitle title={t("settings.orderTypes.title")} />
      {ORDER_TYPES.map((orderType) => (
        <ListRow
          key={orderType}
          title={orderTypeLabels[orderType]}
          subtitle={describeOrderType(orderType)}
          onPress={() => navigation.navigate("OrderTypeForm", { orderType })}
        />
      ))}
    </View>
  )
}
