import { parseTime } from "@matula/domain/format/parseInput"
import type { ReactElement } from "react"

import { TextField, type TextFieldProps } from "./TextField"

/** Accepts "630", "6h30" or "06:30", and rewrites it as HH:mm on blur. */
export function TimeField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      formatOnBlur={parseTime}
      {...props}
    />
  )
}
