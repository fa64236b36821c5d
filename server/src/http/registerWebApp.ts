import { fileURLToPath } from "node:url"

import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"

/** Serves the web build. Every screen's URL answers with `index.html`. */
export async function registerWebApp(
  server: FastifyInstance,
  webAppDirectory: URL
): Promise<void> {
  await server.register(fastifyStatic, {
    root: fileURLToPath(webAppDirectory),
    serve: false,
  })

  server.get<{ Params: { fileName: string } }>(
    "/assets/:fileName",
    (request, reply) =>
      reply.sendFile(`assets/${request.params.fileName}`, {
        maxAge: "1y",
        immutable: true,
      })
  )
  server.get("/api/*", (_request, reply) => reply.callNotFound())
  server.get("/*", (_request, reply) => reply.sendFile("index.html"))
}
