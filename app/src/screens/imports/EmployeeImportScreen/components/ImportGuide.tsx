import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { columnNames, FIELDS } from "utils/workbook/columnNames"

import { importLimits } from "../importLimits"
import { styles } from "../styles"

export function ImportGuide(): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={layout.tightStack}>
      <Text role="heading" variant="heading">
        {t("imports.guide.title")}
      </Text>
      <Text color="textSecondary">{t("imports.guide.message")}</Text>
      <View style={styles.table}>
        {FIELDS.map((field) => (
          <View key={field} accessible style={styles.tableColumn}>
            <Text
              variant="captionStrong"
              numberOfLines={1}
              style={styles.tableHeader}
            >
              {columnNames[field][0]}
            </Text>
            <Caption numberOfLines={1} style={styles.tableCell}>
              {t(`imports.guide.example.${field}`)}
            </Caption>
          </View>
        ))}
      </View>
      <Caption>{t("imports.guide.limits", importLimits)}</Caption>
    </View>
  )
}
