import { Text } from "components/display/Text"
import { TextField, type TextFieldProps } from "components/forms/TextField"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function LitersField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      trailing={<Text color="textSecondary">{t("settings.ice.unit")}</Text>}
      {...props}
    />
  )
}
