import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@matula/domain/limits"

/** The limits, as the screen's texts interpolate them. */
export const importLimits = {
  maxRows: MAX_IMPORT_ROWS,
  maxMegabytes: MAX_IMPORT_BYTES / 1024 / 1024,
}
