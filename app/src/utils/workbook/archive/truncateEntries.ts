import { strFromU8, strToU8, type Unzipped } from "fflate"

const SHARED_STRINGS_PATH = "xl/sharedStrings.xml"

const ODS_SHEET_END = "</table:table>"
const ROW_END_PATTERN = /<\/(\w+:)?(table-)?row>/
const VALUE_END_PATTERN = /<\/(\w+:)?(v|is|p)>/
const SHARED_STRING_END_PATTERN = /<\/(\w+:)?si>/
const SHARED_STRING_INDEX_PATTERN = /t=["']s["'][^>]*>\s*<(?:\w+:)?v>(\d+)/g

/** Keeps the elements before the one at `index`, and what follows the last one. */
function dropElements(xml: string, endTag: string, index: number): string {
  const head = xml.split(endTag, index).join(endTag)
  return head + xml.slice(Math.max(head.length, xml.lastIndexOf(endTag)))
}

function truncateSheet(xml: string, rowCount: number): string {
  const [endTag = "</row>"] = xml.match(ROW_END_PATTERN) ?? []
  let filledRowCount = 0
  for (const [index, row] of xml.split(endTag).entries()) {
    if (VALUE_END_PATTERN.test(row)) {
      filledRowCount += 1
    }
    if (filledRowCount > rowCount) {
      return dropElements(xml, endTag, index)
    }
  }
  return xml
}

/** Keeps the strings up to the last one that `sheetsXml` refers to. */
function truncateSharedStrings(xml: string, sheetsXml: string): string {
  const [endTag = "</si>"] = xml.match(SHARED_STRING_END_PATTERN) ?? []
  let lastIndex = 0
  for (const [, index] of sheetsXml.matchAll(SHARED_STRING_INDEX_PATTERN)) {
    lastIndex = Math.max(lastIndex, Number(index))
  }
  return dropElements(xml, endTag, lastIndex + 1)
}

/**
 * Keeps the first `rowCount` filled rows of each sheet. Returns null when none
 * has more. `sheetXmlByPath` is the text of the entries that hold sheets.
 */
export function truncateEntries(
  entries: Unzipped,
  sheetXmlByPath: Record<string, string>,
  rowCount: number
): Unzipped | null {
  const sheetEntries = Object.entries(sheetXmlByPath).map(([path, xml]) => {
    const headXml = xml
      .split(ODS_SHEET_END)
      .map((sheetXml) => truncateSheet(sheetXml, rowCount))
      .join(ODS_SHEET_END)
    return { path, headXml, isTruncated: headXml.length < xml.length }
  })
  if (!sheetEntries.some((entry) => entry.isTruncated)) {
    return null
  }

  const head = { ...entries }
  for (const { path, headXml } of sheetEntries) {
    head[path] = strToU8(headXml)
  }
  const sharedStrings = entries[SHARED_STRINGS_PATH]
  if (sharedStrings) {
    const sheetsXml = sheetEntries.map((entry) => entry.headXml).join("")
    head[SHARED_STRINGS_PATH] = strToU8(
      truncateSharedStrings(strFromU8(sharedStrings), sheetsXml)
    )
  }
  return head
}
