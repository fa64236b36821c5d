import { zodResolver } from "@hookform/resolvers/zod"
import type { OrderType } from "@matula/domain/orders/enums"
import type { Settings } from "@matula/domain/settings/schemas"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Notice } from "components/feedback/Notice"
import { Form } from "components/forms/Form"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement, ReactNode } from "react"
import { type FieldValues, useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useSaveSettingsMutation } from "services/api/settings"
import type * as z from "zod"

import { OrderExample } from "./OrderExample"

type SettingsFormProps<Values extends FieldValues> = {
  settings: Settings
  /** The part of `settings` that the fields edit, as they show it. */
  values: Values
  schema: z.ZodType<Partial<Settings>, Values>
  /** Returns the order types whose examples show the edited fields. */
  listExampleTypes: (settings: Settings) => OrderType[]
  children: ReactNode
}

/** Saves a part of the settings, and shows its effect while it is typed. */
export function SettingsForm<Values extends FieldValues>({
  settings,
  values,
  schema,
  listExampleTypes,
  children,
}: SettingsFormProps<Values>): ReactElement {
  const { t } = useTranslation()
  const companyId = useSelectedCompany().id
  const [saveSettings] = useSaveSettingsMutation()
  const form = useForm({
    resolver: zodResolver(schema),
    // A refetch updates only the fields that the user has not edited.
    values,
    resetOptions: { keepDirtyValues: true },
  })
  const changes = schema.safeParse(useWatch({ control: form.control })).data
  const editedSettings = changes && { ...settings, ...changes }

  return (
    <Form
      form={form}
      submitLabel={t("common.save")}
      successMessage={t("settings.saved")}
      onSubmit={(validChanges) =>
        saveSettings({ companyId, ...settings, ...validChanges }).unwrap()
      }
    >
      {children}
      {editedSettings ? (
        listExampleTypes(editedSettings).map((orderType) => (
          <OrderExample
            key={orderType}
            settings={editedSettings}
            orderType={orderType}
          />
        ))
      ) : (
        <Card>
          <Caption>{t("settings.example.incomplete")}</Caption>
        </Card>
      )}
      <Notice tone="info" message={t("settings.onlyNewOrders")} />
    </Form>
  )
}
