import { formatAmount } from "@matula/domain/format/numbers"
import { parseCurrency } from "@matula/domain/format/parseInput"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"

import { TextField, type TextFieldProps } from "./TextField"

function formatPriceText(text: string): string | null {
  const cents = parseCurrency(text)
  return cents === null ? null : formatAmount(cents)
}

/**
 * Its value is the typed text; `parseCurrency` turns that into cents. On blur
 * it rewrites "22.5" as "22,50", which shows how the text was read.
 */
export function PriceField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      leading={<Text color="textSecondary">R$</Text>}
      formatOnBlur={formatPriceText}
      {...props}
    />
  )
}
