import { formatList } from "../format/formatList"

export const ALL_FRONTS_LABEL = "Todas as frentes"

/** Names the fronts of a membership or a supplier, in the order of `fronts`. */
export function formatFronts(
  frontIds: string[],
  fronts: { id: string; name: string }[]
): string {
  if (frontIds.length === 0) {
    return ALL_FRONTS_LABEL
  }
  const selectedFronts = fronts.filter((front) => frontIds.includes(front.id))
  return formatList(selectedFronts.map((front) => front.name))
}
