import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Footer } from "components/layout/Footer"
import { useIsKeyboardVisible } from "hooks/useIsKeyboardVisible"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGetSetupQuery } from "services/api/setup"

import { styles } from "../styles"

/**
 * Hidden while the keyboard is open, to leave room for the search results, and
 * while the setup checklist leads to the first employees.
 */
export function AddFooter(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { currentData: setup } = useGetSetupQuery(useSelectedCompany().id)
  if (useIsKeyboardVisible() || setup?.missingSteps.includes("employees")) {
    return null
  }
  return (
    <Footer>
      <View style={styles.footerButtons}>
        <View style={styles.footerButton}>
          <Button
            variant="secondary"
            label={t("employees.import")}
            onPress={() => navigation.navigate("EmployeeImport")}
          />
        </View>
        <View style={styles.footerButton}>
          <Button
            label={t("employees.add")}
            onPress={() => navigation.navigate("EmployeeForm")}
          />
        </View>
      </View>
    </Footer>
  )
}
