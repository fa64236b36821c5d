import nodemailer from "nodemailer"

import type { Config } from "../config"
import type { Mailer } from "./Mailer"

// For the whole exchange, and below the app's 15 s request timeout, so that the
// user sees the cause.
const SEND_TIMEOUT_MS = 8000

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = nodemailer.createTransport(smtpUrl)
  return {
    async sendMail(message) {
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS)
      await transport.sendMail({ from: mailFrom, ...message, signal })
    },
  }
}
