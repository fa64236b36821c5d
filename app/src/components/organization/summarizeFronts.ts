import { formatFronts } from "@matula/domain/fronts/formatFronts"
import type { Front } from "@matula/domain/fronts/schemas"
import { t } from "i18next"

const MAX_NAMED_FRONTS = 3

/** For a list row: the names of a few fronts, or the count of many. */
export function summarizeFronts(frontIds: string[], fronts: Front[]): string {
  return frontIds.length > MAX_NAMED_FRONTS
    ? t("organization.frontCount", { frontCount: frontIds.length })
    : formatFronts(frontIds, fronts)
}
