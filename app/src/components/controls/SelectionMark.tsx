import { Icon } from "components/display/Icon"
import Check from "lucide-react-native/icons/check"
import Lock from "lucide-react-native/icons/lock"
import Minus from "lucide-react-native/icons/minus"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii } from "styles/tokens"

type SelectionMarkProps = {
  role: "checkbox" | "radio"
  isChecked: boolean | "mixed"
  isLocked: boolean
}

/** The drawn box or circle of a `SelectionRow`. */
export function SelectionMark({
  role,
  isChecked,
  isLocked,
}: SelectionMarkProps): ReactElement {
  if (isLocked) {
    return (
      <View style={[styles.mark, styles.locked]}>
        <Icon icon={Lock} color="textSecondary" size={14} />
      </View>
    )
  }
  return (
    <View
      style={[
        styles.mark,
        role === "radio" && styles.round,
        isChecked ? styles.checked : styles.unchecked,
      ]}
    >
      {isChecked !== false && (
        <Icon
          icon={isChecked === "mixed" ? Minus : Check}
          color="onPrimary"
          size={18}
          strokeWidth={3}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.primary },
  unchecked: { borderWidth: 2, borderColor: colors.controlBorder },
  locked: { backgroundColor: colors.surfaceMuted },
})
