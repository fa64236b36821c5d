import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { View } from "react-native"
import { layout } from "styles/layout"

import { RowContent, type RowContentProps } from "./RowContent"

type ListRowProps = RowContentProps & {
  /** Makes the row a button, with a chevron. */
  onPress?: () => void
}

export function ListRow({
  onPress,
  ...contentProps
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={layout.divider}>
        <RowContent {...contentProps} />
      </View>
    )
  }
  return (
    <Touchable onPress={() => onPress()} style={[layout.row, layout.divider]}>
      <View style={layout.fill}>
        <RowContent {...contentProps} />
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </Touchable>
  )
}
