import { SOCKET_CLOSE } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { serverForFile } from '../support/server'

const PRIVACY_URL = 'https://hearleaf.test/privacy'
const server = await serverForFile({
  environment: { PRIVACY_URL, TERMS_URL: ' ', TRUSTED_PROXIES: '1' },
})
const signIn = (email, password) => server.stranger.post('/auth/sign-in', { email, password })

test('emails and usernames match whatever their case or surrounding spaces', async () => {
  const { password } = await server.signUp({
    email: ' Reader@Hearleaf.TEST ',
    username: ' Читатель ',
    nativeLang: 'pt_BR',
  })
  const { body } = await signIn('READER@hearleaf.test', password)
  expect(body.user).toMatchObject({ username: 'читатель', nativeLang: 'pt' })
  expect(JSON.stringify(body)).not.toContain('argon2')

  const again = (email, username) =>
    server.stranger.post('/auth/sign-up', {
      email,
      username,
      password,
      nativeLang: 'en',
      uiLang: 'en',
    })
  expect((await again('reader@hearleaf.test', 'other')).body.code).toBe('email_taken')
  expect((await again('other@hearleaf.test', 'ЧИТАТЕЛЬ')).body.code).toBe('username_taken')
})

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await server.signUp()
  const wrong = await signIn(user.email, 'not the password')
  expect(wrong.status).toBe(401)
  expect((await signIn('nobody@hearleaf.test', 'not the password')).body).toEqual(wrong.body)
})

test('only ten guesses are checked, even when they come at once', async () => {
  const { user } = await server.signUp()
  const answers = await Promise.all(
    Array.from({ length: 16 }, (_, n) => signIn(user.email, `guess ${n}`))
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(6).fill(429),
  ])
})

test.each([
  ['IPv6', (n) => `2001:db8:0:1:${n}::1`, '2001:db8:0:2::1'],
  ['IPv4', (n) => (n % 2 ? '192.0.2.1' : '::ffff:192.0.2.1'), '::ffff:192.0.2.2'],
])(
  'the guesses of one %s network count together, and not against the next',
  async (_, own, next) => {
    const { user } = await server.signUp()
    const guessFrom = async (address) => {
      const guess = { email: user.email, password: 'a guess' }
      return (await server.stranger.post('/auth/sign-in', guess, { 'x-forwarded-for': address }))
        .status
    }
    for (let n = 0; n < 10; n++) await guessFrom(own(n))
    expect([await guessFrom(own(10)), await guessFrom(next)]).toEqual([429, 401])
  }
)

test('signing in often is no guessing', async () => {
  const { user, password } = await server.signUp()
  for (let n = 0; n < 12; n++) expect((await signIn(user.email, password)).status).toBe(200)
})

test('signing out revokes that token and its socket, and no other', async () => {
  const phone = await server.signUp()
  const other = (await signIn(phone.user.email, phone.password)).body.token
  const socket = await phone.openSocket()
  socket.send({ kind: 'ping' })
  await expect.poll(() => socket.events).toEqual([{ kind: 'pong' }])

  await phone.post('/auth/sign-out')
  expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized)
  expect((await phone.get('/me')).status).toBe(401)
  expect(
    (await server.stranger.get('/me', undefined, { authorization: `Bearer ${other}` })).status
  ).toBe(200)
  expect(server.logLines.join()).not.toContain(phone.token)
})

test('a malformed or oversized body gets a code and its cause', async () => {
  const send = (text) =>
    server.stranger.post('/auth/sign-up', Buffer.from(text), { 'content-type': 'application/json' })
  expect((await send('{"email":')).body.code).toBe('invalid_request')
  expect((await send(`["${'x'.repeat(300_000)}"]`)).body.code).toBe('too_large')
  expect((await send('{"email":"a@b.test","password":"short"}')).body.message).toContain(
    'password: password_length (at least 8)'
  )
})

test('preferences follow the account', async () => {
  const account = await server.signUp()
  await account.patch('/me', { textScale: 1.5, uiLang: 'de-AT' })
  expect((await account.get('/me')).body).toMatchObject({
    textScale: 1.5,
    uiLang: 'de',
    nativeLang: 'en',
  })
  expect((await account.patch('/me', { textScale: 3 })).status).toBe(400)
})

test('/health names each engine, and OpenAPI describes the bodies', async () => {
  expect((await server.stranger.get('/health')).body.engines.speech.state).toBe('ready')
  const { paths } = (await server.stranger.get('/openapi.json')).body
  expect(JSON.stringify(paths['/auth/sign-up'].post.requestBody)).toContain('nativeLang')
})

test('the legal pages that the operator has set reach the app before sign-in', async () => {
  expect((await server.stranger.get('/capabilities')).body.legal).toEqual({ privacy: PRIVACY_URL })
})
