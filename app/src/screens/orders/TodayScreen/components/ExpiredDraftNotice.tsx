import { orderTypeLabels } from "@matula/domain/format/labels"
import { Notice } from "components/feedback/Notice"
import { showSuccessToast } from "components/feedback/toasts"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useClock } from "hooks/useClock"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { moveDraftToDate } from "store/drafts/editDraft"
import { deleteDraft, type Draft } from "store/drafts/slice"
import { useAppDispatch } from "store/hooks"

type ExpiredDraftNoticeProps = {
  draft: Draft
  description: string
  teamName: string
  onMoved: (draft: Draft) => void
}

export function ExpiredDraftNotice({
  draft,
  description,
  teamName,
  onMoved,
}: ExpiredDraftNoticeProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { today } = useClock()
  const discardSheet = useDisclosure()

  function moveToToday(): void {
    dispatch(moveDraftToDate(draft, today))
    onMoved(draft)
    showSuccessToast(
      t("today.unsentDraft.moved", {
        teamName,
        type: orderTypeLabels[draft.type],
      })
    )
  }

  return (
    <>
      <Notice
        message={t("today.unsentDraft.expired", { description })}
        actions={[
          { label: t("today.unsentDraft.useToday"), onPress: moveToToday },
          { label: t("common.discard"), onPress: discardSheet.open },
        ]}
      />
      {discardSheet.isOpen && (
        <ConfirmSheet
          title={t("today.unsentDraft.discardTitle")}
          message={description}
          confirmLabel={t("today.unsentDraft.discard")}
          onConfirm={() => dispatch(deleteDraft(draft))}
          onClose={discardSheet.close}
        />
      )}
    </>
  )
}
