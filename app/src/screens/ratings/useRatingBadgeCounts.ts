export function useRatingBadgeCounts(): { Ratings: number; Feedback: number } {
  return { Ratings: 0, Feedback: 0 }
}
