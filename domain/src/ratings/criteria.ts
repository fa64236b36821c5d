export const CRITERION_CODES = [
  "temperature",
  "quantity",
  "hygiene",
  "packaging",
  "punctuality",
  "menu",
] as const
export type CriterionCode = (typeof CRITERION_CODES)[number]

export const criterionLabels: Record<CriterionCode, string> = {
  temperature: "Temperatura",
  quantity: "Quantidade",
  hygiene: "Higiene",
  packaging: "Embalagem",
  punctuality: "Pontualidade",
  menu: "Cardápio combinado",
}
