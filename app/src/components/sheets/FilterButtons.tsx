import { Button } from "components/controls/Button"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

type FilterButtonsProps = {
  onApply: () => void
  /** Omitted for a filter that always has a value. */
  onClear?: () => void
  isApplyDisabled?: boolean
}

/** The footer of a filter's sheet. */
export function FilterButtons({
  onApply,
  onClear,
  isApplyDisabled,
}: FilterButtonsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={layout.row}>
      {onClear && (
        <Button
          variant="secondary"
          label={t("common.clear")}
          onPress={onClear}
        />
      )}
      <View style={layout.fill}>
        <Button
          label={t("common.apply")}
          isDisabled={isApplyDisabled}
          onPress={onApply}
        />
      </View>
    </View>
  )
}
