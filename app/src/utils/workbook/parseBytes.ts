import { read, set_cptable, type WorkBook } from "xlsx"
import * as codePages from "xlsx/dist/cpexcel.full"

// An .xls from before Excel 97 stores its text in a Windows code page.
set_cptable(codePages)

/** `cellText` formats every cell, unused dates and amounts included, which is slow. */
export function parseBytes(
  bytes: Uint8Array,
  { cellText } = { cellText: false }
): WorkBook {
  return read(bytes, {
    // The default type, "array", copies an .xls stream byte by byte.
    type: "buffer",
    dense: true,
    cellNF: true,
    cellHTML: false,
    cellText,
    // With formulas, one that was saved without its result would read as 0.
    cellFormula: false,
  })
}
