import { parseTime } from "@matula/domain/format/parseInput"
import {
  calculateDelayMinutes,
  getDefaultRequestedTime,
} from "@matula/domain/orders/schedule"
import { TextButton } from "components/controls/TextButton"
import { Notice } from "components/feedback/Notice"
import { TimeField } from "components/forms/TimeField"
import { useClock } from "hooks/useClock"
import Clock from "lucide-react-native/icons/clock"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { updateDraft } from "store/drafts/editDraft"
import type { Draft } from "store/drafts/slice"
import { useAppDispatch } from "store/hooks"
import { layout } from "styles/layout"

import { styles } from "../styles"
import { ReviewDetailRow } from "./ReviewDetailRow"

type PickupTimeChoiceProps = {
  draft: Draft
  /** The company's default time for the draft's order type. */
  configuredTime: string
  onValidityChange: (isValid: boolean) => void
}

export function PickupTimeChoice({
  draft,
  configuredTime,
  onValidityChange,
}: PickupTimeChoiceProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { now } = useClock()
  // Null until the supervisor starts to edit the time.
  const [typedTime, setTypedTime] = useState<string | null>(null)

  const { serviceDate } = draft
  const requestedTime =
    draft.requestedTime ??
    getDefaultRequestedTime(configuredTime, serviceDate, now)
  const isAdjusted =
    draft.requestedTime === null && requestedTime !== configuredTime
  const hasPassed =
    calculateDelayMinutes({ serviceDate, requestedTime }, now) > 0

  function changeTime(text: string): void {
    const parsedTime = parseTime(text)
    setTypedTime(text)
    onValidityChange(parsedTime !== null)
    dispatch(updateDraft(draft, { requestedTime: parsedTime }))
  }

  return (
    <View style={layout.tightStack}>
      {typedTime === null ? (
        <ReviewDetailRow
          icon={Clock}
          label={t("today.reviewSheet.pickupAt")}
          value={requestedTime}
          color={isAdjusted || hasPassed ? "warning" : "text"}
          action={
            <TextButton
              label={t("common.change")}
              onPress={() => changeTime(requestedTime)}
            />
          }
        />
      ) : (
        <View style={styles.timeField}>
          <TimeField
            autoFocus
            label={t("today.reviewSheet.timeLabel")}
            error={
              draft.requestedTime === null
                ? t("today.reviewSheet.invalidTime")
                : undefined
            }
            enterKeyHint="done"
            value={typedTime}
            onChangeText={changeTime}
          />
        </View>
      )}
      {isAdjusted && typedTime === null && (
        <Notice
          message={t("today.reviewSheet.timeAdjusted", {
            time: configuredTime,
          })}
        />
      )}
      {hasPassed && <Notice message={t("today.reviewSheet.timePassed")} />}
    </View>
  )
}
