import { defineError } from "../errors/defineError"

type RefusedOrder = { orderId: string }

export const ratingErrors = {
  not_order_author: defineError<RefusedOrder>(
    403,
    () => "Só o supervisor que fez o pedido pode avaliá-lo."
  ),
  order_not_picked_up: defineError<RefusedOrder>(
    422,
    () => "Só é possível avaliar um pedido retirado."
  ),
  order_already_rated: defineError<RefusedOrder>(
    409,
    () => "Este pedido já foi avaliado."
  ),
}
