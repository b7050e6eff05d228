import { randomUUID } from 'node:crypto'
import { readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { Engines } from '@hearleaf/backend/src/engines/engines'
import { MediaStore } from '@hearleaf/backend/src/media/media-store'
import { SAMPLE_RATE, SOCKET_CLOSE } from '@hearleaf/contracts'
import { strFromU8, unzipSync } from 'fflate'
import { expect, onTestFinished, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { serverWithEveryWayIn } from '../support/accounts'
import { speechThatHears, useEveryFeature } from '../support/every-feature'
import { decoded, eventsOf, filesOf, outcome, query, saying } from '../support/notes'

const PLANTED = 'marmalade'
const PHRASE = `I have had a sore knee since I slipped on the ${PLANTED} last Tuesday.`

const speech = speechThatHears(PHRASE)
const server = await serverWithEveryWayIn({ engines: { speech } })

/** The tables, of every schema, with a row whose text matches. */
async function tablesHolding(...needles) {
  const tables = await query(
    server,
    `select schemaname, tablename from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by tablename`
  )
  const found = []
  for (const { schemaname, tablename } of tables) {
    const search = `select from "${schemaname}"."${tablename}" r where r::text ~ any($1)`
    if ((await query(server, search, [needles])).length > 0) found.push(tablename)
  }
  return found
}

function failing(service, method, fail) {
  const working = service[method]
  service[method] = async (...args) => fail(...args)
  const repair = () => void (service[method] = working)
  onTestFinished(repair)
  return repair
}

test('after an account is deleted, no table and no file holds anything of it', async () => {
  const { account, friend, note, recording, share, viewer, phone, host } = await useEveryFeature(
    server,
    speech
  )
  const filled = await tablesHolding('')
  const ours = await query(server, `select tablename from pg_tables where schemaname = 'public'`)
  const names = ours.map(({ tablename }) => tablename).sort()
  // A new table fails here until useEveryFeature fills it. Sign-in rows last only a moment.
  expect(names.filter((name) => !filled.includes(name))).toEqual([
    'deleted_accounts',
    'sign_in_grants',
    'sign_in_visits',
  ])

  expect(outcome(await account.delete('/me', { password: account.password }))).toBe('204')
  expect(outcome(await account.get('/me'))).toBe('401 unauthorized')
  expect((await server.stranger.post('/shares/lookup', { code: share.code })).status).toBe(404)
  expect(await readdir(server.mediaFolder)).toEqual([])
  expect(await phone.closed).toBe(SOCKET_CLOSE.unauthorized)
  await expect.poll(() => eventsOf(viewer, 'ended')).not.toEqual([])

  const { id, email, username } = account.user
  await expect.poll(() => tablesHolding(id, email, username, PLANTED, share.token)).toEqual([])
  const holdingIds = await tablesHolding(note.id, recording.id, host.room.id)
  expect(holdingIds.filter((name) => names.includes(name))).toEqual([])

  expect((await friend.get('/contacts')).body.contacts).toEqual([])
  expect((await friend.get('/rooms')).body.rooms).toHaveLength(1)
  await friend.delete('/me', { password: friend.password })
  const left = await tablesHolding('')
  expect(left.filter((name) => names.includes(name))).toEqual([
    'attempts',
    'deleted_accounts',
    'workers',
  ])
})

test('a wrong password deletes nothing and leaves the user signed in, ten times over', async () => {
  const account = await server.signUp()
  const remove = async (password) => outcome(await account.delete('/me', { password }))
  expect(outcome(await account.delete('/me'))).toBe('400 invalid_request')
  for (let n = 0; n < 10; n++) expect(await remove(`guess ${n}`)).toBe('403 wrong_password')
  expect(await remove(account.password)).toBe('429 too_many_attempts')
  expect(outcome(await account.get('/me'))).toBe('200')
})

test('the files still go where their store was away at the deletion', async () => {
  const account = await server.signUp()
  const note = await ApiNote.create(account)
  await note.upload(saying(1))
  const repair = failing(server.app.get(MediaStore), 'removeUnder', () => {
    repair()
    throw new Error('The store is away')
  })
  expect(outcome(await account.delete('/me', { password: account.password }))).toBe('204')
  await expect.poll(() => filesOf(server, note)).toEqual([])
})

test('an export holds all that the account made, its audio too, and no secret', async () => {
  const { account, friend, note, share } = await useEveryFeature(server, speech)
  await ApiNote.create(friend)
  const files = unzipSync((await account.get('/me/export')).body)
  const json = (name) => JSON.parse(strFromU8(files[name]))
  expect(Object.keys(files)).toHaveLength(3 + 2 * 3)

  expect(json('account.json')).toMatchObject({
    user: account.user,
    identities: [{ subject: account.user.email }],
    entitlement: { plan: 'heavy' },
    purchases: [{ productId: 'plan.heavy' }],
    myVoice: { consent: { text: 'Everyone agreed.' } },
  })
  const { contacts, hostedRooms, ...spoken } = json('conversations.json')
  expect(JSON.stringify(contacts)).toContain(friend.user.username)
  expect(hostedRooms).toHaveLength(1)
  for (const part of ['translations', 'chatTurns', 'messages', 'roomUtterances']) {
    expect(JSON.stringify(spoken[part])).toContain(PHRASE)
  }

  const folder = `notes/${(await note.read()).createdAt.slice(0, 10)} Visit 検査 2 ${note.id}`
  const { segments, formatted } = json(`${folder}/note.json`)
  expect(segments).toEqual(await note.segments())
  expect(segments[0].translated).toBe(`[de] ${PHRASE}`)
  expect(formatted).toEqual((await account.get(`${note.path}/formatted`)).body)
  const [notice, firstLine] = strFromU8(files[`${folder}/transcript.txt`]).split('\n')
  expect(notice).toContain('clinician must verify')
  expect(firstLine).toBe(`0:00 ${PHRASE}`)
  expect((await decoded(files[`${folder}/audio.m4a`])).length / SAMPLE_RATE).toBeCloseTo(12, 0)
  expect(await decoded(files['my-voice.wav'])).toHaveLength(3 * SAMPLE_RATE)

  const everything = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join()
  for (const secret of ['argon2', share.token, friend.user.email]) {
    expect(everything.includes(secret)).toBe(false)
  }
})

test('an export that cannot be completed breaks off, and never passes for whole', async () => {
  const account = await server.signUp()
  await (await ApiNote.create(account)).upload(saying(1))
  expect((await account.get('/me/export')).status).toBe(200)
  await rm(path.join(server.mediaFolder, account.user.id), { recursive: true })
  await expect(account.get('/me/export')).rejects.toThrow()
  expect(outcome(await account.get('/me'))).toBe('200')
})

test('a transcript phrase and a share token are in no log line, also when things fail', async () => {
  const { account, note, recording, share, host } = await useEveryFeature(server, speech)
  const both = `${PHRASE} ${share.token}`
  const logged = (words) => expect.poll(() => server.logLines.join().includes(words)).toBe(true)
  const asJson = { 'content-type': 'application/json' }

  await account.get(`/${encodeURIComponent(both)}?${share.token}`, undefined, { referer: both })
  await account.get(`/notes/%E0${share.token}`)
  await server.stranger.get('/me', undefined, { authorization: `Bearer ${share.token}` })
  await account.patch(note.path, Buffer.from(`{"title": ${both}`), asJson)
  await account.patch(note.path, { docType: both })
  await account.put(`${(await ApiNote.create(account)).path}/import`, Buffer.from(both))
  const socket = await server.stranger.openSocket()
  socket.raw.send(`{${both}`)
  await socket.closed

  const { premiumVoice, translation } = server.app.get(Engines)
  const misread = (request) => Promise.reject(new Error(`Cannot read ${JSON.stringify(request)}`))
  const translate = (input) =>
    account.post('/translations', { input, sourceLang: 'en', targetLang: 'fr' })
  const repairs = [
    failing(premiumVoice, 'speak', misread),
    failing(translation, 'translate', misread),
  ]
  const spoken = await account.post('/voices/speech', { voice: 'premium', lang: 'en', text: both })
  expect([spoken.status, (await translate(both)).status]).toEqual([503, 503])
  for (const repair of repairs) repair()

  // PostgreSQL quotes a row that breaks a rule, and Drizzle the parameters of a failed query.
  for (const table of ['segments', 'room_utterances', 'chat_turns']) {
    await query(server, `alter table ${table} add constraint no_${table} check (false) not valid`)
  }
  await query(server, 'alter table shares rename to gone')
  await recording.upload(saying(1))
  await recording.stop()
  await logged('no_segments')
  await host.type(both)
  await logged('no_room_utterances')
  const turn = { side: 'a', lang: 'en', targetLang: 'de', original: both }
  await account.put(`/chats/${randomUUID()}/turns/${randomUUID()}`, turn)
  await logged('no_chat_turns')
  const viewer = await server.stranger.openSocket()
  viewer.send({ kind: 'view', token: share.token })
  await logged('A socket request failed')

  const secrets = [
    PLANTED,
    share.token,
    share.code,
    account.token,
    account.password,
    account.user.email,
  ]
  const leaks = server.logLines.filter((line) => secrets.some((secret) => line.includes(secret)))
  expect(leaks).toEqual([])
})
