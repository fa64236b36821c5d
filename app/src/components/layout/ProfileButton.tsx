import { useNavigation } from "@react-navigation/native"
import { Touchable } from "components/controls/Touchable"
import { Avatar } from "components/display/Avatar"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

/** The header avatar. Supervisors have a Profile tab instead. */
export function ProfileButton(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { role, userName } = useSelectedCompany()
  if (role === "supervisor") {
    return null
  }
  return (
    <Touchable
      aria-label={t("account.profile")}
      onPress={() => navigation.navigate("Profile")}
      style={styles.button}
    >
      <Avatar name={userName} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { padding: spacing.xs, marginRight: -spacing.xs },
})
