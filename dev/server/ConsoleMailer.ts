import type { Mailer, MailMessage } from "../../server/src/mail/Mailer"

/** Prints each message, and remembers the last sign-in code of each address. */
export class ConsoleMailer implements Mailer {
  readonly codesByEmail = new Map<string, string>()

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    const code = subject.match(/^\d{6}/)?.[0]
    if (code) {
      this.codesByEmail.set(to, code)
    }
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`)
  }
}
