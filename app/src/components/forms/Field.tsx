import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import type { ReactElement, ReactNode, Ref } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, sizes, spacing } from "styles/tokens"

export type FieldProps = {
  label: string
  /** Hides the label; it stays the control's accessibility label. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
}

/** A control with its label above, and its error or hint below. */
export function Field({
  ref,
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }): ReactElement {
  return (
    <View ref={ref} style={fieldStyles.field}>
      {!isLabelHidden && <Text variant="bodyStrong">{label}</Text>}
      {children}
      {error !== undefined && (
        <Caption role="alert" aria-live="polite" color="error">
          {error}
        </Caption>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  )
}

export const fieldStyles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: sizes.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  filledBox: {
    minHeight: sizes.touchTarget,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.error },
})
