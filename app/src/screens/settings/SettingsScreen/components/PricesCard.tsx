import { mealLabels } from "@matula/domain/format/labels"
import { formatCurrency } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import type { Settings } from "@matula/domain/settings/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Card } from "components/display/Card"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SummaryCard } from "./SummaryCard"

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
    <SummaryCard
      title={t("settings.prices.title")}
      values={MEALS.map((meal) => ({
        label: mealLabels[meal],
        text: formatCurrency(pricesCents[meal]),
      }))}
      onEdit={openForm}
    />
  )
}
