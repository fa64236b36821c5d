import * as z from "zod"

const PROXY_MESSAGE = "must be IP addresses or CIDR ranges, separated by commas"

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  PROXY_MESSAGE
)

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
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .refine(
      (addresses) => !addresses.some((address) => address.endsWith("/0")),
      "must not be a range of every address"
    )
    .optional(),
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
  /** The web app's address, for links in e-mails. */
  publicUrl?: string
  /** The reverse proxies whose X-Forwarded-For header is accepted. */
  trustedProxies?: string[]
  logLevel: string
}

export class ConfigError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  // A line such as `PORT=` in an environment file means the default, not 0.
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim())
  )
  const result = environmentSchema.safeParse(nonEmptyVariables)
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${String(issue.path[0])} ${issue.message}`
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
    publicUrl: variables.PUBLIC_URL,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
  }
}
