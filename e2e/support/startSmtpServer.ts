import { once } from "node:events"
import type { AddressInfo } from "node:net"

import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

import type { MailMessage } from "../../server/src/mail/Mailer"

/** A local SMTP server that records the messages it receives. */
export async function startSmtpServer() {
  const messages: MailMessage[] = []
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const { subject = "", text = "" } = await simpleParser(stream)
      messages.push(
        ...envelope.rcptTo.map(({ address }) => ({
          to: address,
          subject,
          text,
        }))
      )
      acknowledge()
    },
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  const { port } = server.server.address() as AddressInfo

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    getLastCode: (email: string) =>
      String(
        messages
          .findLast(({ to, subject }) => to === email && /^\d{6}/.test(subject))
          ?.text.match(/\d{6}/)
      ),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  }
}
