import { mealLabels } from "@matula/domain/format/labels"
import { formatCurrency } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import type { Settings } from "@matula/domain/settings/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { styles } from "../styles"

export function PricesCard({
  pricesCents,
}: Pick<Settings, "pricesCents">): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function openForm(): void {
    navigation.navigate("PricesForm")
  }

  if (!pricesCents) {
    return (
      <Card variant="outlined">
        <Text variant="bodyStrong">{t("settings.prices.title")}</Text>
        <Notice message={t("settings.prices.missing")} />
        <Button label={t("settings.prices.define")} onPress={openForm} />
      </Card>
    )
  }
  return (
    <Touchable onPress={openForm}>
      <Card>
        <View style={layout.row}>
          <Text variant="bodyStrong" style={layout.fill}>
            {t("settings.prices.title")}
          </Text>
          <Text variant="captionStrong" color="primary">
            {t("common.edit")}
          </Text>
        </View>
        <View style={[layout.wrappingRow, styles.prices]}>
          {MEALS.map((meal) => (
            <View key={meal} style={styles.price}>
              <Caption>{mealLabels[meal]}</Caption>
              <Text variant="heading">{formatCurrency(pricesCents[meal])}</Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  )
}
