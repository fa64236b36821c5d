import { createPageSchema } from "@matula/domain/api/lists"
import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  complianceQuerySchema,
  complianceReportSchema,
  type Rating,
  ratingQuerySchema,
  ratingSchema,
  ratingSubmissionSchema,
} from "@matula/domain/ratings/schemas"

import type { ApiServer, ServerContext } from "../context"
import { PhotoUrlSigner } from "../media/PhotoUrlSigner"
import { createRating } from "./createRating"
import { getComplianceReport } from "./getComplianceReport"
import { getRating } from "./getRating"
import { listRatings } from "./listRatings"
import type { StoredRating } from "./selectRatings"

export function registerRatingRoutes(
  api: ApiServer,
  { config, db, clock }: ServerContext
): void {
  const signer = new PhotoUrlSigner(config.secretKey, clock)

  function addPhotoUrls(rating: StoredRating): Rating {
    const photos = rating.photos.map((photo) => signer.addUrls(photo))
    return { ...rating, photos }
  }

  api.post(
    "/orders/:id/rating",
    {
      config: { permission: "rateOrders" },
      schema: {
        params: idParamsSchema,
        body: ratingSubmissionSchema,
        response: { 201: ratingSchema },
      },
    },
    async ({ scope, params, body }, reply) => {
      const rating = await createRating(db, scope, params.id, body, clock.now())
      return reply.status(201).send(addPhotoUrls(rating))
    }
  )

  api.get(
    "/orders/:id/rating",
    { schema: { params: idParamsSchema, response: { 200: ratingSchema } } },
    async ({ scope, params }) =>
      addPhotoUrls(await getRating(db, scope, params.id))
  )

  api.get(
    "/ratings",
    {
      schema: {
        querystring: ratingQuerySchema,
        response: { 200: createPageSchema(ratingSchema) },
      },
    },
    async ({ scope, query }) => {
      const page = await listRatings(db, scope, query, clock.now())
      return { ...page, items: page.items.map(addPhotoUrls) }
    }
  )

  api.get(
    "/ratings/compliance",
    {
      schema: {
        querystring: complianceQuerySchema,
        response: { 200: complianceReportSchema },
      },
    },
    ({ scope, query }) => getComplianceReport(db, scope, query, clock.now())
  )
}
