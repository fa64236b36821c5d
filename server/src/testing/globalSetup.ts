import type { TestProject } from "vitest/node"

import { createTemporaryDatabase } from "../../../dev/server/databaseAdministration"
import { createDatabase } from "../database/createDatabase"
import { migrateDatabase } from "../database/migrateDatabase"

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string
  }
}

/** Migrates the template that each test file clones. Returns its teardown. */
export default async function createTemplateDatabase(
  project: TestProject
): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase()
  const db = createDatabase(template.url)
  await migrateDatabase(db)
  await db.destroy()
  project.provide("templateDatabaseName", template.name)
  return template.drop
}
