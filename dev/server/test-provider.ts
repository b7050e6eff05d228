import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { CALLBACK_PATH } from '@hearleaf/backend/src/features/auth/providers/provider-visits.service'
import {
  createOpenIdProvider,
  type Registration,
} from '@hearleaf/backend/src/sign-in/openid-provider'
import type { SignInProvider } from '@hearleaf/backend/src/sign-in/sign-in-providers'
import Provider, { type Adapter, type AdapterPayload } from 'oidc-provider'
import { allowInsecureRequests } from 'openid-client'

const CLIENT_ID = 'hearleaf'
const LIFE_SECONDS = 600

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Test ID</title>
<link rel="icon" href="data:,">
<body style="font: 16px/1.5 system-ui; margin: 2rem">
<h1>Test ID</h1>
<p>A local OpenID Connect provider. It takes any address, and counts one that starts with
“unverified” as unverified.</p>
<form method="post">
<label>Email <input name="email" type="email" required autofocus></label> <button>Sign in</button>
</form>`

type TestProvider = { provider: SignInProvider; close(): void }

function createMemoryAdapter(): Adapter {
  const kept = new Map<string, AdapterPayload>()
  return {
    upsert: async (id, payload) => void kept.set(id, payload),
    find: async (id) => kept.get(id),
    findByUid: async (uid) => [...kept.values()].find((payload) => payload.uid === uid),
    findByUserCode: async () => undefined,
    consume: async (id) => void kept.delete(id),
    destroy: async (id) => void kept.delete(id),
    revokeByGrantId: async () => undefined,
  }
}

async function askWho(oidc: Provider, request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST') {
    return response.setHeader('content-type', 'text/html; charset=utf-8').end(LOGIN_PAGE)
  }
  const accountId = new URLSearchParams(await text(request)).get('email') ?? ''
  const grant = new oidc.Grant({ accountId, clientId: CLIENT_ID })
  grant.addOIDCScope('openid email')
  const consent = { grantId: await grant.save() }
  return oidc.interactionFinished(request, response, { login: { accountId }, consent })
}

/** A real OpenID Connect provider on this machine, and the server's real client for it. */
export async function startTestProvider(
  serverUrl: string,
  responseMode?: Registration['responseMode']
): Promise<TestProvider> {
  const http = createServer().listen(0, '127.0.0.1')
  await once(http, 'listening')
  const issuer = `http://127.0.0.1:${(http.address() as AddressInfo).port}`
  const clientSecret = randomUUID()
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const lifetimes = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session']
  const oidc = new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [serverUrl + CALLBACK_PATH],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(lifetimes.map((kind) => [kind, LIFE_SECONDS])),
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }),
    }),
  })
  const answer = oidc.callback()
  http.on('request', (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return answer(request, response)
    return askWho(oidc, request, response).catch(() => response.end('Start again in the app.'))
  })

  const client = createOpenIdProvider(
    { name: 'Test ID', issuer, clientId: CLIENT_ID, clientSecret, responseMode },
    { execute: [allowInsecureRequests] }
  )
  return {
    provider: {
      ...client,
      // The port is new at each start, and accounts have to outlive that.
      profileFrom: async (...visit) => ({
        ...(await client.profileFrom(...visit)),
        issuer: 'test',
      }),
    },
    close: () => void http.close().closeAllConnections(),
  }
}
