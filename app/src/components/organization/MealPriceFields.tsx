import { mealLabels } from "@matula/domain/format/labels"
import { type Meal, MEALS } from "@matula/domain/orders/enums"
import { FormTextField } from "components/forms/FormTextField"
import { PriceField } from "components/forms/PriceField"
import type { ReactElement } from "react"

/** A field for each meal of the enclosing `Form`'s `pricesCents`. */
export function MealPriceFields({
  placeholders,
}: {
  placeholders?: Partial<Record<Meal, string>>
}): ReactElement[] {
  return MEALS.map((meal, index) => (
    <FormTextField
      key={meal}
      name={`pricesCents.${meal}`}
      nextFieldName={MEALS[index + 1] && `pricesCents.${MEALS[index + 1]}`}
      component={PriceField}
      label={mealLabels[meal]}
      placeholder={placeholders?.[meal]}
    />
  ))
}
