import { orderTypeLabels } from "@matula/domain/format/labels"
import { formatNumber } from "@matula/domain/format/numbers"
import { iceFormSchema } from "@matula/domain/settings/formSchemas"
import { QueryContent } from "components/feedback/QueryContent"
import { FormTextField } from "components/forms/FormTextField"
import { StackScreen } from "components/layout/StackScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetSettingsQuery } from "services/api/settings"
import { toOptions } from "utils/toOptions"

import { CheckboxListField } from "../components/CheckboxListField"
import { SettingsForm } from "../components/SettingsForm"
import { LitersField } from "./components/LitersField"

export function IceFormScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useGetSettingsQuery(useSelectedCompany().id)
  return (
    <StackScreen title={t("settings.ice.title")}>
      <QueryContent query={query}>
        {(settings) => (
          <SettingsForm
            settings={settings}
            schema={iceFormSchema}
            listExampleTypes={({ iceOrderTypes }) => iceOrderTypes.slice(0, 1)}
            values={{
              iceLitersPerPerson: formatNumber(settings.iceLitersPerPerson),
              bottleLiters: formatNumber(settings.bottleLiters),
              iceOrderTypes: settings.iceOrderTypes,
            }}
          >
            <FormTextField
              name="iceLitersPerPerson"
              nextFieldName="bottleLiters"
              label={t("settings.ice.perPerson")}
              component={LitersField}
            />
            <FormTextField
              name="bottleLiters"
              label={t("settings.ice.bottle")}
              component={LitersField}
            />
            <CheckboxListField
              name="iceOrderTypes"
              label={t("settings.ice.orderTypes")}
              options={toOptions(orderTypeLabels)}
            />
          </SettingsForm>
        )}
      </QueryContent>
    </StackScreen>
  )
}
