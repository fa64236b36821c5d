import { normalizeText } from "./normalizeText"

/** Removes case and accents, as the SQL function `to_search_key` does. */
export function toSearchKey(text: string): string {
  return normalizeText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
}

/** The registration 12.345-6 is also typed as 12345-6 or 123456. */
function removeSeparators(text: string): string {
  return text.replace(/[.-]/g, "")
}

/** An apostrophe also separates terms, since "D'Ávila" is typed in several ways. */
export function splitSearchTerms(searchText: string): string[] {
  return removeSeparators(toSearchKey(searchText))
    .split(/[ '‘’´`]/)
    .filter(Boolean)
}

/** Every term must occur, in any order: "ramos joao" finds João Ramos. */
export function matchesSearchTerms(
  searchKey: string,
  searchTerms: string[]
): boolean {
  return searchTerms.every((term) => removeSeparators(searchKey).includes(term))
}
