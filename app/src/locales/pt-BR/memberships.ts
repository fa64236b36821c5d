export const memberships = {
  title: "Usuários",
  search: "Buscar nome ou e-mail",
  roleFilter: "Perfil de acesso",
  add: "Novo acesso",
  ownName: "{{name}} (você)",
  empty: {
    title: "Nenhum usuário encontrado",
    message: "Tente outra busca ou outros filtros.",
  },
  onlyAdmin: {
    title: "Só você tem acesso",
    message:
      "Conceda acesso aos supervisores, que fazem os pedidos, e aos restaurantes, que os recebem.",
  },
  roleDescriptions: {
    supervisor: "Faz os pedidos das equipes e avalia as refeições",
    admin: "Cuida de funcionários, equipes, usuários e ajustes",
    management: "Acompanha o painel, os pedidos e os relatórios",
    restaurant: "Recebe e prepara os pedidos, e lê as avaliações",
    spectator: "Consulta pedidos e relatórios, sem alterar nada",
  },
  form: {
    editTitle: "Editar acesso",
    name: "Nome",
    email: "E-mail",
    emailHint: "A pessoa recebe neste e-mail as instruções para entrar.",
    fixedEmailHint: "Para trocar o e-mail, remova este acesso e conceda outro.",
    role: "Perfil",
    fronts: "Frentes",
    noSuppliers: "Cadastre um restaurante para conceder este acesso.",
    grant: "Conceder acesso",
    granted: "Acesso concedido",
    saved: "Acesso salvo",
    leavingAdmin: "Ao salvar, você deixa de administrar esta empresa.",
    assignedTeam: "Este supervisor assume a equipe {{name}}.",
    assignmentFailed:
      "Acesso concedido, mas falta escolher o supervisor na equipe.",
    unassignedTeams_one: "A equipe {{teamNames}} ficará sem supervisor.",
    unassignedTeams_other: "As equipes {{teamNames}} ficarão sem supervisor.",
  },
  removal: {
    action: "Remover acesso",
    other: {
      title: "Remover acesso?",
      message:
        "{{name}} deixa de acessar a empresa agora. Os pedidos e o histórico continuam como estão.",
    },
    self: {
      title: "Remover o seu acesso?",
      message:
        "Você deixa de acessar a empresa agora. Só outro administrador poderá conceder o acesso de novo.",
    },
    confirm: "Remover",
    removed: "Acesso removido",
  },
} as const
