import { formatList } from "@matula/domain/format/formatList"
import { mealLabels, orderTypeLabels } from "@matula/domain/format/labels"
import type { Meal } from "@matula/domain/orders/enums"
import type { Reservation } from "@matula/domain/rosters/schemas"
import { Notice } from "components/feedback/Notice"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "store/drafts/slice"

type RepeatedMealNoticeProps = {
  draft: Draft
  meals: Meal[]
  reservation: Reservation
}

const COLLAPSED_NAME_COUNT = 3

/** Names the draft's people who get one of `meals` through `reservation`. */
export function RepeatedMealNotice({
  draft,
  meals,
  reservation,
}: RepeatedMealNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const allNames = useDisclosure()
  const reservedIds = new Set(reservation.employeeIds)
  const names = draft.people
    .filter(({ id }) => reservedIds.has(id))
    .map((person) => person.fullName)
  const mealNames = meals
    .filter((meal) => reservation.meals.includes(meal))
    .map((meal) => mealLabels[meal].toLowerCase())
  if (names.length === 0 || mealNames.length === 0) {
    return null
  }

  const hiddenCount = names.length - COLLAPSED_NAME_COUNT
  const isCollapsed = hiddenCount > 0 && !allNames.isOpen
  const collapsedNames = [
    ...names.slice(0, COLLAPSED_NAME_COUNT),
    t("today.reviewSheet.moreNames", { count: hiddenCount }),
  ]
  const showAllAction = {
    label: t("today.reviewSheet.showAllNames"),
    onPress: allNames.open,
  }
  return (
    <Notice
      message={t("today.reviewSheet.repeatedMeal", {
        count: names.length,
        names: formatList(isCollapsed ? collapsedNames : names),
        meals: formatList(mealNames),
        orderNumber: reservation.orderNumber,
        type: orderTypeLabels[reservation.type],
      })}
      actions={isCollapsed ? [showAllAction] : []}
    />
  )
}
