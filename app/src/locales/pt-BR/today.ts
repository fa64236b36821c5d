export const today = {
  title: "Hoje",
  scheduledTitle: "Agendar",
  date: "Data do pedido",
  switchTeam: "Trocar de equipe",
  teamSheetTitle: "Frente e equipe",
  ownTeam: "sua equipe",
  orderType: "Tipo de pedido",
  selectAll: "Marcar todos",
  presentCount_zero: "Ninguém disponível",
  presentCount_one: "{{selectedCount, number}} de 1 presente",
  presentCount_other:
    "{{selectedCount, number}} de {{count, number}} presentes",
  repeatLast: "Repetir último",
  alreadyOrdered: "Já está no pedido nº\u00a0{{orderNumber}}",
  allOrdered_one: "Todos já estão no pedido nº\u00a0{{orderNumbers}}",
  allOrdered_other: "Todos já estão nos pedidos nº\u00a0{{orderNumbers}}",
  leftTeam: "Não está mais nesta equipe",
  review: "Revisar pedido",
  selectPeople: "Marque os presentes",
  noPrices:
    "Os preços das refeições ainda não foram definidos. Fale com o seu administrador.",
  noSupplier:
    "Nenhum restaurante recebe os pedidos desta frente. Fale com o seu administrador.",
  tooManyPeople:
    "Um pedido pode ter até {{limit, number}} pessoas. Desmarque algumas e faça outro pedido para elas.",
  awaitingPickup_one: "1 retirada aguarda confirmação",
  awaitingPickup_other: "{{count, number}} retiradas aguardam confirmação",
  awaitingManyPickups: "Mais de {{count}} retiradas aguardam confirmação",
  pickupListTitle: "Aguardando retirada",
  empty: {
    noTeamsTitle: "Nenhuma equipe nas suas frentes",
    noTeamsMessage: "Peça ao administrador para cadastrar a sua equipe.",
    noPeopleTitle: "Equipe sem funcionários",
    noPeopleMessage:
      "Peça ao administrador para cadastrar as pessoas desta equipe.",
    noGuestsMessage:
      "As outras equipes das suas frentes não têm funcionários. Fale com o seu administrador.",
    noMatchTitle: "Ninguém encontrado",
    noMatchMessage: "Confira o nome ou a matrícula.",
  },
  guests: {
    action: "Adicionar pessoa de outra equipe",
    search: "Buscar em outras equipes",
    title: "Outras equipes",
    subtitle: "O custo fica com a equipe {{teamName}}",
  },
  reviewSheet: {
    title: "Pedido para {{people}}",
    chooseSupplier: "Escolha o restaurante",
    pickupAt: "Retirada às",
    timeLabel: "Horário de retirada",
    invalidTime: "Informe um horário entre 00:00 e 23:59.",
    timeAdjusted: "O horário padrão, {{time}}, já passou. Confira a retirada.",
    timePassed: "Este horário já passou. O pedido vai chegar atrasado.",
    note: "Observação para o restaurante",
    repeatedMeal_one:
      "{{names}} já tem {{meals}} no pedido nº\u00a0{{orderNumber}} ({{type}}).",
    repeatedMeal_other:
      "{{count, number}} pessoas já têm {{meals}} no pedido nº\u00a0{{orderNumber}} ({{type}}): {{names}}.",
    moreNames: "mais {{count, number}}",
    showAllNames: "Ver todos os nomes",
    submit: "Enviar pedido",
  },
  failures: {
    notSent: "Sem conexão — pedido não enviado",
    unconfirmed: "Não foi possível confirmar o envio",
    draftKept: "O rascunho está salvo. Tentar de novo não duplica o pedido.",
    removePeople_one: "Remover 1 pessoa do pedido",
    removePeople_other: "Remover {{count, number}} pessoas do pedido",
  },
  unsentDraft: {
    unconfirmed: "Não foi possível confirmar o envio: {{description}}.",
    expired: "Rascunho não enviado: {{description}}.",
    sending: "Enviando…",
    useToday: "Usar hoje",
    moved: "Rascunho pronto para revisar em {{teamName}} · {{type}}",
    discard: "Descartar rascunho",
    discardTitle: "Descartar o rascunho?",
  },
  confirmation: {
    cancelled: "Este pedido foi cancelado depois do envio.",
    edited_zero:
      "Este pedido já tinha sido enviado. As alterações feitas depois não entraram nele.",
    edited_one:
      "Este pedido já tinha sido enviado. 1 pessoa marcada depois ficou em um novo rascunho.",
    edited_other:
      "Este pedido já tinha sido enviado. {{count, number}} pessoas marcadas depois ficaram em um novo rascunho.",
    track: "Acompanhar pedido",
  },
} as const
