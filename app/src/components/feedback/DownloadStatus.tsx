import { Caption } from "components/display/Caption"
import { ProgressBar } from "components/display/ProgressBar"
import type { DownloadState } from "hooks/useFileDownload"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { Notice } from "./Notice"

/** The progress of `useFileDownload`, or its failure with a retry. */
export function DownloadStatus({
  state,
}: {
  state: DownloadState
}): ReactElement | null {
  const { t } = useTranslation()
  if (state.status === "idle") {
    return null
  }
  if (state.status === "failed") {
    return (
      <Notice
        tone="error"
        message={state.message}
        actions={[{ label: t("common.retry"), onPress: state.retry }]}
      />
    )
  }
  const label = t("common.download.inProgress")
  return (
    <View aria-live="polite" style={layout.tightStack}>
      <Caption>{label}</Caption>
      {state.fraction !== undefined && (
        <ProgressBar fraction={state.fraction} accessibilityLabel={label} />
      )}
    </View>
  )
}
