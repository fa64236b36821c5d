import { StackScreen } from "components/layout/StackScreen"
import { TabScreen } from "components/layout/TabScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ProfileContent } from "./components/ProfileContent"

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <StackScreen title={t("account.profile")}>
      <ProfileContent />
    </StackScreen>
  )
}

/** The same screen as a supervisor's tab. */
export function ProfileTabScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <TabScreen title={t("account.profile")} subtitle={null}>
      <ProfileContent />
    </TabScreen>
  )
}
