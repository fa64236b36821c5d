import { formatAmount } from "@matula/domain/format/numbers"
import { parseCurrency } from "@matula/domain/format/parseInput"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"

import { TextField, type TextFieldProps } from "./TextField"

/**
 * Its value is the typed text; `parseCurrency` turns that into cents. On blur
 * it rewrites "22.5" as "22,50", which shows how the text was read.
 */
export function PriceField({
  onBlur,
  ...fieldProps
}: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      leading={<Text color="textSecondary">R$</Text>}
      onBlur={(event) => {
        const cents = parseCurrency(fieldProps.value ?? "")
        if (cents !== null) {
          fieldProps.onChangeText?.(formatAmount(cents))
        }
        onBlur?.(event)
      }}
      {...fieldProps}
    />
  )
}
