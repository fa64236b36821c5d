import type { Rating } from "@matula/domain/ratings/schemas"
import { type SelectQueryBuilder, sql } from "kysely"
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres"

import { type AccessScope, listPermittedMemberships } from "../access/scope"
import { matchOrdersInScope } from "../access/scopeConditions"
import type { Database } from "../database/createDatabase"
import { selectInstant } from "../database/selectInstant"
import type { Tables } from "../database/tables"
import type { StoredPhoto } from "../media/PhotoUrlSigner"
import { selectOrders } from "../orders/selectOrders"

/** A rating whose photos have no URLs yet. */
export type StoredRating = Omit<Rating, "photos"> & { photos: StoredPhoto[] }

export function selectRatings(
  db: Database,
  scope: AccessScope
): SelectQueryBuilder<
  Tables,
  "ratings" | "orders" | "statusEvents",
  StoredRating
> {
  const ratedOrder = selectOrders(db, scope).where(
    "orders.id",
    "=",
    sql.ref<string>("ratings.orderId")
  )
  return (
    db
      .selectFrom("ratings")
      .innerJoin("orders", "orders.id", "ratings.orderId")
      // Only the order's author rates it, and the first event has their name.
      .innerJoin("statusEvents", (join) =>
        join
          .onRef("statusEvents.orderId", "=", "ratings.orderId")
          .on("statusEvents.toStatus", "=", "pending")
      )
      .select(({ selectFrom }) => [
        "ratings.id",
        "ratings.orderId",
        jsonObjectFrom(ratedOrder).$notNull().as("order"),
        "ratings.userId",
        "statusEvents.userName",
        "ratings.criteria",
        "ratings.note",
        jsonArrayFrom(
          selectFrom("ratingPhotos")
            .innerJoin("media", "media.id", "ratingPhotos.mediaId")
            .select(["ratingPhotos.mediaId", "media.width", "media.height"])
            .whereRef("ratingPhotos.ratingId", "=", "ratings.id")
            .orderBy("ratingPhotos.sortIndex")
        ).as("photos"),
        selectInstant("ratings.createdAt").as("createdAt"),
      ])
      .where(matchOrdersInScope(listPermittedMemberships(scope, "readOrders")))
  )
}
