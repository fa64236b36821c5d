import { CRITERION_CODES } from "@matula/domain/ratings/criteria"
import { NoteField } from "components/forms/NoteField"
import { ScrollBody } from "components/layout/ScrollBody"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { selectRatingDraft } from "store/ratingDrafts/slice"
import { updateRatingDraft } from "store/ratingDrafts/updateRatingDraft"
import { queueDraftUploads } from "store/ratingDrafts/uploadDraftPhotos"

import { usePhotoSelection } from "../../usePhotoSelection"
import { styles } from "../styles"
import { useRatingSubmission } from "../useRatingSubmission"
import { CriterionField } from "./CriterionField"
import { PhotosField } from "./PhotosField"
import { SubmitFooter } from "./SubmitFooter"

export function RatingForm({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const draft = useAppSelector((state) => selectRatingDraft(state, orderId))
  const selection = usePhotoSelection(orderId)
  const submission = useRatingSubmission(orderId)

  // Resumes the uploads that a restart or a lost signal interrupted.
  useEffect(() => {
    void dispatch(queueDraftUploads(orderId))
  }, [dispatch, orderId])

  function setNote(note: string): void {
    dispatch(
      updateRatingDraft(orderId, (nextDraft) => {
        nextDraft.note = note
      })
    )
  }

  return (
    <>
      <ScrollBody contentStyle={styles.fields}>
        {CRITERION_CODES.map((code) => (
          <CriterionField
            key={code}
            orderId={orderId}
            code={code}
            isCompliant={draft.answers[code]}
            comment={draft.comments[code]}
          />
        ))}
        <PhotosField
          orderId={orderId}
          photos={draft.photos}
          selection={selection}
          isSubmitting={submission.isSubmitting}
        />
        <NoteField
          label={t("ratings.form.note")}
          hint={t("ratings.form.noteHint")}
          value={draft.note}
          onChangeText={setNote}
        />
      </ScrollBody>
      <SubmitFooter
        draft={draft}
        submission={submission}
        isCompressing={selection.isCompressing}
      />
    </>
  )
}
