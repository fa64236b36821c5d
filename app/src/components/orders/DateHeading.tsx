import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { addCalendarDays } from "@matula/domain/time/calendar"
import { GroupHeading } from "components/lists/GroupHeading"
import { useClock } from "hooks/useClock"
import upperFirst from "lodash/upperFirst"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

/** The heading above the orders of one date. */
export function DateHeading({ date }: { date: string }): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const relativeLabels = {
    [addCalendarDays(today, -1)]: t("orders.yesterday"),
    [today]: t("orders.today"),
    [addCalendarDays(today, 1)]: t("orders.tomorrow"),
  }
  const title = joinDetails(relativeLabels[date], formatDateWithWeekday(date))
  return <GroupHeading title={upperFirst(title)} />
}
