import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { ApiNote, bodyOf } from '../../dev/server/api-note'
import { ApiSeat } from '../../dev/server/api-room'
import { createCannedSpeech } from '../../dev/server/canned/speech'
import { collect, devReceipt, visitProvider } from './accounts'
import { eventsOf, saying, wavOf } from './notes'
import { befriend } from './talk'

const CONSENT = { agreedAt: new Date().toISOString(), text: 'Everyone agreed.' }

/** A speech engine that hears `words` in any sound. */
export function speechThatHears(words) {
  const canned = createCannedSpeech()
  const speech = {
    ...canned,
    words,
    transcribe: async (request) =>
      (await canned.transcribe(request)).map((heard) => ({ ...heard, text: speech.words })),
  }
  return speech
}

/** Signed up through the provider, with a password from a reset, and another reset under way. */
async function accountWithEveryWayIn(server) {
  const email = `${randomUUID()}@hearleaf.test`
  const password = randomUUID()
  await bodyOf(collect(server, await visitProvider(server, email)))
  async function mailedCode() {
    await server.stranger.post('/auth/forgot-password', { email })
    return (await server.nextMailTo(email)).code
  }
  const reset = { email, code: await mailedCode(), newPassword: password }
  const { token, user } = await bodyOf(server.stranger.post('/auth/reset-password', reset))
  await mailedCode()
  return Object.assign(new ApiClient(server.url, token), { user, password })
}

async function recordMyVoice(account, speech) {
  const { words } = speech
  speech.words = (await bodyOf(account.post('/me/voice/prompt', CONSENT))).text
  await bodyOf(account.put('/me/voice', wavOf(saying(1))))
  speech.words = words
  await bodyOf(account.post('/me/voice/prompt', CONSENT))
  await bodyOf(account.post('/voices/speech', { voice: 'myvoice', lang: 'en', text: words }))
}

async function finishedNote(account) {
  const note = await ApiNote.create(account)
  const setup = { title: '../Visit: 検査/2', docType: 'medical', consent: CONSENT }
  await bodyOf(account.patch(note.path, setup))
  await note.upload(saying(1, 2, 3, 4))
  await note.stop()
  await note.transcript()
  await bodyOf(account.get(`${note.path}/audio`))
  const statusOf = (part) => async () => (await account.get(`${note.path}/${part}`)).body.status
  await bodyOf(account.post(`${note.path}/format`))
  await expect.poll(statusOf('formatted')).toBe('done')
  await bodyOf(account.post(`${note.path}/translation`, { lang: 'de' }))
  await expect.poll(statusOf('translation')).toBe('done')
  return note
}

async function watchedRecording(server, account) {
  const recording = await ApiNote.create(account)
  const share = await bodyOf(account.post(`${recording.path}/share`))
  const viewer = await server.stranger.openSocket()
  viewer.send({ kind: 'view', token: share.token })
  const sentence = saying(1)
  await recording.upload(sentence)
  await recording.upload(sentence, { cause: 'call', lengthMs: 5000 })
  const phone = await account.openSocket()
  phone.send(recording.liveFrame(2 * sentence.length, sentence.subarray(0, 4000)))
  await expect.poll(() => eventsOf(phone, 'heard')).not.toEqual([])
  await expect.poll(() => eventsOf(viewer, 'segment')).not.toEqual([])
  return { recording, share, viewer, phone }
}

async function talk(server, account, text) {
  await bodyOf(account.post('/translations', { input: text, sourceLang: 'en', targetLang: 'de' }))
  const turn = { side: 'a', lang: 'en', targetLang: 'de', original: text }
  await bodyOf(account.put(`/chats/${randomUUID()}/turns/${randomUUID()}`, turn))

  const friend = await server.signUp({ plan: 'lite', nativeLang: 'de' })
  await befriend(account, friend)
  const messages = `/contacts/${friend.user.id}/messages`
  await bodyOf(account.put(`${messages}/${randomUUID()}`, { lang: 'en', text }))
  await expect
    .poll(async () => (await account.get(messages)).body.messages[0].translated)
    .toBeTruthy()

  const host = await ApiSeat.host(account)
  const guest = await ApiSeat.join(server.stranger, { code: host.room.code, listenLang: 'de' })
  const listener = await guest.listen()
  await bodyOf(host.type(text))
  await expect.poll(() => eventsOf(listener, 'utterance').at(-1)?.utterance.translated).toBeTruthy()
  const party = await ApiSeat.host(friend, { kind: 'party' })
  const seat = { code: party.room.code, displayName: account.user.username }
  await bodyOf((await ApiSeat.join(account, seat)).type(text))
  return { friend, host }
}

/** Makes an account that has used every feature, saying and typing `speech.words` in each. */
export async function useEveryFeature(server, speech) {
  const account = await accountWithEveryWayIn(server)
  await bodyOf(account.post('/me/purchases', devReceipt(account, 'plan.heavy')))
  await recordMyVoice(account, speech)
  await bodyOf(account.delete((await ApiNote.create(account)).path))
  return {
    account,
    note: await finishedNote(account),
    ...(await watchedRecording(server, account)),
    ...(await talk(server, account, speech.words)),
  }
}
