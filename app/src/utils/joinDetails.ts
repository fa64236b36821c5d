/** "Fazenda Boa Vista · Plantio 1". Absent parts are skipped. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ")
}
