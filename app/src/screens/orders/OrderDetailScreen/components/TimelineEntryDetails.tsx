import type { TimelineEntry } from "@matula/domain/orders/timeline"
import { Caption } from "components/display/Caption"
import { Tag } from "components/display/Tag"
import upperFirst from "lodash/upperFirst"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import AlarmClockCheck from "lucide-react-native/icons/alarm-clock-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"

type TimelineEntryDetailsProps = { entry: TimelineEntry; requestedTime: string }

export function TimelineEntryDetails({
  entry: { author, elapsed, punctuality, reason },
  requestedTime,
}: TimelineEntryDetailsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Caption>{author}</Caption>
      {elapsed !== null && (
        <Caption>
          {joinDetails(
            t("orders.timeline.elapsed", { duration: upperFirst(elapsed) }),
            punctuality && t("orders.timeline.dueAt", { time: requestedTime })
          )}
        </Caption>
      )}
      {punctuality && (
        <View style={styles.punctuality}>
          <Tag
            label={punctuality.label}
            tone={punctuality.isLate ? "error" : "success"}
            icon={punctuality.isLate ? AlarmClock : AlarmClockCheck}
          />
        </View>
      )}
      {reason !== null && (
        <Caption color="text">
          {t("orders.timeline.reason", { reason })}
        </Caption>
      )}
    </>
  )
}
