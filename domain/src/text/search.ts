import { normalizeText } from "./normalizeText"

/** Removes case and accents, as the SQL function `to_search_key` does. */
export function toSearchKey(text: string): string {
  return normalizeText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
}

/** An apostrophe also separates terms, since "D'Ávila" is typed in several ways. */
export function splitSearchTerms(searchText: string): string[] {
  return toSearchKey(searchText)
    .split(/[ '‘’´`]/)
    .filter(Boolean)
}

/** Every term must occur, in any order: "ramos joao" finds João Ramos. */
export function matchesSearchTerms(
  searchKey: string,
  searchTerms: string[]
): boolean {
  return searchTerms.every((term) => searchKey.includes(term))
}
