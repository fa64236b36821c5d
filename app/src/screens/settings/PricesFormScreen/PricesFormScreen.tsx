import { mealLabels } from "@matula/domain/format/labels"
import { formatAmount } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import { pricesFormSchema } from "@matula/domain/settings/formSchemas"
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
            values={{
              pricesCents: settings.pricesCents
                ? mapValues(settings.pricesCents, formatAmount)
                : BLANK_PRICES,
            }}
          >
            <Caption>{t("settings.prices.hint")}</Caption>
            {MEALS.map((meal) => (
              <FormTextField
                key={meal}
                name={`pricesCents.${meal}`}
                label={mealLabels[meal]}
                component={PriceField}
              />
            ))}
          </SettingsForm>
        )}
      </QueryContent>
    </StackScreen>
  )
}
