import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import {
  type BlurEvent,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from "react-native"
import { colors, MAX_FONT_SCALE, spacing } from "styles/tokens"
import { fonts } from "styles/typography"

import { Field, type FieldProps, fieldStyles } from "./Field"

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>
    /** Inside the box, such as an icon or "R$". */
    leading?: ReactNode
    trailing?: ReactNode
    /** Returns the standard form of the typed text, or null to keep it. */
    formatOnBlur?: (text: string) => string | null
  }

/** With `isLabelHidden`, it is a filled box whose placeholder is the label. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  formatOnBlur,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false)
    const formattedText = formatOnBlur?.(inputProps.value ?? "")
    if (formattedText) {
      inputProps.onChangeText?.(formattedText)
    }
    onBlur?.(event)
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      <View
        style={[
          fieldStyles.box,
          isLabelHidden && fieldStyles.filledBox,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 15,
    color: colors.text,
  },
})
