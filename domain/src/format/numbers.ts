const decimalFormat = new Intl.NumberFormat("pt-BR", {
  maximumFractionDigits: 3,
})
const moneyFormat = new Intl.NumberFormat("pt-BR", {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
})

/** 1234.5 → "1.234,5" */
export function formatNumber(value: number): string {
  return decimalFormat.format(value)
}

/** 123456 → "1.234,56" */
export function formatAmount(cents: number): string {
  return moneyFormat.format(cents / 100)
}

/** 123456 → "R$ 1.234,56" */
export function formatCurrency(cents: number): string {
  return `R$ ${formatAmount(cents)}`
}

/** 10.5 → "10,5 L" */
export function formatLiters(liters: number): string {
  return `${formatNumber(liters)} L`
}

/** 0.1234 → "12,3%" */
export function formatPercent(fraction: number): string {
  return `${formatNumber(Math.round(fraction * 1000) / 10)}%`
}
