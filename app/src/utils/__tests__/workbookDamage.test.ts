import { HEADER, writeRows } from "testing/workbooks"

import { parseEmployeeWorkbook } from "../parseEmployeeWorkbook"
import { ADRIANA_CELLS, CICERO_CELLS, getProblem } from "./support"

const TABLE = [HEADER, ADRIANA_CELLS, CICERO_CELLS]

it.each(["xlsx", "xls", "biff2", "ods"] as const)(
  "refuses a truncated %s file",
  (bookType) => {
    const bytes = Buffer.from(writeRows(TABLE, bookType))

    expect(getProblem(bytes.subarray(0, bytes.length * 0.75))).toEqual({
      code: "damaged_file",
    })
  }
)

it.each(["xlsx", "ods"] as const)(
  "refuses an .%s with one altered digit",
  (bookType) => {
    const bytes = Buffer.from(writeRows(TABLE, bookType))
    bytes.write("9", bytes.indexOf("00412"))

    expect(getProblem(bytes)).toEqual({ code: "damaged_file" })
  }
)

describe("an .xls", () => {
  /** The LabelSst record of cell A3: type, length, row index and column index. */
  const CELL_A3 = "fd000a0002000000"

  it.each([
    ["zeros", "00".repeat(28)],
    ["an unknown record", "f3a12600"],
    ["a record that is too long", "fd002600"],
    ["a misaligned EOF record", "0a000200"],
  ])("is refused when a row starts with %s", (_damage, hexBytes) => {
    const bytes = Buffer.from(writeRows(TABLE, "xls"))
    bytes.write(hexBytes, bytes.indexOf(CELL_A3, "hex"), "hex")

    expect(getProblem(bytes)).toEqual({ code: "damaged_file" })
  })

  it("is refused when part of its text is zeroed", () => {
    const bytes = Buffer.from(writeRows(TABLE, "xls"))
    const offset = bytes.indexOf(Buffer.from("Alves", "utf16le"))
    bytes.fill(0, offset, offset + 6)

    expect(getProblem(bytes)).toEqual({ code: "damaged_file" })
  })

  it("is refused when its allocation table is zeroed", () => {
    const bytes = writeRows(TABLE, "xls").fill(0, 512, 1024)

    expect(getProblem(bytes)).toEqual({ code: "damaged_file" })
  })

  it("is read with the empty record that some programs write", () => {
    const bytes = Buffer.from(writeRows(TABLE, "xls"))
    // Replaces CalcDelta with an empty record and a DBCell, 12 bytes in all.
    bytes.write("00000000d7000400", bytes.indexOf("10000800", "hex"), "hex")

    expect(parseEmployeeWorkbook(bytes)).toHaveLength(2)
  })

  it("with a FilePass record is password-protected, not damaged", () => {
    const bytes = Buffer.from(writeRows(TABLE, "xls"))
    bytes.write("2f000a000000", bytes.indexOf(CELL_A3, "hex"), "hex")

    expect(getProblem(bytes)).toEqual({ code: "password_protected" })
  })
})
