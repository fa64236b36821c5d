import { mealLabels, orderTypeLabels } from "@matula/domain/format/labels"
import { formatLiters } from "@matula/domain/format/numbers"
import type { OrderType } from "@matula/domain/orders/enums"
import { orderTypeFormSchema } from "@matula/domain/settings/formSchemas"
import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { FormTextField } from "components/forms/FormTextField"
import { TimeField } from "components/forms/TimeField"
import { StackScreen } from "components/layout/StackScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetSettingsQuery } from "services/api/settings"
import { toOptions } from "utils/toOptions"

import { CheckboxListField } from "../components/CheckboxListField"
import { SettingsForm } from "../components/SettingsForm"

export function OrderTypeFormScreen({
  route,
}: StaticScreenProps<{ orderType: OrderType }>): ReactElement {
  const { t } = useTranslation()
  const query = useGetSettingsQuery(useSelectedCompany().id)
  const { orderType } = route.params

  return (
    <StackScreen
      title={orderTypeLabels[orderType]}
      subtitle={t("settings.orderTypes.formSubtitle")}
    >
      <QueryContent query={query}>
        {(settings) => (
          <SettingsForm
            settings={settings}
            schema={orderTypeFormSchema}
            values={settings}
            listExampleTypes={() => [orderType]}
          >
            <CheckboxListField
              name={`mealsByType.${orderType}`}
              label={t("settings.orderTypes.meals")}
              options={toOptions(mealLabels)}
            />
            <CheckboxListField
              name="iceOrderTypes"
              label={t("settings.ice.title")}
              options={[
                {
                  value: orderType,
                  label: t("settings.orderTypes.includeIce", {
                    liters: formatLiters(settings.iceLitersPerPerson),
                  }),
                },
              ]}
            />
            <FormTextField
              name={`requestedTimeByType.${orderType}`}
              label={t("settings.orderTypes.requestedTime")}
              hint={t("settings.orderTypes.requestedTimeHint")}
              component={TimeField}
            />
          </SettingsForm>
        )}
      </QueryContent>
    </StackScreen>
  )
}
