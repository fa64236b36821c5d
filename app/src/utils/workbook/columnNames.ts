export const FIELDS = ["registration", "fullName", "teamName"] as const
export type Field = (typeof FIELDS)[number]

/** The headers of each field's column, in order of preference. */
export const columnNames = {
  registration: [
    "Matrícula",
    "Chapa",
    "RE",
    "Registro",
    "Cadastro",
    "Registration",
    "Nº matrícula",
    "Nº da matrícula",
    "Matr.",
    "Mat.",
  ],
  fullName: [
    "Nome completo",
    "Nome",
    "Nome do funcionário",
    "Funcionário",
    "Colaborador",
    "Full name",
    "Nome funcionário",
    "Nome do colaborador",
    "Nome do empregado",
    "Empregado",
    "Name",
  ],
  teamName: [
    "Equipe",
    "Turma",
    "Seção",
    "Setor",
    "Lotação",
    "Team",
    "Nome da equipe",
  ],
} as const satisfies Record<Field, readonly string[]>
