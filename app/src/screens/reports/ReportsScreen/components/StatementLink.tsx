import { useNavigation } from "@react-navigation/native"
import { Touchable } from "components/controls/Touchable"
import { Card } from "components/display/Card"
import { Icon } from "components/display/Icon"
import { RowContent } from "components/lists/RowContent"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import FileCheck from "lucide-react-native/icons/file-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export function StatementLink(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Touchable onPress={() => navigation.navigate("SupplierStatement")}>
      <Card variant="outlined" style={styles.card}>
        <RowContent
          title={t("reports.statement.linkTitle")}
          subtitle={t("reports.statement.linkDescription")}
          leading={<Icon icon={FileCheck} color="primary" />}
          trailing={
            <Icon icon={ChevronRight} color="textSecondary" size={20} />
          }
        />
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } })
