import { fileURLToPath } from "node:url"

import fastifyStatic, { type SendOptions } from "@fastify/static"
import type { FastifyInstance, FastifyReply } from "fastify"

function sendBuildFile(
  reply: FastifyReply,
  filePath: string,
  options?: SendOptions
): FastifyReply {
  return reply.header("vary", "accept-encoding").sendFile(filePath, options)
}

/** Serves the web build. Every screen's URL answers with `index.html`. */
export async function registerWebApp(
  server: FastifyInstance,
  webAppDirectory: URL
): Promise<void> {
  await server.register(fastifyStatic, {
    root: fileURLToPath(webAppDirectory),
    serve: false,
    preCompressed: true,
  })

  // An asset's name has a hash of its content.
  server.get<{ Params: { fileName: string } }>(
    "/assets/:fileName",
    ({ params }, reply) =>
      sendBuildFile(reply, `assets/${params.fileName}`, {
        maxAge: "1y",
        immutable: true,
      })
  )
  server.get("/api/*", (_request, reply) => reply.callNotFound())
  server.get("/*", (_request, reply) => sendBuildFile(reply, "index.html"))
}
