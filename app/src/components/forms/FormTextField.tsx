import type { ComponentType, ReactElement } from "react"
import { useController, useFormContext } from "react-hook-form"

import { TextField, type TextFieldProps } from "./TextField"

type FormTextFieldProps = TextFieldProps & {
  /** The field's path in the enclosing `Form`. */
  name: string
  /** A specialized field, such as `TimeField` or `PriceField`. */
  component?: ComponentType<TextFieldProps>
  /** The field that the keyboard's return key moves to. */
  nextFieldName?: string
}

export function FormTextField({
  name,
  component: FieldComponent = TextField,
  nextFieldName,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name })
  const { ref, value, onChange, onBlur } = field
  const { setFocus } = useFormContext()
  const returnKeyProps: Partial<TextFieldProps> = nextFieldName
    ? {
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => setFocus(nextFieldName),
      }
    : {}

  return (
    <FieldComponent
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...fieldProps}
    />
  )
}
