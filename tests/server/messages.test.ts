import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { eventsOf, outcome, secondServer } from '../support/notes'
import { serverForFile } from '../support/server'
import { befriend, leaveOnly, left, times, watchedTranslator, write } from '../support/talk'

const translator = watchedTranslator()
const server = await serverForFile({ engines: { translation: translator } })

const contactsOf = async (account) => (await account.get('/contacts')).body.contacts
const statusesOf = async (account) => (await contactsOf(account)).map(({ status }) => status)
const ask = (account, other) => account.post('/contacts', { username: other.user.username })
const read = (account, friend, since = 0) =>
  account.get(`/contacts/${friend.user.id}/messages?since=${since}`)
const messagesOf = async (...asked) => (await read(...asked)).body.messages
const retry = (account, friend, id) =>
  account.post(`/contacts/${friend.user.id}/messages/${id}/translation`)

async function twoFriends(nativeLang = 'de') {
  const [sender, friend] = await Promise.all([server.signUp(), server.signUp({ nativeLang })])
  await befriend(sender, friend)
  return [sender, friend]
}

test('a request is declined or accepted, and only then can messages go', async () => {
  const [asker, asked] = await times(2, () => server.signUp())
  expect(outcome(await asker.post('/contacts', { username: 'nobody' }))).toBe('404 user_not_found')
  expect(outcome(await ask(asker, asker))).toBe('409 friend_is_self')
  await asker.post('/contacts', { username: ` @${asked.user.username.toUpperCase()} ` })
  expect(await contactsOf(asker)).toMatchObject([{ status: 'pending', lang: null }])
  expect(await statusesOf(asked)).toEqual(['incoming'])
  expect(outcome(await asker.post(`/contacts/${asked.user.id}/accept`))).toBe('404 not_found')
  expect(outcome(await write(asker, asked, 'Hello.'))).toBe('403 not_friends')

  await asked.delete(`/contacts/${asker.user.id}`)
  expect([await statusesOf(asker), await statusesOf(asked)]).toEqual([[], []])
  await Promise.all([ask(asker, asked), ask(asked, asker)])
  expect([await statusesOf(asker), await statusesOf(asked)]).toEqual([['accepted'], ['accepted']])
  expect(outcome(await write(asker, asked, 'Hello.'))).toBe('200')
  expect(await left(asker, 'translations')).toBe(50)
})

test('a block ends the friendship, and only the blocker lifts it', async () => {
  const [blocker, blocked] = await twoFriends()
  await blocker.post(`/contacts/${blocked.user.id}/block`)
  await blocked.delete(`/contacts/${blocker.user.id}`)
  expect([await statusesOf(blocker), await statusesOf(blocked)]).toEqual([['blocked'], []])
  expect(outcome(await write(blocked, blocker, 'Hallo?'))).toBe('403 not_friends')
  expect(outcome(await ask(blocked, blocker))).toBe('404 user_not_found')
  expect(outcome(await blocked.post(`/contacts/${blocker.user.id}/accept`))).toBe('404 not_found')
  expect(outcome(await ask(blocker, blocked))).toBe('409 friend_blocked')
  await blocker.delete(`/contacts/${blocked.user.id}`)
  expect(outcome(await ask(blocked, blocker))).toBe('200')
})

test('a long message sent many times reaches another server once, translated and charged once', async () => {
  const [sender, friend] = await twoFriends()
  const socket = await new ApiClient((await secondServer(server)).url, friend.token).openSocket()
  socket.send({ kind: 'inbox' })
  socket.send({ kind: 'ping' })
  await expect.poll(() => eventsOf(socket, 'pong')).toHaveLength(1)

  const id = randomUUID()
  const text = `See you at noon.\n${'🌍'.repeat(4900)}`
  await times(4, () => write(sender, friend, text, id))
  await expect
    .poll(() => eventsOf(socket, 'message').at(-1)?.message.translated)
    .toBe(`[de] ${text}`)
  await retry(friend, sender, id)
  expect(await messagesOf(friend, sender)).toMatchObject([{ id, index: 0, text }])
  expect(translator.targetsOf('See you at noon.')).toEqual(['de'])
  expect([await left(sender, 'translations'), await left(friend, 'translations')]).toEqual([49, 50])
})

test('messages are unread until marked, and a reader fetches only what changed', async () => {
  const [sender, friend] = await twoFriends('en')
  await times(3, (n) => write(sender, friend, `Line ${n}`))
  expect(await contactsOf(friend)).toMatchObject([{ unread: 3, version: 3 }])
  expect(await contactsOf(sender)).toMatchObject([{ unread: 0 }])
  await friend.post(`/contacts/${sender.user.id}/read`, { index: 1 })
  expect(await contactsOf(friend)).toMatchObject([{ unread: 1 }])
  expect(await messagesOf(friend, sender, 2)).toMatchObject([{ index: 2 }])
})

test('a message arrives in the original with the reason, and a failure is free until its retry', async () => {
  const [sender, friend] = await twoFriends()
  const problems = async () => (await messagesOf(friend, sender)).map(({ problem }) => problem)
  await leaveOnly(server, sender, 'translations', 1)
  translator.isDown = true
  const { id } = (await write(sender, friend, 'Good morning.')).body
  await expect.poll(problems).toEqual(['translation_failed'])
  expect(await left(sender, 'translations')).toBe(1)

  translator.isDown = false
  for (const { body } of await times(3, () => retry(friend, sender, id))) {
    expect(body.translated).toBe('[de] Good morning.')
  }
  await write(sender, friend, 'Are you there?')
  await expect.poll(problems).toEqual([null, 'out_of_translations'])
  await friend.patch('/me', { nativeLang: 'sw' })
  await write(sender, friend, 'Good night.')
  await expect.poll(problems).toEqual([null, 'out_of_translations', 'pair_unsupported'])
})

test('a message waits for a translator that is still loading', async () => {
  const [sender, friend] = await twoFriends()
  translator.isLoading = true
  await write(sender, friend, 'Good morning.')
  await expect.poll(() => translator.wasFoundLoading).toBe(true)
  translator.isLoading = false
  await expect
    .poll(() => messagesOf(friend, sender))
    .toMatchObject([{ translated: '[de] Good morning.' }])
})

test('a reader who changes language gets each translation once, at no further cost', async () => {
  const [sender, friend] = await twoFriends()
  const { id } = (await write(sender, friend, 'Good evening.')).body
  await expect.poll(() => left(sender, 'translations')).toBe(49)
  await friend.patch('/me', { nativeLang: 'fr' })
  expect((await retry(friend, sender, id)).body.translated).toBe('[fr] Good evening.')
  translator.isDown = true
  await friend.patch('/me', { nativeLang: 'de' })
  expect((await retry(friend, sender, id)).body.translated).toBe('[de] Good evening.')
  expect(await left(sender, 'translations')).toBe(49)
})

test('nobody reads a conversation that they are not in', async () => {
  const [sender, friend] = await twoFriends('en')
  const third = await server.signUp()
  const { id } = (await write(sender, friend, 'A secret.')).body
  expect(outcome(await read(server.stranger, sender))).toBe('401 unauthorized')
  expect(outcome(await read(third, sender))).toBe('403 not_friends')
  await befriend(third, sender)
  expect(await messagesOf(third, sender)).toEqual([])
  expect(outcome(await retry(third, sender, id))).toBe('404 not_found')
  expect(outcome(await write(third, sender, 'Mine now.', id))).toBe('404 not_found')
})
