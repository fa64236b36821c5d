import { type Config, parseConfig } from "../../server/src/config"

export function createDevConfig(databaseUrl: string): Config {
  return parseConfig({
    DATABASE_URL: databaseUrl,
    // Loopback only: anyone who reaches this server can read every sign-in code.
    HOST: "127.0.0.1",
    PORT: process.env.PORT,
    SMTP_URL: "smtp://unused.invalid",
    MAIL_FROM: "matula@matula.example",
    SECRET_KEY: "development-only-secret-key-of-matula",
    LOG_LEVEL: "warn",
  })
}
