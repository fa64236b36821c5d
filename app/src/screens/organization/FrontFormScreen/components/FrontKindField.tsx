import { frontKindLabels } from "@matula/domain/format/labels"
import type { FrontFields } from "@matula/domain/fronts/schemas"
import { SegmentedControl } from "components/controls/SegmentedControl"
import { Field } from "components/forms/Field"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { toOptions } from "utils/toOptions"

export function FrontKindField(): ReactElement {
  const { t } = useTranslation()
  const { field } = useController<FrontFields, "kind">({ name: "kind" })
  const label = t("organization.front.kind")
  return (
    <Field
      label={label}
      hint={t(`organization.front.kindHints.${field.value}`)}
    >
      <SegmentedControl
        accessibilityLabel={label}
        options={toOptions(frontKindLabels)}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}
