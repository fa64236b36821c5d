export const notifications = {
  title: "Notificações",
  channels: {
    newOrders: "Novos pedidos",
    updates: "Andamento e avaliações",
  },
  titles: {
    newOrder: "Novo pedido nº {{orderNumber}}",
    cancelled: "Pedido nº {{orderNumber}} cancelado",
    rated: "Pedido nº {{orderNumber}} avaliado",
    ready: "Pedido nº {{orderNumber}} pronto para retirada",
  },
  statuses: {
    granted: "Ativadas",
    undetermined: "Toque para receber avisos dos pedidos",
    denied: "Bloqueadas nas configurações",
    unsupported: "Neste navegador, os avisos aparecem só com o Matula aberto",
  },
  notices: {
    undetermined: "Ative as notificações para saber de cada pedido na hora",
    denied:
      "As notificações estão bloqueadas nas configurações. A fila se atualiza enquanto estiver aberta.",
    unsupported:
      "Este navegador não mostra notificações. Deixe a fila aberta: cada pedido chega com um aviso e um som.",
  },
} as const
