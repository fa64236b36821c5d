import { Button } from "components/controls/Button"
import xor from "lodash/xor"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { type Option, OptionListSheet } from "./OptionListSheet"

type MultiOptionSheetProps<Value> = {
  title: string
  options: readonly Option<Value>[]
  values: Value[]
  onChange: (values: Value[]) => void
  onClose: () => void
}

/** Picks any number of options. `onChange` runs when they are applied. */
export function MultiOptionSheet<Value extends string>({
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation()
  const [checkedValues, setCheckedValues] = useState(values)

  function applyValues(newValues: Value[]): void {
    sheetProps.onClose()
    onChange(newValues)
  }

  const footer = (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label={t("common.clear")}
        onPress={() => applyValues([])}
      />
      <View style={layout.fill}>
        <Button
          label={t("common.apply")}
          onPress={() => applyValues(checkedValues)}
        />
      </View>
    </View>
  )
  return (
    <OptionListSheet
      role="checkbox"
      checkedValues={checkedValues}
      onPressOption={(value) => setCheckedValues(xor(checkedValues, [value]))}
      footer={footer}
      {...sheetProps}
    />
  )
}
