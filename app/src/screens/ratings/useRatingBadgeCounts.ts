import { useAppSelector } from "store/hooks"
import { isRatingSeen } from "store/seenRatings/slice"

import { useRecentRatings } from "./useRecentRatings"
import { useUnratedOrders } from "./useUnratedOrders"

/** The badges share their tabs' queries, so both tabs also open offline. */
export function useRatingBadgeCounts(): { Ratings: number; Feedback: number } {
  const seenRatings = useAppSelector((state) => state.seenRatings)
  const unseenRatings = useRecentRatings().filter(
    (rating) => !isRatingSeen(seenRatings, rating)
  )
  return {
    Ratings: useUnratedOrders().recentOrders.length,
    Feedback: unseenRatings.length,
  }
}
