import { expect, it } from "vitest"

import { matchesSearchTerms, splitSearchTerms, toSearchKey } from "../search"

const searchKey = toSearchKey("João Batista Ramos 00298")

it.each(["joao", "JOÃO", "0298", " ramos  joão "])(
  "matches João Batista Ramos, 00298 with %j",
  (searchText) => {
    const searchTerms = splitSearchTerms(searchText)

    expect(matchesSearchTerms(searchKey, searchTerms)).toBe(true)
  }
)

it("does not match when one term is absent", () => {
  const searchTerms = splitSearchTerms("joao souza")

  expect(matchesSearchTerms(searchKey, searchTerms)).toBe(false)
})

it.each([
  ["D'Ávila", "d’avila"],
  ["D’Ávila", "d'avila"],
  ["Sant´Ana", "sant'ana"],
  ["Sant'Ana", "sant`ana"],
])("matches %s with the other apostrophe in %s", (name, searchText) => {
  const searchTerms = splitSearchTerms(searchText)

  expect(matchesSearchTerms(toSearchKey(name), searchTerms)).toBe(true)
})

it.each(["12345-6", "123456", "12.345"])(
  "matches registration 12.345-6 by %s",
  (searchText) => {
    const searchTerms = splitSearchTerms(searchText)

    expect(matchesSearchTerms("ana lima 12.345-6", searchTerms)).toBe(true)
  }
)
