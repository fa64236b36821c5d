import { toSearchKey } from "../text/search"

// "nº 1042", "n.º 1042", "no 1042", "número 1042", "pedido #1042" or "1.042".
const ORDER_NUMBER_PATTERN =
  /^(?:pedido)?[ :]*(?:n[º°o.]*|n(?:um|ro?)\.?|numero|#)?[ :]*(\d{1,9}|\d{1,3}(?:\.\d{3}){1,2})$/
// "matrícula 00298" or "mat. 298".
const REGISTRATION_PATTERN = /^(?:matricula[ :]*|mat[.: ]+)(\S*\d\S*)$/

/** An order matches when it meets any of the fields that are set. */
export type OrderSearch = {
  orderNumber?: number
  /** A whole registration, in the form of a search key. */
  registration?: string
  /** Parts of an employee's name or registration. */
  text?: string
}

export function parseOrderSearch(searchText: string): OrderSearch {
  const searchKey = toSearchKey(searchText)
  const registration = searchKey.match(REGISTRATION_PATTERN)?.[1]
  if (registration) {
    return { registration }
  }
  const number = searchKey.match(ORDER_NUMBER_PATTERN)?.[1]
  if (!number) {
    return { text: searchKey }
  }
  if (searchKey.startsWith("0")) {
    return { registration: searchKey }
  }
  // "1042" and "N1042" can also be registrations.
  return {
    orderNumber: Number(number.replaceAll(".", "")),
    registration: searchKey,
  }
}
