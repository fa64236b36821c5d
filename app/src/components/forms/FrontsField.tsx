import { ALL_FRONTS_LABEL } from "@matula/domain/fronts/formatFronts"
import type { Front } from "@matula/domain/fronts/schemas"
import { Caption } from "components/display/Caption"
import { SelectionRow } from "components/lists/SelectionRow"
import xor from "lodash/xor"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"

import { Field, type FieldProps } from "./Field"
import { useScrollOnFocus } from "./FormBody"

type FrontsFieldProps = Pick<FieldProps, "label" | "hint"> & {
  /** The field's path in the enclosing `Form`. */
  name: string
  fronts: Front[]
}

/**
 * Chooses all fronts, which is the value `[]`, or some of them. With no front
 * checked the value is null, which `frontIdsSchema` refuses.
 */
export function FrontsField({
  name,
  fronts,
  label,
  hint,
}: FrontsFieldProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState, formState } = useController<
    Record<string, string[] | null>
  >({ name })
  const isAllFronts = field.value?.length === 0
  const checkedIds = field.value ?? []
  const savedIds = formState.defaultValues?.[name] ?? []
  const options = fronts.filter(
    (front) => front.active || savedIds.includes(front.id)
  )
  const ref = useScrollOnFocus(field.ref)

  function toggleFront(frontId: string): void {
    const frontIds = xor(checkedIds, [frontId])
    field.onChange(frontIds.length > 0 ? frontIds : null)
  }

  return (
    <View>
      {/* The error precedes the list of fronts, which may fill the screen. */}
      <Field ref={ref} label={label} error={fieldState.error?.message}>
        <View role="radiogroup" aria-label={label}>
          <SelectionRow
            role="radio"
            title={ALL_FRONTS_LABEL}
            subtitle={t("organization.frontsField.allHint")}
            isChecked={isAllFronts}
            onPress={() => field.onChange([])}
          />
          <SelectionRow
            role="radio"
            title={t("organization.frontsField.some")}
            hasDivider={false}
            isChecked={!isAllFronts}
            onPress={() => field.onChange(isAllFronts ? null : field.value)}
          />
        </View>
      </Field>
      {!isAllFronts && (
        <View style={styles.fronts}>
          {options.map((front) => (
            <SelectionRow
              key={front.id}
              title={front.name}
              subtitle={
                front.active ? undefined : t("organization.front.deactivated")
              }
              isChecked={checkedIds.includes(front.id)}
              onPress={() => toggleFront(front.id)}
            />
          ))}
          {options.length === 0 && (
            <Caption>{t("organization.frontsField.none")}</Caption>
          )}
        </View>
      )}
      {hint !== undefined && <Caption style={styles.hint}>{hint}</Caption>}
    </View>
  )
}

const styles = StyleSheet.create({
  // Aligned with the text of the radio button above.
  fronts: { paddingLeft: 38 },
  hint: { marginTop: spacing.sm },
})
