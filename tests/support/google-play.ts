import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { auth } from '@googleapis/androidpublisher'
import { createGooglePlay } from '@hearleaf/backend/src/stores/google-play'
import { APP_ID } from '@hearleaf/contracts'
import { SignJWT } from 'jose'
import { afterAll } from 'vitest'

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`
const PUSH = { account: 'push@hearleaf.test', audience: 'hearleaf' }

/** Google Play's API and signing keys on a loopback port. `store` is the real adapter, pointed there. */
export async function mockGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const answers = new Map([['/keys', { key: publicKey.export({ type: 'spki', format: 'pem' }) }]])
  const http = createServer(({ url }, response) => {
    const answer = answers.get(url) ?? { error: { code: 400, message: 'Invalid Value' } }
    response.writeHead(answer.error?.code ?? 200, { 'content-type': 'application/json' })
    response.end(JSON.stringify(answer))
  }).listen(0, '127.0.0.1')
  await once(http, 'listening')
  afterAll(() => http.close().closeAllConnections())

  const rootUrl = `http://127.0.0.1:${http.address().port}/`
  const client = new auth.OAuth2({
    endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}keys` },
  })
  client.setCredentials({ access_token: 'for the mock' })

  return {
    store: createGooglePlay({
      api: { auth: client, rootUrl },
      push: { ...PUSH, verifier: client },
    }),
    setSubscription: (token, answer) =>
      answers.set(`${PURCHASES}/subscriptionsv2/tokens/${token}`, answer),
    setProduct: (token, answer) => answers.set(`${PURCHASES}/productsv2/tokens/${token}`, answer),
    async push(server, notification, claims = {}) {
      const sender = { email: PUSH.account, email_verified: true, aud: PUSH.audience, ...claims }
      const token = await new SignJWT(sender)
        .setProtectedHeader({ alg: 'RS256', kid: 'key' })
        .setIssuer('accounts.google.com')
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(privateKey)
      const message = { data: btoa(JSON.stringify({ packageName: APP_ID, ...notification })) }
      const headers = { authorization: `Bearer ${token}` }
      return server.stranger.post('/stores/google/notifications', { message }, headers)
    },
  }
}
