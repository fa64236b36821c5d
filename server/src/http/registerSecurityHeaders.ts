import fastifyHelmet from "@fastify/helmet"
import type { FastifyInstance } from "fastify"

export async function registerSecurityHeaders(
  server: FastifyInstance
): Promise<void> {
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which breaks a plain HTTP origin.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web and React Navigation create style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A picked photo is previewed from, and read back from, a local URL.
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers report these two as errors on a plain HTTP origin.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    // The operator's other subdomains may not have TLS.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  })
}
