import { SelectionMark } from "components/controls/SelectionMark"
import { Touchable } from "components/controls/Touchable"
import type { ReactElement } from "react"
import { layout } from "styles/layout"

import { RowContent, type RowContentProps } from "./RowContent"

type SelectionRowProps = Omit<RowContentProps, "leading" | "titleColor"> & {
  isChecked: boolean | "mixed"
  onPress: () => void
  role?: "checkbox" | "radio"
  isLocked?: boolean
  hasDivider?: boolean
}

/** A list row that is a checkbox or a radio button. */
export function SelectionRow({
  isChecked,
  onPress,
  role = "checkbox",
  isLocked = false,
  hasDivider = true,
  ...contentProps
}: SelectionRowProps): ReactElement {
  const { title, subtitle, children } = contentProps
  const text = subtitle ? `${title} ${subtitle}` : title
  return (
    <Touchable
      role={role}
      // Without a label, Android describes the row as "mixed" from then on.
      aria-label={children ? undefined : text}
      aria-checked={isChecked}
      disabled={isLocked}
      onPress={() => onPress()}
      style={hasDivider && layout.divider}
    >
      <RowContent
        leading={
          <SelectionMark
            role={role}
            isChecked={isChecked}
            isLocked={isLocked}
          />
        }
        titleColor={isLocked ? "textSecondary" : "text"}
        {...contentProps}
      />
    </Touchable>
  )
}
