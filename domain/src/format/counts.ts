import { formatNumber } from "./numbers"

const nounForms = {
  coffee: ["café", "cafés"],
  lunch: ["almoço", "almoços"],
  dinner: ["jantar", "jantares"],
  meal: ["refeição", "refeições"],
  bottle: ["garrafão", "garrafões"],
  person: ["pessoa", "pessoas"],
  order: ["pedido", "pedidos"],
} as const

/** "1 garrafão", "3 garrafões", "0 pedidos" */
export function formatCount(
  count: number,
  noun: keyof typeof nounForms
): string {
  const [singular, plural] = nounForms[noun]
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}
