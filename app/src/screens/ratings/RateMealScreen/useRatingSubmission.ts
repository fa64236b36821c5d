import { useNavigation } from "@react-navigation/native"
import { showErrorToast, showSuccessToast } from "components/feedback/toasts"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useAppDispatch } from "store/hooks"
import {
  type RatingOutcome,
  submitRatingDraft,
} from "store/ratingDrafts/submitRatingDraft"

export type RatingSubmissionControls = {
  submitRating: () => Promise<void>
  isSubmitting: boolean
  lastOutcome: RatingOutcome | null
}

export function useRatingSubmission(orderId: string): RatingSubmissionControls {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const [isSubmitting, setIsSubmitting] = useState(false)
  const [lastOutcome, setLastOutcome] = useState<RatingOutcome | null>(null)

  async function submitRating(): Promise<void> {
    setLastOutcome(null)
    setIsSubmitting(true)
    const outcome = await dispatch(submitRatingDraft(orderId))
    setIsSubmitting(false)
    setLastOutcome(outcome)

    // The user may have left the form during a slow upload.
    const isFormOpen = navigation.isFocused()
    if (outcome.kind === "sent" || outcome.kind === "alreadyRated") {
      showSuccessToast(t(`ratings.form.${outcome.kind}`))
      if (isFormOpen) {
        navigation.goBack()
      }
    } else if (!isFormOpen) {
      showErrorToast(t("ratings.form.unconfirmed"))
    }
  }

  return { submitRating, isSubmitting, lastOutcome }
}
