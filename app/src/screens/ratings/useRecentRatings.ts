import type { Rating } from "@matula/domain/ratings/schemas"
import { resolvePeriod } from "@matula/domain/time/calendar"
import { getToday } from "@matula/domain/time/localTime"
import { useClock } from "hooks/useClock"
import { useMemo } from "react"
import { useListRatingsInfiniteQuery } from "services/api/ratings"
import { useAppSelector } from "store/hooks"
import { selectCompanyOption } from "store/session/slice"

/** The ratings that a restaurant has received in the last 7 days. */
export function useRecentRatings(): Rating[] {
  const company = useAppSelector(selectCompanyOption)
  const { startDate } = resolvePeriod("last7Days", useClock().today)
  const { currentData } = useListRatingsInfiniteQuery(
    { companyId: company?.companyIds },
    { skip: company?.role !== "restaurant" }
  )
  return useMemo(
    () =>
      (currentData?.pages ?? [])
        .flatMap((page) => page.items)
        .filter(({ createdAt }) => getToday(new Date(createdAt)) >= startDate),
    [currentData, startDate]
  )
}
