import { createTransport } from 'nodemailer'
import * as z from 'zod'
import { type Environment, parseEnvironment } from '@/config/environment'
import { Failure } from '@/config/failure'

export type Mail = { to: string; subject: string; text: string }

export abstract class Mailer {
  abstract readonly isAvailable: boolean
  abstract send(mail: Mail): Promise<void>
}

const environmentSchema = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'write it as smtps://USER:PASSWORD@HOST:PORT.' })
      .optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'set it to the address that mail is sent from.',
  })

export function createMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM: from } = parseEnvironment(environmentSchema, environment)
  if (!SMTP_URL) {
    return { isAvailable: false, send: () => Promise.reject(new Failure('SMTP_URL is not set')) }
  }
  const url = new URL(SMTP_URL)
  // Otherwise the password would go in the clear to a server that offers no encryption.
  if (url.password) url.searchParams.set('requireTLS', 'true')
  const transport = createTransport(url.href)
  return {
    isAvailable: true,
    async send({ to, ...content }) {
      // As a plain string, an address with a comma in it would be read as several.
      const mail = { ...content, from, to: { name: '', address: to } }
      await transport.sendMail(mail).catch(({ code, responseCode = 'no reply' }) => {
        // A mail server's own message quotes the recipient.
        throw new Failure(`The mail server did not take a message (${code}, ${responseCode})`)
      })
    },
  }
}
