import { TextButton } from "components/controls/TextButton"
import { showErrorToast } from "components/feedback/toasts"
import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking, View } from "react-native"

import { styles } from "../styles"

export function CallSupplierButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation()

  function openDialer(): void {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      showErrorToast(t("orders.noDialer", { phone }))
    )
  }

  return (
    <View style={styles.callButton}>
      <TextButton
        icon={Phone}
        label={t("orders.actions.call")}
        onPress={openDialer}
      />
    </View>
  )
}
