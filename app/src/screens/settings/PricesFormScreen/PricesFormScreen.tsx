import { formatAmount } from "@matula/domain/format/numbers"
import { MEALS, ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import { pricesFormSchema } from "@matula/domain/settings/formSchemas"
import type { Settings } from "@matula/domain/settings/schemas"
import { Caption } from "components/display/Caption"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MealPriceFields } from "components/organization/MealPriceFields"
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
            <MealPriceFields />
          </SettingsForm>
        )}
      </QueryContent>
    </StackScreen>
  )
}
