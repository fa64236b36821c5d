import { formatLiters } from "@matula/domain/format/numbers"
import type { Settings } from "@matula/domain/settings/schemas"
import { useNavigation } from "@react-navigation/native"
import { Icon } from "components/display/Icon"
import { ListRow } from "components/lists/ListRow"
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock"
import Snowflake from "lucide-react-native/icons/snowflake"
import Store from "lucide-react-native/icons/store"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function GeneralRows({
  settings,
}: {
  settings: Settings
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View>
      <ListRow
        leading={<Icon icon={Snowflake} />}
        title={t("settings.ice.title")}
        subtitle={t("settings.ice.summary", {
          perPerson: formatLiters(settings.iceLitersPerPerson),
          bottle: formatLiters(settings.bottleLiters),
        })}
        onPress={() => navigation.navigate("IceForm")}
      />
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
