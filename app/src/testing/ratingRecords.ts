import type { Photo } from "@matula/domain/media/schemas"
import type {
  Compliance,
  ComplianceReport,
  Rating,
} from "@matula/domain/ratings/schemas"

import { buildId, buildOrder, ids } from "./records"

export function buildPhoto(index: number): Photo {
  const mediaId = buildId(600 + index)
  const url = `/api/media/${mediaId}?expires=1&signature=a`
  const thumbnailUrl = `${url}&variant=thumbnail`
  return { mediaId, url, thumbnailUrl, width: 1600, height: 1200 }
}

/** A rating of order 1042 in which only the packaging is non-compliant. */
export function buildRating(overrides?: Partial<Rating>): Rating {
  return {
    id: buildId(500),
    orderId: ids.order,
    order: buildOrder(),
    userId: ids.user,
    userName: "Marcos Teixeira",
    criteria: [
      { code: "temperature", compliant: true, comment: null },
      { code: "quantity", compliant: true, comment: "Bem servido." },
      { code: "hygiene", compliant: true, comment: null },
      { code: "packaging", compliant: false, comment: "Tampa aberta." },
      { code: "punctuality", compliant: true, comment: null },
      { code: "menu", compliant: true, comment: null },
    ],
    note: null,
    photos: [],
    createdAt: "2027-01-08T08:25:00.000Z",
    ...overrides,
  }
}

/** The ratings of one supplier, compliant except as `counts` says. */
export function buildComplianceReport(
  ratingCount: number,
  counts?: Partial<Compliance["compliantCounts"]>
): ComplianceReport {
  const { companyId, companyName, supplierId, supplierName } = buildOrder()
  const compliance = {
    ratingCount,
    compliantCounts: {
      temperature: ratingCount,
      quantity: ratingCount,
      hygiene: ratingCount,
      packaging: ratingCount,
      punctuality: ratingCount,
      menu: ratingCount,
      ...counts,
    },
  }
  const supplier = { companyId, companyName, supplierId, supplierName }
  return {
    ...compliance,
    bySupplier: ratingCount > 0 ? [{ ...supplier, ...compliance }] : [],
  }
}
