import { Button } from "components/controls/Button"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { getErrorMessage, hasErrorCode } from "services/http/errors"

import { EmptyState } from "./EmptyState"

type ErrorStateProps = {
  error: unknown
  isRetrying: boolean
  onRetry: () => unknown
}

export function ErrorState({
  error,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  if (hasErrorCode(error, "not_found")) {
    return (
      <ScrollView>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t("common.errors.notFound")}
          message={error.message}
        />
      </ScrollView>
    )
  }

  const isUnreachable = hasErrorCode(error, "no_response")
  return (
    <ScrollView>
      <EmptyState
        icon={isUnreachable ? CloudOff : CircleAlert}
        tone={isUnreachable ? "neutral" : "error"}
        title={t("common.errors.loadFailed")}
        message={getErrorMessage(error)}
      >
        <Button
          variant="secondary"
          label={t("common.retry")}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  )
}
