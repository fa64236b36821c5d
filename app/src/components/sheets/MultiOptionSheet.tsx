import type { QueryState } from "components/feedback/QueryContent"
import xor from "lodash/xor"
import { type ReactElement, useState } from "react"

import { FilterButtons } from "./FilterButtons"
import { type Option, OptionListSheet } from "./OptionListSheet"

type MultiOptionSheetProps<Value> = {
  title: string
  options: readonly Option<Value>[]
  optionsQuery?: QueryState<unknown>
  values: Value[]
  onChange: (values: Value[]) => void
  onClose: () => void
}

/** Picks any number of options. `onChange` runs when they are applied. */
export function MultiOptionSheet<Value extends string>({
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactElement {
  const [checkedValues, setCheckedValues] = useState(values)

  function applyValues(newValues: Value[]): void {
    sheetProps.onClose()
    onChange(newValues)
  }

  const footer = (
    <FilterButtons
      onApply={() => applyValues(checkedValues)}
      onClear={() => applyValues([])}
    />
  )
  return (
    <OptionListSheet
      role="checkbox"
      checkedValues={checkedValues}
      onPressOption={(value) => setCheckedValues(xor(checkedValues, [value]))}
      footer={footer}
      {...sheetProps}
    />
  )
}
