import type { Mailer, MailMessage } from "../mail/Mailer"

export class FakeMailer implements Mailer {
  messages: MailMessage[] = []
  isAvailable = true

  sendMail(message: MailMessage): Promise<void> {
    if (!this.isAvailable) {
      return Promise.reject(new Error("FakeMailer.isAvailable is false"))
    }
    this.messages.push(message)
    return Promise.resolve()
  }

  reset(): void {
    this.messages = []
    this.isAvailable = true
  }
}
