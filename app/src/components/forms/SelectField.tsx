import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { Option } from "components/sheets/OptionListSheet"
import { OptionSheet } from "components/sheets/OptionSheet"
import { useDisclosure } from "hooks/useDisclosure"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import type { ReactElement, Ref } from "react"
import { useTranslation } from "react-i18next"
import type { View } from "react-native"
import { layout } from "styles/layout"

import { Field, type FieldProps, fieldStyles } from "./Field"

export type SelectFieldProps<Value> = FieldProps & {
  ref?: Ref<View>
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const selectedOption = options.find((option) => option.value === value)
  const text = selectedOption?.label ?? t("common.select")

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={sheet.open}
        style={[
          fieldStyles.box,
          fieldProps.error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Text
          color={selectedOption ? "text" : "textSecondary"}
          numberOfLines={1}
          style={layout.fill}
        >
          {text}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={20} />
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </Field>
  )
}
