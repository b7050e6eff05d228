import { randomUUID } from 'node:crypto'
import { vi } from 'vitest'
import { ApiNote, bodyOf } from '../../dev/server/api-note'
import { ApiSeat } from '../../dev/server/api-room'
import { saying, wavOf } from './notes'
import { befriend, write } from './talk'

const NOW = new Date().toISOString()
const CLIP = wavOf(saying(1))
const CONSENT = { agreedAt: NOW, text: 'Everyone agreed.' }
const LANGUAGES = { nativeLang: 'en', uiLang: 'en' }
const LOGIN = { email: 'nobody@hearleaf.test', password: 'not the password' }
const NOTE = {
  ...{ title: 'Other', docType: 'general', sourceLang: 'en', targetLang: 'de', state: 'paused' },
  ...{ marks: [{ kind: 'action', atMs: 5 }], consent: CONSENT, createdAt: NOW, timeZone: 'UTC' },
}
const TURN = { side: 'a', lang: 'en', targetLang: 'en' }
const EDITS = [
  { kind: 'change', fields: { title: 'Other' } },
  { kind: 'add', id: 'mine', list: 'summary', fields: { text: 'Other', sources: [0] } },
]

/** A well-formed request for each route. Those that end something come last. */
export const ROUTES = {
  'GET /health': { isPublic: true },
  'GET /capabilities': { isPublic: true },
  'GET /ping': { isPublic: true },
  'GET /deleted-accounts/{id}': { isPublic: true },
  'GET /auth/options': { isPublic: true },
  'POST /auth/sign-in': { isPublic: true, body: LOGIN },
  'POST /auth/sign-up': { isPublic: true, body: { ...LOGIN, ...LANGUAGES, username: 'nobody' } },
  'POST /auth/forgot-password': { isPublic: true, body: { email: LOGIN.email } },
  'POST /auth/reset-password': {
    isPublic: true,
    body: { email: LOGIN.email, code: 'ABAB2323', newPassword: 'a new password' },
  },
  'POST /auth/providers/start': {
    isPublic: true,
    body: { provider: 'Test ID', challenge: 'A'.repeat(43) },
  },
  'GET /auth/providers/callback': { isPublic: true, query: { state: 'unknown' } },
  'POST /auth/providers/callback': { isPublic: true, body: Buffer.from('state=unknown') },
  'POST /auth/providers/sign-in': {
    isPublic: true,
    body: { code: 'AAAA', verifier: 'A'.repeat(43), ...LANGUAGES },
  },
  'GET /stores': { isPublic: true },
  'POST /stores/{store}/notifications': { isPublic: true, body: { signedPayload: 'unsigned' } },
  'POST /shares/lookup': { isPublic: true, body: { code: 'ABAB2323' } },
  'POST /rooms/join': {
    isPublic: true,
    body: { code: 'QQQ222', displayName: 'Ana', listenLang: 'en', guestId: randomUUID() },
  },

  'GET /me': {},
  'PATCH /me': { body: { ...LANGUAGES, textScale: 1.5 } },
  'PUT /me/password': { body: { password: LOGIN.password, newPassword: 'a new password' } },
  'GET /me/entitlement': {},
  'POST /me/purchases': { body: { store: 'apple', productId: 'plan.lite', proof: 'unsigned' } },
  'GET /me/export': {},
  'GET /me/voice': {},
  'POST /me/voice/prompt': { body: CONSENT },
  'PUT /me/voice': { body: CLIP },
  'POST /voices/speech': { body: { voice: 'premium', lang: 'en', text: 'Hello.' } },
  'GET /sync': { query: { since: 0 } },
  'POST /translations': { body: { input: 'Hello.', sourceLang: 'en', targetLang: 'de' } },
  'GET /translations': {},
  'GET /contacts': {},
  'POST /contacts': { body: { username: 'nobody' } },
  'GET /rooms': {},
  'POST /rooms': { body: { id: randomUUID(), kind: 'party', name: 'Other', sourceLang: 'en' } },

  'GET /notes/{id}': {},
  'PUT /notes/{id}': { body: NOTE },
  'PATCH /notes/{id}': { body: { title: 'Other' } },
  'PUT /notes/{id}/chunks/{n}': { body: CLIP, query: { gapCause: 'call', gapMs: 5000 } },
  'PUT /notes/{id}/import': { body: CLIP },
  'GET /notes/{id}/audio': {},
  'GET /notes/{id}/segments': { query: { after: -1 } },
  'GET /notes/{id}/formatted': {},
  'POST /notes/{id}/formatted/edits': { body: { edits: EDITS } },
  'POST /notes/{id}/format': { body: { edition: 0 } },
  'GET /notes/{id}/translation': { query: { since: 0 } },
  'GET /notes/{id}/translation/cost': { query: { lang: 'fr' } },
  'POST /notes/{id}/translation': { body: { lang: 'fr' } },
  'POST /notes/{id}/share': {},
  'GET /notes/{id}/share': {},
  'GET /notes/{id}/transcribe/cost': {},
  'POST /notes/{id}/transcribe': { body: { id: randomUUID(), scope: 'again', sourceLang: 'de' } },
  'PUT /chats/{sessionId}/turns/{id}': { body: { ...TURN, original: 'Other.' } },
  'PUT /chats/{sessionId}/turns/{id}/audio': { body: CLIP, query: TURN },
  'GET /contacts/{friendId}/messages': { query: { since: 0 } },
  'PUT /contacts/{friendId}/messages/{id}': { body: { lang: 'de', text: 'Other.' } },
  'POST /contacts/{friendId}/messages/{id}/translation': {},
  'POST /contacts/{friendId}/read': { body: { index: 0 } },
  'POST /contacts/{friendId}/accept': {},
  'POST /rooms/{roomId}/start': {},
  'PUT /rooms/{roomId}/utterances/{id}': { takesSeat: true, body: { text: 'Other.' } },
  'PUT /rooms/{roomId}/utterances/{id}/audio': {
    takesSeat: true,
    body: CLIP,
    query: { continues: false },
  },
  'POST /rooms/{roomId}/utterances/{id}/translation': { takesSeat: true },

  'POST /rooms/{roomId}/leave': { takesSeat: true },
  'POST /rooms/{roomId}/end': {},
  'POST /contacts/{friendId}/block': {},
  'DELETE /contacts/{friendId}': {},
  'DELETE /chats/{sessionId}': {},
  'DELETE /translations': { query: { upTo: NOW } },
  'DELETE /notes/{id}/share': {},
  'POST /notes/{id}/stop': { body: { chunkCount: 2 } },
  'POST /notes/{id}/clear': { body: { atMs: 5000 } },
  'DELETE /notes/{id}': {},
  'DELETE /me/voice': {},
  'DELETE /me': { body: { password: LOGIN.password } },
  'POST /auth/sign-out': {},
}

