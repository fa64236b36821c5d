/** A whole percentage that is 100 only when every rating was compliant. */
export function calculateCompliancePercent(
  compliantCount: number,
  ratingCount: number
): number {
  const percent = Math.round((compliantCount * 100) / ratingCount)
  return compliantCount < ratingCount ? Math.min(percent, 99) : percent
}
