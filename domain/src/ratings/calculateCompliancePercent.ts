/** Rounds down, so that 100% means that every rating was compliant. */
export function calculateCompliancePercent(
  compliantCount: number,
  ratingCount: number
): number {
  return Math.floor((compliantCount * 100) / ratingCount)
}
