import { formatList } from "@matula/domain/format/formatList"
import { mealLabels, orderTypeLabels } from "@matula/domain/format/labels"
import type { Meal } from "@matula/domain/orders/enums"
import type { Reservation } from "@matula/domain/rosters/schemas"
import { Notice } from "components/feedback/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "store/drafts/slice"

type RepeatedMealNoticesProps = {
  draft: Draft
  meals: Meal[]
  reservations: Reservation[]
}

/** Names the people who get one of `meals` through an order of another type. */
export function RepeatedMealNotices({
  draft,
  meals,
  reservations,
}: RepeatedMealNoticesProps): ReactElement[] {
  const { t } = useTranslation()

  return reservations.flatMap(
    ({ orderNumber, type, meals: reservedMeals, employeeIds }) => {
      const reservedIds = new Set(employeeIds)
      const names = draft.people
        .filter(({ id }) => reservedIds.has(id))
        .map((person) => person.fullName)
      const repeatedMeals = reservedMeals.filter((meal) => meals.includes(meal))
      if (
        type === draft.type ||
        names.length === 0 ||
        repeatedMeals.length === 0
      ) {
        return []
      }
      const message = t("today.reviewSheet.repeatedMeal", {
        count: names.length,
        names: formatList(names),
        meals: formatList(
          repeatedMeals.map((meal) => mealLabels[meal].toLowerCase())
        ),
        orderNumber,
        type: orderTypeLabels[type],
      })
      return <Notice key={orderNumber} message={message} />
    }
  )
}
