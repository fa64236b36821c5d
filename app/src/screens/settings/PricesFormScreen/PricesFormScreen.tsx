import { mealLabels } from "@matula/domain/format/labels"
import { formatAmount } from "@matula/domain/format/numbers"
import { MEALS, ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import { pricesFormSchema } from "@matula/domain/settings/formSchemas"
import type { Settings } from "@matula/domain/settings/schemas"
import { Caption } from "components/display/Caption"
import { QueryContent } from "components/feedback/QueryContent"
import { FormTextField } from "components/forms/FormTextField"
import { PriceField } from "components/forms/PriceField"
import { StackScreen } from "components/layout/StackScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import mapValues from "lodash/mapValues"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetSettingsQuery } from "services/api/settings"

import { SettingsForm } from "../components/SettingsForm"

const BLANK_PRICES = { coffee: "", lunch: "", dinner: "" }

function listFirstTypeOfEachMeal({ mealsByType }: Settings): OrderType[] {
  const orderTypes = MEALS.flatMap(
    (meal) => ORDER_TYPES.find((type) => mealsByType[type].includes(meal)) ?? []
  )
  return [...new Set(orderTypes)]
}

export function PricesFormScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useGetSettingsQuery(useSelectedCompany().id)
  return (
    <StackScreen title={t("settings.prices.title")}>
      <QueryContent query={query}>
        {(settings) => (
          <SettingsForm
            settings={settings}
            schema={pricesFormSchema}
            listExampleTypes={listFirstTypeOfEachMeal}
            values={{
              pricesCents: settings.pricesCents
                ? mapValues(settings.pricesCents, formatAmount)
                : BLANK_PRICES,
            }}
          >
            <Caption>{t("settings.prices.hint")}</Caption>
            <FormTextField
              name="pricesCents.coffee"
              nextFieldName="pricesCents.lunch"
              label={mealLabels.coffee}
              component={PriceField}
            />
            <FormTextField
              name="pricesCents.lunch"
              nextFieldName="pricesCents.dinner"
              label={mealLabels.lunch}
              component={PriceField}
            />
            <FormTextField
              name="pricesCents.dinner"
              label={mealLabels.dinner}
              component={PriceField}
            />
          </SettingsForm>
        )}
      </QueryContent>
    </StackScreen>
  )
}
