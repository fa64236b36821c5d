import { strFromU8, type Unzipped, unzipSync, zipSync } from "fflate"
import mapValues from "lodash/mapValues"
import pickBy from "lodash/pickBy"
import PizZip from "pizzip"
import type { WorkBook } from "xlsx"

import { parseBytes } from "../parseBytes"
import { WorkbookError } from "../WorkbookError"
import type { WorkbookReader } from "../WorkbookReader"
import { markHiddenOdsSheets } from "./markHiddenOdsSheets"
import { truncateEntries } from "./truncateEntries"

/** An .xlsx has an entry for each sheet; an .ods has one for all of them. */
const SHEET_PATH_PATTERN = /^(xl\/worksheets\/[^/]+|content)\.xml$/

function parseEntries(entries: Unzipped, odsXml: string | undefined): WorkBook {
  // Uncompressed, because the xlsx library may never finish inflating damaged data.
  const bytes = zipSync(entries, { level: 0 })
  if (!odsXml) {
    return parseBytes(bytes)
  }
  // The library misses a number format that an .ods cell inherits from its
  // column, so only the saved text has the leading zeros.
  const workbook = parseBytes(bytes, { cellText: true })
  markHiddenOdsSheets(workbook, odsXml)
  return workbook
}

/** Throws for a damaged archive. Neither fflate nor xlsx verifies checksums. */
function verifyChecksums(bytes: Uint8Array): void {
  new PizZip().load(bytes, { checkCRC32: true })
}

/** Opens an .xlsx or .ods file. */
export function openArchive(bytes: Uint8Array): WorkbookReader {
  const entries = unzipSync(bytes)
  const odsManifest = entries["META-INF/manifest.xml"]
  if (odsManifest && strFromU8(odsManifest).includes("encryption-data")) {
    throw new WorkbookError({ code: "password_protected" })
  }
  const sheetXmlByPath = mapValues(
    pickBy(entries, (_content, path) => SHEET_PATH_PATTERN.test(path)),
    (content) => strFromU8(content)
  )
  const odsXml = sheetXmlByPath["content.xml"]

  return {
    parseHead(rowCount) {
      const head = truncateEntries(entries, sheetXmlByPath, rowCount)
      return head && parseEntries(head, odsXml)
    },
    parseAll() {
      verifyChecksums(bytes)
      return parseEntries(entries, odsXml)
    },
  }
}
