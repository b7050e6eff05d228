import { Database } from '@hearleaf/backend/src/database/database'
import { UsersService } from '@hearleaf/backend/src/features/users/users.service'
import { createMailer } from '@hearleaf/backend/src/mail/mailer'
import { SOCKET_CLOSE } from '@hearleaf/contracts'
import { expect, onTestFinished, test } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { startMailCatcher } from '../../dev/server/mail-catcher'
import { serverWithEveryWayIn } from '../support/accounts'
import { outcome, query, secondServer, someoneWaits } from '../support/notes'

const server = await serverWithEveryWayIn()
const newPassword = 'a better password'

const signIn = ({ user }, password) =>
  server.stranger.post('/auth/sign-in', { email: user.email, password })
const forget = (email, on = server) => on.stranger.post('/auth/forgot-password', { email })
const reset = (email, code) =>
  server.stranger.post('/auth/reset-password', { email, code, newPassword })

async function mailedCode(email) {
  await forget(email)
  return (await server.nextMailTo(email)).code
}

test('a mailed code, however it is typed, sets a password once and ends every session', async () => {
  const account = await server.signUp({ uiLang: 'de' })
  const { email } = account.user
  await forget(` ${email.toUpperCase()} `)
  const { subject, code } = await server.nextMailTo(email)
  expect(subject).toBe('Hearleaf-Passwort zurücksetzen')
  const stored = JSON.stringify(await query(server, 'select * from reset_codes'))
  expect(stored + server.logLines.join()).not.toContain(code)

  const { body } = await reset(email, `${code.slice(0, 4)} ${code.slice(4)}\n`.toLowerCase())
  expect((await new ApiClient(server.url, body.token).get('/me')).body.id).toBe(account.user.id)
  expect(outcome(await account.get('/me'))).toBe('401 unauthorized')
  expect(outcome(await signIn(account, account.password))).toBe('401 wrong_credentials')
  expect(outcome(await signIn(account, newPassword))).toBe('200')
  expect(outcome(await reset(email, code))).toBe('403 reset_code_wrong')
})

test.each([
  ['sign in', (account) => signIn(account, account.password), '401 wrong_credentials'],
  [
    'change it',
    (account) =>
      account.put('/me/password', { password: account.password, newPassword: 'mine again' }),
    '403 wrong_password',
  ],
])('whoever knew the password cannot %s while it is being reset', async (_, attempt, refusal) => {
  const account = await server.signUp()
  let answer
  await server.app.get(Database).transaction(async () => {
    await server.app.get(UsersService).setPassword(account.user.id, newPassword)
    answer = attempt(account)
    await someoneWaits(server)
  })
  expect(outcome(await answer)).toBe(refusal)
  expect(outcome(await signIn(account, newPassword))).toBe('200')
})

test('known and unknown addresses get the same answers, up to the same limit', async () => {
  const { user } = await server.signUp()
  async function answersFor(email) {
    const answers = []
    for (let n = 0; n < 4; n++) answers.push(await forget(email))
    answers.push(await reset(email, 'AAAAAAAA'))
    return answers.map(({ status, body }) => ({ status, body }))
  }
  const unknown = await answersFor('nobody@hearleaf.test')
  expect(unknown.map(({ status }) => status)).toEqual([204, 204, 204, 429, 403])
  expect(await answersFor(user.email)).toEqual(unknown)
  await server.nextMailTo(user.email)
  expect(server.mails.map(({ to }) => to)).not.toContain('nobody@hearleaf.test')
})

test('an older, an expired or another account’s code is refused, and guessing is limited', async () => {
  const [{ user }, other] = [await server.signUp(), await server.signUp()]
  const older = await mailedCode(user.email)
  const code = await mailedCode(user.email)
  expect(outcome(await reset(user.email, older))).toBe('403 reset_code_wrong')
  expect(outcome(await reset(other.user.email, code))).toBe('403 reset_code_wrong')
  await query(server, `update reset_codes set expires_at = now() - interval '1 second'`)
  expect(outcome(await reset(user.email, code))).toBe('403 reset_code_wrong')

  const fresh = await mailedCode(user.email)
  for (let n = 0; n < 8; n++) await reset(user.email, 'AAAAAAAA')
  expect(outcome(await reset(user.email, fresh))).toBe('429 too_many_attempts')
})

test('changing the password needs the old one, and ends only the other sessions', async () => {
  const account = await server.signUp()
  const other = new ApiClient(server.url, (await signIn(account, account.password)).body.token)
  const socket = await other.openSocket()
  socket.send({ kind: 'ping' })
  await expect.poll(() => socket.events).toEqual([{ kind: 'pong' }])
  const change = async (password) =>
    outcome(await account.put('/me/password', { password, newPassword }))

  expect(await change('not the password')).toBe('403 wrong_password')
  expect(outcome(await other.get('/me'))).toBe('200')
  expect(await change(account.password)).toBe('204')
  expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized)
  expect(outcome(await other.get('/me'))).toBe('401 unauthorized')
  expect(outcome(await account.get('/me'))).toBe('200')
  expect(outcome(await signIn(account, newPassword))).toBe('200')
})

test('a server without mail or providers offers neither', async () => {
  const plain = await secondServer(server)
  const { body } = await plain.stranger.get('/auth/options')
  expect(body).toEqual({ passwordReset: false, providers: [] })
  expect(outcome(await forget('reader@hearleaf.test', plain))).toBe('503 unavailable')
  expect(() => createMailer({ SMTP_URL: 'mail.hearleaf.test' })).toThrow('SMTP_URL: write it as')
})

test('a mail server that offers no encryption gets no password, and no mail', async () => {
  const { port, close } = await startMailCatcher(() => {})
  onTestFinished(close)
  const mailer = createMailer({
    SMTP_URL: `smtp://hearleaf:secret@127.0.0.1:${port}`,
    MAIL_FROM: 'mail@hearleaf.test',
  })
  const mail = { to: 'reader@hearleaf.test', subject: 'Code', text: 'ABAB2323' }
  await expect(mailer.send(mail)).rejects.toThrow('ETLS')
})
