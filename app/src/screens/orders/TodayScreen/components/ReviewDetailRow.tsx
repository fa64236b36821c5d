import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { layout } from "styles/layout"
import type { ColorName } from "styles/tokens"

import { styles } from "../styles"

type ReviewDetailRowProps = {
  icon: LucideIcon
  label: string
  value: string
  color?: ColorName
  action?: ReactNode
}

export function ReviewDetailRow({
  icon,
  label,
  value,
  color,
  action,
}: ReviewDetailRowProps): ReactElement {
  return (
    <View style={[styles.detailRow, layout.divider]}>
      <Icon icon={icon} color={color} />
      <View accessible style={styles.detailText}>
        <Caption>{label}</Caption>
        <Text variant="bodyStrong" color={color}>
          {value}
        </Text>
      </View>
      {action}
    </View>
  )
}
