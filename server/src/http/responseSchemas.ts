import * as z from "zod"

export const noContentSchema = z.undefined().describe("No content")

/** The route's `produces` lists the file's content types. */
export const fileSchema = z.unknown().describe("A file")
