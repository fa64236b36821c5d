import type { Role } from "../access/roles"
import type { FrontKind } from "../fronts/schemas"
import type { Meal, OrderStatus, OrderType } from "../orders/enums"

export const roleLabels: Record<Role, string> = {
  supervisor: "Supervisor",
  admin: "Administrador",
  management: "Gestão operacional",
  restaurant: "Restaurante",
  spectator: "Espectador",
}

export const frontKindLabels: Record<FrontKind, string> = {
  external: "Externa",
  internal: "Interna",
}

export const orderTypeLabels: Record<OrderType, string> = {
  field: "Campo",
  office: "Escritório",
  lodging: "Alojamento",
  dinner: "Jantar",
}

export const mealLabels: Record<Meal, string> = {
  coffee: "Café",
  lunch: "Almoço",
  dinner: "Jantar",
}

export const mealPluralLabels: Record<Meal, string> = {
  coffee: "Cafés",
  lunch: "Almoços",
  dinner: "Jantares",
}

export const orderStatusLabels: Record<OrderStatus, string> = {
  pending: "Pendente",
  preparing: "Em preparo",
  ready: "Pronto",
  picked_up: "Retirado",
  cancelled: "Cancelado",
}
