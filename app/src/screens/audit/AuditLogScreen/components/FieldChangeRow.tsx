import type { FieldChange } from "@matula/domain/audit/schemas"
import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { styles } from "../styles"

export function FieldChangeRow({
  change,
}: {
  change: FieldChange
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.fields}>
      <Caption color="text">{change.label}</Caption>
      <View style={styles.values}>
        <Caption style={styles.value}>
          {t("audit.changedFrom")} {change.oldValue ?? t("audit.noValue")}
        </Caption>
        <Caption style={styles.value}>
          {t("audit.changedTo")}{" "}
          <Text variant="captionStrong">
            {change.newValue ?? t("audit.noValue")}
          </Text>
        </Caption>
      </View>
    </View>
  )
}
