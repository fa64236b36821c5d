import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { styles } from "../styles"

type SummaryCardProps = {
  title: string
  values: { label: string; text: string }[]
  onEdit: () => void
}

/** Shows a group of settings. The whole card opens their form. */
export function SummaryCard({
  title,
  values,
  onEdit,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Touchable onPress={() => onEdit()}>
      <Card>
        <View style={layout.row}>
          <Text variant="bodyStrong" style={layout.fill}>
            {title}
          </Text>
          <Text variant="captionStrong" color="primary">
            {t("common.edit")}
          </Text>
        </View>
        <View style={layout.wrappingRow}>
          {values.map(({ label, text }) => (
            <View key={label} style={styles.summaryValue}>
              <Caption>{label}</Caption>
              <Text variant="heading">{text}</Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  )
}
