import { extractText } from "unpdf"

/** The text of each page, with a line for each printed line. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf))).text
}
