import { utils, type WorkBook } from "xlsx"

const HIDDEN_STYLE_PATTERN =
  /style:name="([^"]+)"[^>]*>\s*<style:table-properties[^>]* table:display="false"/g
const SHEET_TAG_PATTERN = /<table:table[\s>][^>]*/g

/** An .ods hides a sheet through its style, which the xlsx library ignores. */
export function markHiddenOdsSheets(
  workbook: WorkBook,
  contentXml: string
): void {
  const hiddenAttributes = Array.from(
    contentXml.matchAll(HIDDEN_STYLE_PATTERN),
    ([, styleName]) => `table:style-name="${styleName}"`
  )
  contentXml.match(SHEET_TAG_PATTERN)?.forEach((tag, index) => {
    if (hiddenAttributes.some((attribute) => tag.includes(attribute))) {
      utils.book_set_sheet_visibility(
        workbook,
        index,
        utils.consts.SHEET_HIDDEN
      )
    }
  })
}
