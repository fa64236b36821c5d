import { CRITERION_CODES } from "@matula/domain/ratings/criteria"
import { Button } from "components/controls/Button"
import { Notice } from "components/feedback/Notice"
import { Footer } from "components/layout/Footer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { getErrorMessage, hasErrorCode } from "services/http/errors"
import type { RatingDraft } from "store/ratingDrafts/slice"
import { parseRatingDraft } from "store/ratingDrafts/submitRatingDraft"

import type { RatingSubmissionControls } from "../useRatingSubmission"

type SubmitFooterProps = {
  draft: RatingDraft
  submission: RatingSubmissionControls
  isCompressing: boolean
}

export function SubmitFooter({
  draft,
  submission: { submitRating, isSubmitting, lastOutcome },
  isCompressing,
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation()
  const isValid = parseRatingDraft(draft) !== undefined
  const missingCount =
    CRITERION_CODES.length - Object.keys(draft.answers).length
  const unsentCount = draft.photos.filter(({ mediaId }) => !mediaId).length

  function getButtonLabel(): string {
    if (missingCount > 0) {
      return t("ratings.form.missing", { count: missingCount })
    }
    return isSubmitting && unsentCount > 0
      ? t("ratings.form.sendingPhotos", { count: unsentCount })
      : t("ratings.form.submit")
  }

  function getProblemMessage(): string | null {
    if (missingCount === 0 && !isValid) {
      return t("common.form.invalid")
    }
    if (lastOutcome?.kind === "incomplete" && unsentCount > 0) {
      return t("ratings.form.unsentPhotos", { count: unsentCount })
    }
    if (lastOutcome?.kind === "offline") {
      return t("ratings.form.offline")
    }
    if (lastOutcome?.kind !== "failed") {
      return null
    }
    return hasErrorCode(lastOutcome.error, "no_response")
      ? t("ratings.form.unconfirmed")
      : getErrorMessage(lastOutcome.error)
  }

  const problemMessage = getProblemMessage()
  return (
    <Footer>
      {problemMessage !== null && (
        <Notice tone="error" message={problemMessage} />
      )}
      <Button
        label={getButtonLabel()}
        isDisabled={!isValid || isCompressing}
        isLoading={isSubmitting}
        onPress={submitRating}
      />
    </Footer>
  )
}
