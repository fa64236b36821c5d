import { useNavigation } from "@react-navigation/native"
import { Icon } from "components/display/Icon"
import { ListRow } from "components/lists/ListRow"
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock"
import Store from "lucide-react-native/icons/store"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function CompanyLinks(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View>
      <ListRow
        leading={<Icon icon={Store} />}
        title={t("settings.suppliers.title")}
        subtitle={t("settings.suppliers.summary")}
        onPress={() => navigation.navigate("Suppliers")}
      />
      <ListRow
        leading={<Icon icon={RotateCcwClock} />}
        title={t("settings.auditLog.title")}
        subtitle={t("settings.auditLog.summary")}
        onPress={() => navigation.navigate("AuditLog")}
      />
    </View>
  )
}
