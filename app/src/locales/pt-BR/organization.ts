export const organization = {
  title: "Equipes e frentes",
  search: "Buscar frente ou equipe",
  inactiveSection: "Desativadas",
  frontCount: "{{frontCount}} frentes",
  deactivate: "Desativar",
  reactivate: "Reativar",
  noFronts: {
    title: "Nenhuma frente ainda",
    message:
      "Frente é o local de trabalho: uma fazenda, uma obra, a sede. Crie a primeira para montar as equipes.",
  },
  noMatches: {
    title: "Nada encontrado",
    message: "Confira o nome da frente ou da equipe.",
  },
  missingRecord: {
    title: "Cadastro não encontrado",
    message:
      "Ele não existe ou pertence a outra empresa. Volte e escolha na lista.",
  },
  front: {
    new: "Nova frente",
    edit: "Editar frente",
    editNamed: "Editar {{name}}",
    create: "Criar frente",
    created: "Frente criada",
    saved: "Frente salva",
    name: "Nome da frente",
    namePlaceholder: "Ex.: Fazenda Boa Vista",
    kind: "Tipo",
    kindHints: {
      external: "Trabalho em campo: fazenda, obra, talhão.",
      internal: "Dentro da empresa: sede, oficina, fábrica.",
    },
    changeSupplier: "Ver ou alterar quem atende a frente",
    deactivate: "Desativar frente",
    deactivateTitle: "Desativar frente?",
    deactivateMessage:
      "{{name}} deixa de receber equipes. Os pedidos anteriores continuam nos relatórios, e você pode reativá-la depois.",
    deactivated: "Frente desativada",
    reactivated: "Frente reativada",
    inactiveNotice: "Esta frente está desativada e não recebe equipes.",
  },
  missingSupplier: {
    none: "Escolha um restaurante para esta frente poder fazer pedidos.",
    inactive: "{{name}}: restaurante desativado. Reative-o ou escolha outro.",
    noUser:
      "{{name}}: ninguém recebe os pedidos. Conceda acesso a alguém de lá.",
    userOutOfScope:
      "{{name}}: ninguém vê os pedidos desta frente. Inclua-a no acesso de {{userName}}.",
  },
  team: {
    new: "Nova equipe",
    newInFront: "Nova equipe em {{name}}",
    edit: "Editar equipe",
    create: "Criar equipe",
    created: "Equipe criada",
    saved: "Equipe salva",
    name: "Nome da equipe",
    namePlaceholder: "Ex.: Plantio 1",
    nameHint: "Se for importar funcionários, use o nome que está na planilha.",
    needsFront: "Toda equipe trabalha em uma frente. Crie a frente primeiro.",
    moveHint:
      "Os funcionários vão junto. Os pedidos já feitos continuam em {{name}}.",
    supervisor: "Supervisor",
    noSupervisor: "Sem supervisor",
    supervisorHint: "Só aparece quem tem acesso à frente.",
    noSupervisorsHint:
      "A frente ainda não tem supervisores. Você pode escolher depois.",
    supervisorOutOfScope:
      "{{name}} não tem acesso a esta frente. Escolha outro supervisor, ou a equipe fica sem um.",
    chooseSupervisor:
      "Ninguém foi escolhido para esta equipe. Escolha o supervisor.",
    noSupervisorInFront:
      "Nenhum supervisor tem acesso a esta frente, então ninguém pode pedir para a equipe.",
    newSupervisor: "Novo supervisor",
    viewUsers: "Ver usuários",
    members: "Funcionários",
    addMember: "Adicionar funcionário",
    noMembers: "Ninguém nesta equipe",
    noMembersMessage:
      "Adicione alguém aqui ou mova pessoas de outra equipe na aba Funcionários.",
    noMembersInactiveMessage: "Reative a equipe para incluir funcionários.",
    deactivate: "Desativar equipe",
    deactivateTitle: "Desativar equipe?",
    deactivateMessage:
      "{{name}} deixa de aparecer para os supervisores. Os pedidos anteriores continuam nos relatórios, e você pode reativá-la depois.",
    deactivated: "Equipe desativada",
    reactivated: "Equipe reativada",
    inactiveNotice: "Esta equipe está desativada e não faz pedidos.",
  },
  suppliers: {
    title: "Restaurantes",
    emptyTitle: "Nenhum restaurante ainda",
    emptyMessage:
      "Cadastre quem prepara as refeições e escolha as frentes que ele atende.",
    sections: {
      serving: "Atendem esta frente",
      others: "Outros restaurantes",
      inactive: "Desativados",
    },
    noUser: "Ninguém recebe os pedidos",
    receivesOrders: "Recebe os pedidos",
    receivesNoOrders: "Não recebe os pedidos",
    ownPrices: "Preços próprios",
    frontHint:
      "Se mais de um recebe os pedidos, o supervisor escolhe. Para retirar um restaurante, abra-o e desmarque a frente.",
    add: "Incluir",
    addNamed: "Incluir {{name}}",
    added: "{{name}} agora atende esta frente",
  },
  supplier: {
    new: "Novo restaurante",
    edit: "Editar restaurante",
    create: "Cadastrar restaurante",
    created: "Restaurante cadastrado",
    saved: "Restaurante salvo",
    name: "Nome do restaurante",
    phone: "Telefone (opcional)",
    phonePlaceholder: "(00) 00000-0000",
    phoneHint: "Para o supervisor ligar se houver um problema.",
    fronts: "Frentes atendidas",
    frontsHint:
      "O restaurante marcado para uma frente tem preferência sobre o que atende todas.",
    prices: "Preços próprios (opcional)",
    pricesHint:
      "Em branco, vale o preço da empresa. Uma alteração vale só para novos pedidos.",
    companyPrice: "{{amount}} (preço da empresa)",
    users: "Quem recebe os pedidos",
    noUsers: "Ninguém ainda. Conceda acesso a alguém do restaurante.",
    addUser: "Conceder outro acesso",
    deactivate: "Desativar restaurante",
    deactivateTitle: "Desativar restaurante?",
    deactivateMessage:
      "{{name}} deixa de receber novos pedidos, e uma frente sem outro restaurante fica sem poder pedir. Os pedidos já enviados seguem normalmente.",
    deactivated: "Restaurante desativado",
    reactivated: "Restaurante reativado",
    inactiveNotice:
      "Este restaurante está desativado e não recebe novos pedidos.",
  },
  employee: {
    deactivate: "Desativar funcionário",
    deactivateTitle: "Desativar funcionário?",
    deactivateMessage:
      "{{name}} deixa de aparecer para os supervisores. Os pedidos já feitos não mudam, e você pode reativar o cadastro depois.",
    deactivated: "Funcionário desativado",
    reactivated: "Funcionário reativado",
    inactiveNotice: "Este cadastro está desativado e não entra em pedidos.",
  },
  frontsField: {
    allHint: "Inclui as que forem criadas depois",
    some: "Só algumas frentes",
    none: "Nenhuma frente cadastrada ainda.",
  },
  setup: {
    title: "Prepare o primeiro pedido",
    progress: "{{doneCount}} de {{stepCount}} passos concluídos",
    complete:
      "Tudo pronto! O supervisor já pode entrar e fazer o primeiro pedido.",
    steps: {
      prices: {
        title: "Preços das refeições",
        hint: "Quanto a empresa paga por café, almoço e jantar.",
        action: "Definir preços",
      },
      front: {
        title: "Primeira frente",
        hint: "O local de trabalho: uma fazenda, uma obra, a sede.",
        action: "Criar frente",
      },
      team: {
        title: "Primeira equipe",
        hint: "A turma que trabalha junta. Cada pedido é de uma equipe.",
        action: "Criar equipe",
      },
      employees: {
        title: "Funcionários",
        hint: "Quem recebe as refeições. Adicione um a um ou importe a planilha do RH.",
        action: "Adicionar funcionário",
      },
      supplier: {
        title: "Restaurante",
        hint: "Quem prepara as refeições da frente.",
        action: "Cadastrar restaurante",
      },
      restaurantUser: {
        title: "Acesso do restaurante",
        hint: "Quem recebe os pedidos no celular do restaurante. Basta o e-mail.",
        action: "Convidar restaurante",
      },
      supervisor: {
        title: "Acesso do supervisor",
        hint: "Quem faz os pedidos da equipe. Basta o e-mail.",
        action: "Convidar supervisor",
      },
    },
  },
} as const
