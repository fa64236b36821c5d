export const imports = {
  title: "Importar funcionários",
  reviewSubtitle: "Confira antes de confirmar",
  pickFile: "Escolher planilha",
  pickAnotherFile: "Escolher outra planilha",
  pickFailed: "Não foi possível abrir os arquivos deste aparelho.",
  changeFile: "Trocar",
  changeFileLabel: "Trocar de planilha",
  unnamedFile: "Planilha",
  sheetName: "Aba {{name}}",
  rowCount_one: "1 linha",
  rowCount_other: "{{count, number}} linhas",
  overRowLimit: "Passa do limite de {{maxRows, number}}",
  rowNumber: "Linha {{rowNumber}}",
  unnamedRow: "Sem nome",
  guide: {
    title: "Use a planilha do RH como ela é",
    message:
      "Basta ter estas três colunas, em qualquer ordem. Você confere tudo antes de confirmar.",
    example: {
      registration: "00412",
      fullName: "Maria da Silva",
      teamName: "Plantio 1",
    },
    limits:
      "Títulos como Chapa, Colaborador e Setor também valem. Arquivo .xlsx, .xls ou .ods, com até {{maxRows, number}} linhas e {{maxMegabytes}} MB.",
  },
  template: {
    action: "Baixar planilha modelo",
    hint: "Com a lista das suas equipes",
    fileName: "modelo-funcionarios.xlsx",
    employeeSheet: "Funcionários",
    teamSheet: "Equipes",
    teamHeader: "Equipes cadastradas",
  },
  history: {
    title: "Importações anteriores",
    empty: "Cada importação fica guardada aqui, com as linhas rejeitadas.",
    created_one: "1 novo",
    created_other: "{{count, number}} novos",
    updated_one: "1 atualizado",
    updated_other: "{{count, number}} atualizados",
    rejected_one: "1 rejeitado",
    rejected_other: "{{count, number}} rejeitados",
  },
  progress: {
    reading: "Lendo a planilha…",
    checking: "Conferindo as linhas…",
    importing: "Importando…",
  },
  counts: {
    created_zero: "Novos",
    created_one: "Novo",
    created_other: "Novos",
    updated_zero: "Atualizados",
    updated_one: "Atualizado",
    updated_other: "Atualizados",
    withErrors: "Com erro",
    rejected_zero: "Rejeitados",
    rejected_one: "Rejeitado",
    rejected_other: "Rejeitados",
  },
  preview: {
    filter: "Linhas exibidas",
    allRows: "Todos",
    created: "Novo",
    unchanged: "Sem mudanças",
    renamed: "Antes: {{fullName}}",
    moved: "De {{oldTeamName}} para {{newTeamName}}",
    staysInactive: "Continua desativado",
    confirm_zero: "Nenhuma linha para importar",
    confirm_one: "Importar 1 funcionário",
    confirm_other: "Importar {{count, number}} funcionários",
    unconfirmed:
      "Não foi possível confirmar a importação. Tente de novo: ninguém será duplicado.",
  },
  missingTeams: {
    notice_one: "Criar a equipe que falta",
    notice_other: "Criar as {{count, number}} equipes que faltam",
    title: "Criar equipes",
    selectAll: "Marcar todas",
    clearAll: "Desmarcar todas",
    create_zero: "Marque as equipes",
    create_one: "Criar 1 equipe",
    create_other: "Criar {{count, number}} equipes",
    created_one: "1 equipe criada",
    created_other: "{{count, number}} equipes criadas",
    chooseFront: "Escolha a frente.",
    needsFront: "Crie uma frente para receber as equipes da planilha",
  },
  result: {
    title: "Importação",
    done: "Importação concluída",
    rejectedTitle: "Linhas rejeitadas",
    rejectedHint:
      "Corrija estas linhas na planilha e importe-a de novo. Ninguém será duplicado.",
    noRejections: "Todas as linhas da planilha foram importadas.",
    openEmployees: "Ver funcionários",
  },
  problems: {
    title: "Não foi possível ler a planilha",
    read_failed:
      "O arquivo não pôde ser aberto. Confira a sua conexão e escolha-o de novo.",
    file_too_large:
      "O arquivo passa do limite de {{maxMegabytes}} MB. Apague as abas, colunas e imagens que sobram e salve como .xlsx.",
    empty_file:
      "O arquivo está vazio. Exporte a planilha de novo e salve como .xlsx.",
    unsupported_format:
      "O conteúdo do arquivo não é .xlsx, .xls nem .ods: pode ser CSV, HTML ou outro formato. Abra-o no Excel e salve como .xlsx.",
    password_protected:
      "O arquivo é protegido por senha. Abra-o no Excel, remova a senha e salve como .xlsx.",
    damaged_file:
      "O arquivo está danificado ou incompleto. Baixe-o de novo, ou abra-o no Excel e salve como .xlsx.",
    no_rows: "Não há nenhum funcionário abaixo dos títulos das colunas.",
    too_many_rows:
      "A planilha passa do limite de {{maxRows, number}} linhas. Divida-a em arquivos menores.",
    missing_columns_one:
      "Falta a coluna {{columnNames}}. Acrescente-a ou dê esse título à coluna certa.",
    missing_columns_other:
      "Faltam as colunas {{columnNames}}. Escreva esses títulos em uma linha acima dos dados.",
    repeated_column:
      "Na aba {{sheetName}}, as colunas {{columnLetters}} têm o mesmo título, “{{columnName}}”. Deixe esse título só na coluna certa.",
    several_sheets:
      "Mais de uma aba tem funcionários. Qual você quer importar?",
    date_cell:
      "Na aba {{sheetName}}, a célula {{cellAddress}} tem uma data no lugar da matrícula ou da equipe. Formate-a como Texto e digite o valor de novo.",
    inexact_number:
      "Na aba {{sheetName}}, a célula {{cellAddress}} tem um número decimal ou longo demais, que pode ter perdido dígitos. Formate-a como Texto e digite o valor de novo.",
  },
} as const
