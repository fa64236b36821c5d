import { formatList } from "@matula/domain/format/formatList"
import { mealLabels, orderTypeLabels } from "@matula/domain/format/labels"
import { formatCurrency, formatLiters } from "@matula/domain/format/numbers"
import { MEALS, ORDER_TYPES } from "@matula/domain/orders/enums"
import type { Settings } from "@matula/domain/settings/schemas"

import type { AuditFields } from "../audit/recordChanges"

export function describeSettings(settings: Settings): AuditFields {
  const { pricesCents, iceOrderTypes } = settings
  const fields: AuditFields = {}

  for (const meal of MEALS) {
    fields[`Preço do ${mealLabels[meal].toLowerCase()}`] =
      pricesCents && formatCurrency(pricesCents[meal])
  }
  fields["Gelo por pessoa"] = formatLiters(settings.iceLitersPerPerson)
  fields["Tamanho do garrafão"] = formatLiters(settings.bottleLiters)
  fields["Tipos de pedido com gelo"] =
    formatList(iceOrderTypes.map((type) => orderTypeLabels[type])) || "Nenhum"
  for (const type of ORDER_TYPES) {
    fields[`Refeições (${orderTypeLabels[type]})`] = formatList(
      settings.mealsByType[type].map((meal) => mealLabels[meal])
    )
    fields[`Horário de retirada (${orderTypeLabels[type]})`] =
      settings.requestedTimeByType[type]
  }
  return fields
}
