import { Notice } from "components/feedback/Notice"
import { showErrorToast } from "components/feedback/toasts"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "store/drafts/slice"
import type { SentOrder } from "store/drafts/submitDraft"

import { getFailureMessage } from "../submitFailures"
import { useDraftSubmission } from "../useDraftSubmission"

type UnconfirmedDraftNoticeProps = {
  draft: Draft
  description: string
  onSent: (sentOrder: SentOrder) => void
}

export function UnconfirmedDraftNotice({
  draft,
  description,
  onSent,
}: UnconfirmedDraftNoticeProps): ReactElement {
  const { t } = useTranslation()
  const { sendDraft, isSending } = useDraftSubmission(onSent, (failure) =>
    showErrorToast(getFailureMessage(failure))
  )
  return (
    <Notice
      message={t("today.unsentDraft.unconfirmed", { description })}
      actions={[
        {
          label: isSending ? t("today.unsentDraft.sending") : t("common.retry"),
          isDisabled: isSending,
          onPress: () => sendDraft(draft),
        },
      ]}
    />
  )
}
