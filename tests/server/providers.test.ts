import { createSignInProviders } from '@hearleaf/backend/src/sign-in/openid-provider'
import { expect, onTestFinished, test } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { startTestProvider } from '../../dev/server/test-provider'
import { collect, serverWithEveryWayIn, visitProvider } from '../support/accounts'
import { outcome, query } from '../support/notes'

const server = await serverWithEveryWayIn()
const visit = (email, options) => visitProvider(server, email, options)
const signIn = async (email, options) => collect(server, await visit(email, options))

test('the first sign-in makes an account with a free username, and the next finds it', async () => {
  await server.signUp({ username: 'guide' })
  const { body: first } = await signIn('Guide@Hearleaf.test')
  expect(first).toMatchObject({
    isNew: true,
    user: { email: 'guide@hearleaf.test', nativeLang: 'es', hasPassword: false },
  })
  expect(first.user.username).toMatch(/^guide\d+$/)
  const { body: second } = await signIn('Guide@Hearleaf.test')
  expect(second).toMatchObject({ isNew: false, user: first.user })
  expect((await new ApiClient(server.url, second.token).get('/me')).status).toBe(200)
})

test('a provider may post its answer', async () => {
  const posting = await startTestProvider(server.url, 'form_post')
  onTestFinished(() => posting.close())
  server.signInProviders.all.push({ ...posting.provider, name: 'Posting' })
  expect(outcome(await signIn('posted@hearleaf.test', { provider: 'Posting' }))).toBe('200')
})

test('a code works once, briefly, and only for the app that began the sign-in', async () => {
  const email = 'once@hearleaf.test'
  const grant = await visit(email)
  const both = await Promise.all([collect(server, grant), collect(server, grant)])
  expect(both.map(outcome).sort()).toEqual(['200', '403 provider_failed'])

  const withOtherVerifier = { ...(await visit(email)), verifier: grant.verifier }
  expect(outcome(await collect(server, withOtherVerifier))).toBe('403 provider_failed')
  const late = await visit(email)
  await query(server, `update sign_in_grants set expires_at = now() - interval '1 second'`)
  expect(outcome(await collect(server, late))).toBe('403 provider_failed')
})

test('a refusal, a made-up code or an unknown state leads back to the app without a code', async () => {
  const start = { provider: 'Test ID', challenge: 'A'.repeat(43) }
  for (const answer of ['error=access_denied', 'code=made-up', 'code=made-up&state=%00']) {
    const page = new URL((await server.stranger.post('/auth/providers/start', start)).body.url)
    const rest = new URLSearchParams({ state: page.searchParams.get('state'), iss: page.origin })
    const { headers } = await server.stranger.get(`/auth/providers/callback?${answer}&${rest}`)
    expect(headers.get('location')).toBe('hearleaf://signed-in')
  }
})

test('an unverified address makes no account, and a known one is never taken over', async () => {
  expect(outcome(await signIn('unverified@hearleaf.test'))).toBe('403 provider_email_unverified')
  expect(outcome(await signIn('\u212Aim@hearleaf.test'))).toBe('403 provider_email_unverified')
  const { user } = await server.signUp()
  expect(outcome(await signIn(user.email))).toBe('409 email_taken')
})

test('an account without a password is deleted only after a fresh sign-in of its own', async () => {
  const email = 'leaving@hearleaf.test'
  const account = new ApiClient(server.url, (await signIn(email)).body.token)
  const remove = async (proof) => outcome(await account.delete('/me', await proof))
  const afresh = { isProof: true }

  expect(await remove({})).toBe('400 invalid_request')
  expect(await remove({ password: 'anything' })).toBe('403 wrong_password')
  expect(await remove(visit(email))).toBe('403 provider_failed')
  expect(await remove(visit('other@hearleaf.test', afresh))).toBe('403 provider_other_account')
  expect(await remove(visit(email, afresh))).toBe('204')
  expect((await signIn(email)).body.isNew).toBe(true)
})

test('the operator’s providers are read from one variable, and must use https', () => {
  const read = (issuer) => {
    const registration = { name: 'Campus', issuer, clientId: 'id', clientSecret: 'secret' }
    return createSignInProviders({ OIDC_PROVIDERS: JSON.stringify([registration]) })
  }
  expect(read('https://id.hearleaf.test').all).toMatchObject([{ name: 'Campus' }])
  expect(() => read('http://id.hearleaf.test')).toThrow('OIDC_PROVIDERS.0.issuer')
  expect(() => createSignInProviders({ OIDC_PROVIDERS: 'Campus' })).toThrow('write it as JSON')
})
