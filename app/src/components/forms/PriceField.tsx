import { Text } from "components/display/Text"
import type { ReactElement } from "react"

import { TextField, type TextFieldProps } from "./TextField"

/** Its value is the typed text; `parseCurrency` turns that into cents. */
export function PriceField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      leading={<Text color="textSecondary">R$</Text>}
      {...props}
    />
  )
}
