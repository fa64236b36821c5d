import {
  type CriterionCode,
  criterionLabels,
} from "@matula/domain/ratings/criteria"
import { Chip } from "components/controls/Chip"
import { TextButton } from "components/controls/TextButton"
import { Text } from "components/display/Text"
import { NoteField } from "components/forms/NoteField"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import { memo, type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useAppDispatch } from "store/hooks"
import { updateRatingDraft } from "store/ratingDrafts/updateRatingDraft"
import { layout } from "styles/layout"

import { styles } from "../styles"

type CriterionFieldProps = {
  orderId: string
  code: CriterionCode
  /** Undefined until answered. */
  isCompliant: boolean | undefined
  comment: string | undefined
}

export const CriterionField = memo(function CriterionField({
  orderId,
  code,
  isCompliant,
  comment,
}: CriterionFieldProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [isCommentRequested, setIsCommentRequested] = useState(false)
  const criterion = criterionLabels[code]
  const isCommentVisible =
    isCommentRequested || isCompliant === false || comment !== undefined

  function setAnswer(answer: boolean): void {
    dispatch(
      updateRatingDraft(orderId, (draft) => {
        draft.answers[code] = answer
      })
    )
  }

  function setComment(text: string): void {
    dispatch(
      updateRatingDraft(orderId, (draft) => {
        draft.comments[code] = text
      })
    )
  }

  return (
    <View style={[styles.criterion, layout.divider]}>
      <View style={[layout.row, styles.criterionHeading]}>
        <Text variant="bodyStrong" style={layout.fill}>
          {criterion}
        </Text>
        {!isCommentVisible && (
          <TextButton
            label={t("ratings.form.addComment")}
            accessibilityLabel={t("ratings.form.addCommentLabel", {
              criterion,
            })}
            onPress={() => setIsCommentRequested(true)}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={criterion} style={layout.row}>
        {[true, false].map((answer) => {
          const label = t(answer ? "ratings.compliant" : "ratings.nonCompliant")
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              accessibilityLabel={`${criterion}: ${label}`}
              icon={answer ? Check : X}
              tone={answer ? "success" : "error"}
              isSelected={answer === isCompliant}
              onPress={() => setAnswer(answer)}
              style={styles.answer}
            />
          )
        })}
      </View>
      {isCommentVisible && (
        <NoteField
          isLabelHidden
          label={t("ratings.form.comment", { criterion })}
          placeholder={
            isCompliant === false
              ? t("ratings.form.problemPlaceholder")
              : t("ratings.form.commentPlaceholder")
          }
          autoFocus={isCommentRequested}
          value={comment ?? ""}
          onChangeText={setComment}
        />
      )}
    </View>
  )
})
