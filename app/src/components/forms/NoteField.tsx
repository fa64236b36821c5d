import { MAX_NOTE_LENGTH } from "@matula/domain/limits"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TextField, type TextFieldProps } from "./TextField"

/** A note, comment or reason. Pasted text past the limit is flagged, not cut. */
export function NoteField(
  props: TextFieldProps & { value: string }
): ReactElement {
  const { t } = useTranslation()
  const length = props.value.trim().length
  const lengthError =
    length > MAX_NOTE_LENGTH
      ? t("common.errors.textTooLong", { length, limit: MAX_NOTE_LENGTH })
      : undefined
  return <TextField multiline {...props} error={lengthError ?? props.error} />
}
