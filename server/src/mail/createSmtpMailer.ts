import nodemailer from "nodemailer"

import type { Config } from "../config"
import type { Mailer } from "./Mailer"

// Below the app's 15 s request timeout, so that the user sees the cause.
const SMTP_TIMEOUT_MS = 8000

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async sendMail(message) {
      await transport.sendMail({ from: mailFrom, ...message })
    },
  }
}
