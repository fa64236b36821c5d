import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Footer } from "components/layout/Footer"
import { useIsKeyboardVisible } from "hooks/useIsKeyboardVisible"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { styles } from "../styles"

type AddFooterProps = {
  /** The setup checklist has the main action, so only the import is offered. */
  isNewCompany: boolean
}

/** Hidden while the keyboard is open, to leave room for the search results. */
export function AddFooter({
  isNewCompany,
}: AddFooterProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useIsKeyboardVisible()) {
    return null
  }
  return (
    <Footer>
      <View style={styles.footerButtons}>
        <View style={styles.footerButton}>
          <Button
            variant="secondary"
            label={
              isNewCompany
                ? t("employees.startWithImport")
                : t("employees.import")
            }
            onPress={() => navigation.navigate("EmployeeImport")}
          />
        </View>
        {!isNewCompany && (
          <View style={styles.footerButton}>
            <Button
              label={t("employees.add")}
              onPress={() => navigation.navigate("EmployeeForm")}
            />
          </View>
        )}
      </View>
    </Footer>
  )
}
