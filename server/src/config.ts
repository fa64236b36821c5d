import * as z from "zod"

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be a postgres:// URL",
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string("must be a sender address").includes("@"),
  SECRET_KEY: z.string("must have at least 32 characters").min(32),
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string("must be an address to listen on").min(1).default("127.0.0.1"),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], {
      error: "must be silent, error, warn or info",
    })
    .default("info"),
})

export type Config = {
  databaseUrl: string
  smtpUrl: string
  mailFrom: string
  secretKey: string
  port: number
  host: string
  logLevel: string
}

export class ConfigError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment)
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join(".")} ${issue.message}`
    )
    throw new ConfigError(`Invalid configuration: ${problems.join("; ")}.`)
  }

  const variables = result.data
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    secretKey: variables.SECRET_KEY,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
  }
}
