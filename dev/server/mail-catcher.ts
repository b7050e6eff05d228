import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { createMailer, type Mail, type Mailer } from '@hearleaf/backend/src/mail/mailer'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

type MailCatcher = { mailer: Mailer; port: number; close(): Promise<void> }

/** An SMTP server that delivers nothing, and the real mailer pointed at it. */
export async function startMailCatcher(onMail: (mail: Mail) => void): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join()
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream))
      onMail({ to, subject, text })
      done()
    },
  })
  const listener = smtp.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address() as AddressInfo
  return {
    mailer: createMailer({
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Hearleaf <mail@hearleaf.test>',
    }),
    port,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  }
}