export function callRoute(client, route, ids, { body, query } = ROUTES[route]) {
  const [method, pattern] = route.split(' ')
  const path = pattern.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(ids[name]).toWellFormed())
  )
  return client.request(method, `${path}?${new URLSearchParams(query)}`, body)
}

/** An account with a shared recording, a chat turn, a message and an utterance, all of one id. */
export async function ownerOfEverything(server, words) {
  const account = await server.signUp({ plan: 'heavy' })
  const note = await ApiNote.create(account)
  await bodyOf(account.patch(note.path, { title: words, state: 'paused' }))
  await note.upload(saying(5, 6, 7))
  await vi.waitUntil(async () => (await note.read()).transcribedMs === 9000, 60_000)
  await bodyOf(account.post(`${note.path}/format`))
  const share = await bodyOf(account.post(`${note.path}/share`))

  const { id } = note
  await bodyOf(account.post('/translations', { input: words, sourceLang: 'en', targetLang: 'de' }))
  await bodyOf(account.put(`/chats/${id}/turns/${id}`, { ...TURN, original: words }))
  const friend = await server.signUp()
  await befriend(account, friend)
  await bodyOf(write(account, friend, words, id))
  const seat = await ApiSeat.host(account, { name: words })
  await bodyOf(seat.type(words, id))
  const ids = {
    id,
    sessionId: id,
    n: 1,
    store: 'apple',
    roomId: seat.room.id,
    friendId: friend.user.id,
  }
  return { account, friend, note, share, seat, ids }
}

/** A well-formed socket request of each kind. */
export const socketRequests = (note, tokens) => ({
  ping: { kind: 'ping' },
  authenticate: { kind: 'authenticate', token: tokens.session },
  follow: { kind: 'follow', noteId: note.id, revision: 0, after: -1, translationVersion: 0 },
  unfollow: { kind: 'unfollow', noteId: note.id },
  view: { kind: 'view', token: tokens.share, pass: 'unknown', after: -1 },
  inbox: { kind: 'inbox' },
  enter: { kind: 'enter', token: tokens.seat, after: -1 },
  audio: note.liveFrame(saying(5, 6, 7).length, saying(1)),
})

/** Sends one frame on a new socket, and gives the events that answered it and any close code. */
export async function answerTo(client, request) {
  const socket = await client.openSocket()
  const ponged = new Promise((resolve) => {
    socket.raw.on('message', () => socket.events.at(-1).kind === 'pong' && resolve())
  })
  socket.send(request)
  socket.send({ kind: 'ping' })
  const closeCode = await Promise.race([ponged, socket.closed])
  socket.raw.terminate()
  return { closeCode, events: socket.events }
}
