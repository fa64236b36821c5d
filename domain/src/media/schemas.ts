import * as z from "zod"

export const photoSchema = z.object({
  mediaId: z.string(),
  /** Both URLs are signed paths on the server, and need no bearer header. */
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.number(),
  height: z.number(),
})
export type Photo = z.infer<typeof photoSchema>

export const photoQuerySchema = z.object({
  variant: z.enum(["photo", "thumbnail"]).default("photo"),
  /** Unix time in seconds. */
  expires: z.string().default(""),
  signature: z.string().default(""),
})
export type PhotoQuery = z.infer<typeof photoQuerySchema>
