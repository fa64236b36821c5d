import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify"
import type { ZodTypeProvider } from "fastify-type-provider-zod"

import type { Clock } from "./clock"
import type { Config } from "./config"
import type { Database } from "./database/createDatabase"
import type { Mailer } from "./mail/Mailer"

/** The dependencies that an entry point hands to `buildServer`. */
export type ServerContext = {
  config: Config
  db: Database
  mailer: Mailer
  clock: Clock
}

/** A Fastify instance whose route types come from zod schemas. */
export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>
