export type MailMessage = { to: string; subject: string; text: string }

export type Mailer = { sendMail: (message: MailMessage) => Promise<void> }
