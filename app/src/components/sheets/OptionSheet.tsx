import type { ReactElement } from "react"

import { type Option, OptionListSheet } from "./OptionListSheet"

type OptionSheetProps<Value> = {
  title: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
  onClose: () => void
}

/** Picks one option and closes. */
export function OptionSheet<Value extends string | null>({
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose()
    onChange(selectedValue)
  }

  return (
    <OptionListSheet
      role="radio"
      checkedValues={value === undefined ? [] : [value]}
      onPressOption={selectOption}
      {...sheetProps}
    />
  )
}
