import { Field, type FieldProps } from "components/forms/Field"
import { useScrollOnFocus } from "components/forms/FormBody"
import { SelectionRow } from "components/lists/SelectionRow"
import type { Option } from "components/sheets/OptionListSheet"
import xor from "lodash/xor"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"

type CheckboxListFieldProps = Pick<FieldProps, "label"> & {
  /** The field's path in the enclosing `Form`. */
  name: string
  options: Option<string>[]
}

/** Each checkbox adds its value to the field's list, or removes it. */
export function CheckboxListField({
  name,
  label,
  options,
}: CheckboxListFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string[]>>({
    name,
  })
  const ref = useScrollOnFocus(field.ref)
  return (
    <Field ref={ref} label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label}>
        {options.map((option) => (
          <SelectionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isChecked={field.value.includes(option.value)}
            onPress={() => field.onChange(xor(field.value, [option.value]))}
          />
        ))}
      </View>
    </Field>
  )
}
