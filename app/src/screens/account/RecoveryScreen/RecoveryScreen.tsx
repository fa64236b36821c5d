import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import { Footer } from "components/layout/Footer"
import { Screen } from "components/layout/Screen"
import { ScrollBody } from "components/layout/ScrollBody"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import type { FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"
import { api } from "services/api/api"
import { useAppDispatch } from "store/hooks"

import { styles } from "./styles"

/** Replaces the app after a render error. Drafts are in the store and survive. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()

  // Cached data that cannot be rendered would cause the same error again.
  function restartApp(): void {
    dispatch(api.util.resetApiState())
    resetErrorBoundary()
  }

  return (
    <Screen>
      <ScrollBody contentStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t("account.recovery.title")}
          message={t("account.recovery.message")}
        />
      </ScrollBody>
      <Footer>
        <Button label={t("account.recovery.action")} onPress={restartApp} />
      </Footer>
    </Screen>
  )
}
