import fastifyMultipart from "@fastify/multipart"
import { idParamsSchema } from "@matula/domain/api/parameters"
import { photoQuerySchema, photoSchema } from "@matula/domain/media/schemas"

import type { ApiServer, ServerContext } from "../context"
import { fileSchema, noContentSchema } from "../http/responseSchemas"
import { deleteUpload } from "./deleteUploads"
import { encodePhoto } from "./encodePhoto"
import { getPhotoContent } from "./getPhotoContent"
import { insertPhoto } from "./insertPhoto"
import { PhotoUrlSigner } from "./PhotoUrlSigner"
import { readUploadedFile } from "./readUploadedFile"

export async function registerMediaRoutes(
  api: ApiServer,
  { config, db, clock }: ServerContext
): Promise<void> {
  const signer = new PhotoUrlSigner(config.secretKey, clock)
  await api.register(fastifyMultipart)

  api.post(
    "/media",
    {
      config: { permission: "rateOrders" },
      schema: {
        description: "Takes one photo in the multipart/form-data field `file`.",
        response: { 201: photoSchema },
      },
    },
    async (request, reply) => {
      const encoded = await encodePhoto(await readUploadedFile(request))
      const photo = await insertPhoto(db, request.scope, encoded, clock.now())
      return reply.status(201).send(signer.addUrls(photo))
    }
  )

  api.get(
    "/media/:id",
    {
      config: { isPublic: true },
      schema: {
        params: idParamsSchema,
        querystring: photoQuerySchema,
        produces: ["image/jpeg"],
        response: { 200: fileSchema },
      },
    },
    async ({ params, query }, reply) => {
      const maxAge = signer.verifyUrl(params.id, query)
      const content = await getPhotoContent(db, params.id, query.variant)
      return reply
        .type("image/jpeg")
        .header("cache-control", `private, max-age=${maxAge}, immutable`)
        .send(content)
    }
  )

  api.delete(
    "/media/:id",
    {
      config: { permission: "rateOrders" },
      schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ scope, params }, reply) => {
      await deleteUpload(db, scope, params.id)
      return reply.status(204).send()
    }
  )
}
