import { Button } from "components/controls/Button"
import { Caption } from "components/display/Caption"
import { Notice } from "components/feedback/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import type { SubmitFailure } from "store/drafts/submitDraft"

import { styles } from "../styles"
import { getFailureMessage, listRefusedEmployeeIds } from "../submitFailures"

type SubmitActionsProps = {
  failure: SubmitFailure | null
  canSend: boolean
  isSending: boolean
  onSend: () => Promise<void>
  onRemovePeople: (employeeIds: string[]) => void
}

/** The review sheet's footer: the last failure, and the step that follows it. */
export function SubmitActions({
  failure,
  canSend,
  isSending,
  onSend,
  onRemovePeople,
}: SubmitActionsProps): ReactElement {
  const { t } = useTranslation()
  const refusedIds = failure ? listRefusedEmployeeIds(failure) : []
  const isConnectionFailure = failure !== null && failure.kind !== "refused"

  return (
    <>
      {failure && (
        <ScrollView style={styles.failure}>
          <Notice tone="error" message={getFailureMessage(failure)} />
        </ScrollView>
      )}
      {isConnectionFailure && (
        <Caption align="center">{t("today.failures.draftKept")}</Caption>
      )}
      {refusedIds.length > 0 ? (
        <Button
          label={t("today.failures.removePeople", { count: refusedIds.length })}
          onPress={() => onRemovePeople(refusedIds)}
        />
      ) : (
        <Button
          label={
            isConnectionFailure
              ? t("common.retry")
              : t("today.reviewSheet.submit")
          }
          isDisabled={!canSend}
          isLoading={isSending}
          onPress={onSend}
        />
      )}
    </>
  )
}
