import type { ReactElement } from "react"
import { useController } from "react-hook-form"

import { useScrollOnFocus } from "./FormBody"
import { SelectField, type SelectFieldProps } from "./SelectField"

type FormSelectFieldProps = Omit<
  SelectFieldProps<string | null>,
  "value" | "onChange"
> & {
  /** The field's path in the enclosing `Form`. */
  name: string
}

export function FormSelectField({
  name,
  ...fieldProps
}: FormSelectFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({
    name,
  })
  const ref = useScrollOnFocus(field.ref)
  return (
    <SelectField
      ref={ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  )
}
