import { formatList } from "@matula/domain/format/formatList"
import { mealLabels, orderTypeLabels } from "@matula/domain/format/labels"
import type { Meal } from "@matula/domain/orders/enums"
import type { Reservation } from "@matula/domain/rosters/schemas"
import { Notice } from "components/feedback/Notice"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "store/drafts/slice"

type RepeatedMealNoticesProps = {
  draft: Draft
  meals: Meal[]
  reservations: Reservation[]
}

const COLLAPSED_NAME_COUNT = 3

/** Names the people who get one of `meals` through an order of another type. */
export function RepeatedMealNotices({
  draft,
  meals,
  reservations,
}: RepeatedMealNoticesProps): ReactElement[] {
  const { t } = useTranslation()
  const allNames = useDisclosure()
  const showAllAction = {
    label: t("today.reviewSheet.showAllNames"),
    onPress: allNames.open,
  }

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
      const hiddenCount = allNames.isOpen
        ? 0
        : names.length - COLLAPSED_NAME_COUNT
      const listedNames =
        hiddenCount > 0
          ? [
              ...names.slice(0, COLLAPSED_NAME_COUNT),
              t("today.reviewSheet.moreNames", { count: hiddenCount }),
            ]
          : names
      const message = t("today.reviewSheet.repeatedMeal", {
        count: names.length,
        names: formatList(listedNames),
        meals: formatList(
          repeatedMeals.map((meal) => mealLabels[meal].toLowerCase())
        ),
        orderNumber,
        type: orderTypeLabels[type],
      })
      return (
        <Notice
          key={orderNumber}
          message={message}
          actions={hiddenCount > 0 ? [showAllAction] : []}
        />
      )
    }
  )
}
