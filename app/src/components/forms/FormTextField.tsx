import type { ComponentType, ReactElement } from "react"
import { useController } from "react-hook-form"

import { TextField, type TextFieldProps } from "./TextField"

type FormTextFieldProps = TextFieldProps & {
  /** The field's path in the enclosing `Form`. */
  name: string
  /** A specialized field, such as `TimeField` or `PriceField`. */
  component?: ComponentType<TextFieldProps>
}

export function FormTextField({
  name,
  component: FieldComponent = TextField,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name })
  const { ref, value, onChange, onBlur } = field
  return (
    <FieldComponent
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  )
}
