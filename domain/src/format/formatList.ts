/** "Ana, Bia e Caio". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join("")
    : `${items.slice(0, -1).join(", ")} e ${items.at(-1)}`
}
