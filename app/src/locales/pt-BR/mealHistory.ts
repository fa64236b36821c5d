export const mealHistory = {
  title: "Histórico de refeições",
  periodCost: "Custo no período",
  notPickedUp: "Inclui {{amount}} a retirar",
  cancelled_one: "Não inclui {{count}} pedido cancelado",
  cancelled_other: "Não inclui {{count}} pedidos cancelados",
  guest: "Outra equipe",
  empty: {
    title: "Nenhuma refeição ainda",
    message: "As refeições aparecem aqui quando a pessoa entra em um pedido.",
    periodTitle: "Nenhuma refeição neste período",
    lastOrder: "O último pedido com esta pessoa é de {{date}}.",
    showMonth: "Ver {{month}}",
  },
} as const
