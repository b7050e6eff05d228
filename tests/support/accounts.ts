import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { afterAll, expect } from 'vitest'
import { startMailCatcher } from '../../dev/server/mail-catcher'
import { startTestProvider } from '../../dev/server/test-provider'
import { serverForFile } from './server'

/** A server for the file, with a mail catcher and the local sign-in provider. */
export async function serverWithEveryWayIn(options) {
  const mails = []
  const catcher = await startMailCatcher((mail) => mails.push(mail))
  const signInProviders = { all: [], appLink: 'hearleaf://signed-in' }
  const server = await serverForFile({
    ...options,
    adapters: { mailer: catcher.mailer, signInProviders },
  })
  const testId = await startTestProvider(server.url)
  signInProviders.all.push(testId.provider)
  afterAll(() => Promise.all([catcher.close(), testId.close()]))

  async function nextMailTo(address) {
    const position = () => mails.findIndex(({ to }) => to === address)
    await expect.poll(position).not.toBe(-1)
    const [mail] = mails.splice(position(), 1)
    return { ...mail, code: mail.text.match(/^[A-Z2-9]{8}$/m)[0] }
  }
  return Object.assign(server, { mails, nextMailTo, signInProviders })
}

/** Goes through the provider's pages as a browser would, and gives the link back to the app. */
async function browse(url, email) {
  const cookies = new Map()
  let body
  while (url.startsWith('http://127.0.0.1:')) {
    const headers = { cookie: [...cookies.values()].join('; ') }
    const method = body ? 'POST' : 'GET'
    const response = await fetch(url, { method, body, headers, redirect: 'manual' })
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0])
    }
    const page = await response.text()
    expect(response.status, page).toBeLessThan(400)
    const location = response.headers.get('location')
    const hidden = [...page.matchAll(/name="(\w+)" value="(.*?)"/g)].map((found) => found.slice(1))
    body = location ? undefined : new URLSearchParams(hidden.length > 0 ? hidden : { email })
    url = new URL(location ?? page.match(/action="(.*?)"/)?.[1] ?? url, url).href
  }
  return new URL(url)
}

export async function visitProvider(server, email, options = {}) {
  const verifier = randomBytes(32).toString('base64url')
  const challenge = createHash('sha256').update(verifier).digest('base64url')
  const start = { provider: 'Test ID', challenge, ...options }
  const { body } = await server.stranger.post('/auth/providers/start', start)
  return { code: (await browse(body.url, email)).searchParams.get('code'), verifier }
}

export const collect = (server, grant) =>
  server.stranger.post('/auth/providers/sign-in', { ...grant, nativeLang: 'es', uiLang: 'en' })

export const devReceipt = ({ user }, productId) => ({
  store: 'apple',
  productId,
  proof: JSON.stringify({ id: randomUUID(), buyerId: user.id, paidAt: Date.now() }),
})
