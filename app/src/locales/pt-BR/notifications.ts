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
  service: {
    title: "Recebendo pedidos",
    description: "O Matula avisa a cada novo pedido.",
    setting: "Receber com a tela apagada",
    running: "Gasta mais bateria: deixe o celular no carregador.",
    paused: "Pausado: os avisos só chegam com o Matula aberto.",
  },
  battery: {
    title: "Economia de bateria",
    message:
      "Com a tela apagada, o Android pode desligar o Matula. Para receber todos os pedidos, nas configurações:",
    listStep: "1. Mostre “Todos os apps”",
    appStep: "2. Toque em “Matula”",
    optionStep: "3. Escolha “Não otimizar”",
    hint: "Em alguns celulares, a opção se chama “Sem restrições”.",
    openSettings: "Abrir configurações",
  },
  notices: {
    batteryOptimized:
      "A economia de bateria pode atrasar os avisos. Veja como liberar.",
    paused: "Avisos com a tela apagada estão pausados. Toque para retomar.",
    readyAlert: "Ative as notificações para saber quando o pedido ficar pronto",
    undetermined: "Ative as notificações para saber de cada pedido na hora",
    denied:
      "As notificações estão bloqueadas nas configurações. A fila se atualiza enquanto estiver aberta.",
    unsupported:
      "Este navegador não mostra notificações. Deixe a fila aberta: cada pedido chega com um aviso e um som.",
  },
} as const
