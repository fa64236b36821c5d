import { formatCount } from "@matula/domain/format/counts"
import { formatDate } from "@matula/domain/format/dates"
import { formatList } from "@matula/domain/format/formatList"
import {
  getMealQuantity,
  listIncludedMeals,
} from "@matula/domain/orders/quantities"

import type { MailMessage } from "../mail/Mailer"
import { type PendingOrder, REMINDER_DELAY_MINUTES } from "./listDueReminders"

/** Leaves out the note and the team's name, which may name employees. */
function describeOrder(order: PendingOrder): string {
  const mealCounts = listIncludedMeals(order).map((meal) =>
    formatCount(getMealQuantity(order, meal), meal)
  )
  return [
    `Pedido nº ${order.orderNumber} · ${order.companyName} · ${order.frontName}`,
    `Retirada em ${formatDate(order.serviceDate)}, às ${order.requestedTime}`,
    formatList(mealCounts),
  ].join("\n")
}

export function composeReminderMessage(
  email: string,
  orders: PendingOrder[],
  publicUrl: string | undefined
): MailMessage {
  const verb = orders.length === 1 ? "aguarda" : "aguardam"
  const summary = `${formatCount(orders.length, "order")} ${verb} preparo`
  return {
    to: email,
    subject: `${summary} no Matula`,
    text: [
      `${summary} há mais de ${REMINDER_DELAY_MINUTES} minutos:`,
      ...orders.map(describeOrder),
      "Abra a Fila no Matula e toque em “Iniciar preparo”.",
      publicUrl,
    ]
      .filter(Boolean)
      .join("\n\n"),
  }
}
