import type { Rating } from "@matula/domain/ratings/schemas"
import { useIsScreenActive } from "hooks/useIsScreenActive"
import { useEffect, useState } from "react"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { isRatingSeen, markRatingsSeen } from "store/seenRatings/slice"

import { useRecentRatings } from "../useRecentRatings"

/**
 * Marks the ratings as seen while the screen is active, which clears the badge.
 * Returns those that were unseen before this visit.
 */
export function useNewRatings(): Rating[] {
  const dispatch = useAppDispatch()
  const isActive = useIsScreenActive()
  const ratings = useRecentRatings()
  const seenRatings = useAppSelector((state) => state.seenRatings)
  const [seenBeforeVisit, setSeenBeforeVisit] = useState(seenRatings)
  if (!isActive && seenBeforeVisit !== seenRatings) {
    setSeenBeforeVisit(seenRatings)
  }

  useEffect(() => {
    if (isActive) {
      dispatch(markRatingsSeen(ratings))
    }
  }, [dispatch, isActive, ratings])

  return ratings.filter((rating) => !isRatingSeen(seenBeforeVisit, rating))
}
