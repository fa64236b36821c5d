import type { Mailer, MailMessage } from "../../server/src/mail/Mailer"

/** Prints each subject, and remembers the last sign-in code of each address. */
export class ConsoleMailer implements Mailer {
  private readonly codesByEmail = new Map<string, string>()

  async sendMail({ to, subject }: MailMessage): Promise<void> {
    const code = subject.match(/^\d{6}/)?.[0]
    if (code) {
      this.codesByEmail.set(to, code)
    }
    console.log(`Mail to ${to}: ${subject}`)
  }

  getLastCode(email: string): string {
    return this.codesByEmail.get(email) ?? ""
  }
}
