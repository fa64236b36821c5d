export const settings = {
  title: "Ajustes",
  saved: "Ajustes salvos",
  onlyNewOrders:
    "Uma alteração vale só para novos pedidos. Os já enviados não mudam.",
  prices: {
    title: "Preços das refeições",
    define: "Definir preços",
    missing: "Sem os preços, os supervisores não conseguem fazer pedidos.",
    hint: "Valor de cada porção. Um restaurante com preço próprio usa o dele.",
  },
  ice: {
    title: "Gelo",
    perPerson: "Gelo por pessoa",
    bottle: "Tamanho do garrafão",
    orderTypes: "Tipos de pedido com gelo",
    unit: "litros",
    summary: { perPerson: "Por pessoa", bottle: "Garrafão" },
  },
  orderTypes: {
    title: "Tipos de pedido",
    formSubtitle: "Tipo de pedido",
    meals: "Refeições",
    includeIce: "Incluir {{liters}} de gelo por pessoa",
    requestedTime: "Horário de retirada",
    requestedTimeHint: "O supervisor pode mudá-lo em cada pedido.",
    summary: "{{items}} · retirada às {{time}}",
  },
  example: {
    title: "Exemplo · {{orderType}}",
    text: "{{people}}: {{items}}",
    ice: "{{liters}} de gelo em {{bottles}}",
    incomplete: "Preencha os campos para ver um pedido de exemplo.",
  },
  suppliers: {
    title: "Restaurantes",
    summary: "Telefones, frentes e preços próprios",
  },
  auditLog: {
    title: "Histórico de alterações",
    summary: "Quem mudou o quê, e quando",
  },
} as const
