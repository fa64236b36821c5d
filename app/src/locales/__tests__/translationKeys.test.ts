import "locales/i18n"

import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import i18next from "i18next"

const SOURCE_DIRECTORY = path.resolve(__dirname, "../..")
const TEST_FILE_PATTERN = /__tests__|^testing/
const KEY_LITERAL_PATTERN = /(?<=["`])\w+\.(\w|\.|\$\{[^}]+\})+(?=["`])/g

function listKeys(catalogue: object): string[] {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === "string"
      ? name
      : listKeys(value).map((key) => `${name}.${key}`)
  )
}

function listKeyLiterals(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => /\.tsx?$/.test(file) && !TEST_FILE_PATTERN.test(file))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8"))
    .flatMap((source) => source.match(KEY_LITERAL_PATTERN) ?? [])
}

/** A `${…}` matches any name. A key may add a child, a plural or a context. */
function buildKeyPattern(literal: string): RegExp {
  const source = literal.replace(/\$\{[^}]+\}/g, "\\w+").replaceAll(".", "\\.")
  return new RegExp(`^${source}([._]|$)`)
}

it("has no translation key that the source does not use", () => {
  const keys = listKeys(i18next.getResourceBundle("pt-BR", "translation"))
  const patterns = listKeyLiterals().map(buildKeyPattern)

  const unusedKeys = keys.filter(
    (key) => !patterns.some((pattern) => pattern.test(key))
  )

  expect(keys).toContain("orders.title")
  expect(unusedKeys).toEqual([])
})
