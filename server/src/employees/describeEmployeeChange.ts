import type { Employee } from "@matula/domain/employees/schemas"

import type { AuditFields, Change } from "../audit/recordChanges"

function toAuditFields(employee: Employee): AuditFields {
  return {
    Nome: employee.fullName,
    Matrícula: employee.registration,
    Equipe: employee.teamName,
    Situação: employee.active ? "Ativo" : "Desativado",
  }
}

/** `fileName` is the spreadsheet whose import made the change. */
export function describeEmployeeChange(
  before: Employee | null,
  after: Employee,
  fileName: string | null = null
): Change {
  return {
    kind: "employee",
    subjectId: after.id,
    subjectName: after.fullName,
    before: before && toAuditFields(before),
    after: { ...toAuditFields(after), Planilha: fileName },
  }
}
