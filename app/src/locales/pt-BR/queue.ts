export const queue = {
  title: "Fila",
  connection: {
    connected: "Recebendo pedidos",
    connecting: "Conectando…",
    offline: "Sem conexão",
  },
  toPrepare: "A preparar hoje",
  bottles_zero: "Garrafões",
  bottles_one: "Garrafão",
  bottles_other: "Garrafões",
  sections: {
    pending: "Pendentes",
    preparing: "Em preparo",
    ready: "Prontos",
    upcoming: "Próximos dias",
    earlier: "Dias anteriores",
  },
  pickup: "retirada",
  awaitingPickup: "Aguardando o supervisor confirmar a retirada.",
  showNames_one: "Ver 1 nome",
  showNames_other: "Ver {{count, number}} nomes",
  hideNames: "Ocultar nomes",
  otherCompanies_one: "1 pedido pendente em outra empresa",
  otherCompanies_other:
    "{{count, number}} pedidos pendentes em outras empresas",
  empty: {
    title: "Nada na fila de hoje",
    message: "Os pedidos aparecem aqui assim que os supervisores os enviam.",
  },
} as const
