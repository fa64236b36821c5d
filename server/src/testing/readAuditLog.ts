import { db } from "./testServer"

/** The company's audit entries, oldest first. */
export function readAuditLog(companyId: string) {
  return db
    .selectFrom("auditEntries")
    .select(["userName", "kind", "action", "subjectName", "changes"])
    .where("companyId", "=", companyId)
    .orderBy("id")
    .execute()
}
