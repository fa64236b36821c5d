import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { layout } from "styles/layout"

import { styles } from "../styles"

type TimelineStepProps = {
  state: "done" | "cancelled" | "upcoming"
  title: string
  dateTime?: string
  isLast: boolean
  children: ReactNode
}

export function TimelineStep({
  state,
  title,
  dateTime,
  isLast,
  children,
}: TimelineStepProps): ReactElement {
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.stepTrack}>
        <View style={[styles.stepMark, styles[`${state}Mark`]]}>
          {state !== "upcoming" && (
            <Icon
              icon={state === "done" ? Check : X}
              color="onPrimary"
              size={16}
            />
          )}
        </View>
        {!isLast && <View style={styles.stepLine} />}
      </View>
      <View style={[layout.fill, !isLast && styles.stepSpacing]}>
        <View style={[styles.heading, styles.stepHeading]}>
          <Text
            variant="bodyStrong"
            color={state === "upcoming" ? "textSecondary" : "text"}
          >
            {title}
          </Text>
          {dateTime !== undefined && <Caption>{dateTime}</Caption>}
        </View>
        {children}
      </View>
    </View>
  )
}
