import { parseTime } from "@matula/domain/format/parseInput"
import type { ReactElement } from "react"

import { TextField, type TextFieldProps } from "./TextField"

/** Accepts "630", "6h30" or "06:30", and rewrites it as HH:mm on blur. */
export function TimeField({
  onBlur,
  ...fieldProps
}: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      placeholder="00:00"
      selectTextOnFocus
      onBlur={(event) => {
        const time = parseTime(fieldProps.value ?? "")
        if (time) {
          fieldProps.onChangeText?.(time)
        }
        onBlur?.(event)
      }}
      {...fieldProps}
    />
  )
}
