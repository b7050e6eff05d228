import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { readWavHeader } from '@hearleaf/contracts'
import { beforeEach, describe, expect, test } from 'vitest'
import { cannedTone, createCannedSpeech } from '../../dev/server/canned/speech'
import { createCannedVoice } from '../../dev/server/canned/voice'
import { outcome, query, wavOf } from '../support/notes'
import { serverForFile } from '../support/server'

const canned = createCannedVoice(['en'])
let script
beforeEach(() => void (script = { languages: ['en'], speak: canned.speak, heard: '' }))
const voice = {
  ...canned,
  languages: () => script.languages,
  speak: (request) => script.speak(request),
}
const speech = {
  ...createCannedSpeech(),
  transcribe: async () => [{ kind: 'speech', startMs: 0, endMs: 2000, text: script.heard }],
}
const server = await serverForFile({ engines: { speech, premiumVoice: voice, myVoice: voice } })

const CONSENT = { agreedAt: new Date().toISOString(), text: 'Hearleaf may copy my voice.' }
const speak = (account, fields) =>
  account.post('/voices/speech', { voice: 'premium', lang: 'en', text: 'Hello 👋', ...fields })
const charactersLeft = async (account) =>
  (await account.get('/me/entitlement')).body.premiumVoiceCharsLeft

describe('Premium', () => {
  test('gives a WAV file, for one character a code point', async () => {
    const account = await server.signUp({ plan: 'lite' })
    const { status, headers, body } = await speak(account)

    expect([status, headers.get('content-type')]).toEqual([200, 'audio/wav'])
    expect(readWavHeader(body).declaredBytes).toBe(body.length - 44)
    expect(await charactersLeft(account)).toBe(20_000 - 7)
  })

  test('names why it cannot speak, and charges nothing then', async () => {
    const account = await server.signUp({ plan: 'lite' })
    expect(outcome(await speak(await server.signUp()))).toBe('402 out_of_voice')
    expect(outcome(await speak(account, { lang: 'ja' }))).toBe('422 voice_unsupported')
    expect(outcome(await speak(account, { text: 'a'.repeat(501) }))).toBe('400 invalid_request')
    script.speak = () => Promise.reject(new Error('The voice is down'))
    expect(outcome(await speak(account))).toBe('503 voice_failed')
    expect(await charactersLeft(account)).toBe(20_000)
  })

  test('two phones cannot overdraw the allowance', async () => {
    const account = await server.signUp({ plan: 'lite' })
    await server.app.get(EntitlementsService).spend(account.user.id, 'premiumVoiceChars', 19_990)
    const answers = await Promise.all([speak(account), speak(account)])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 402])
    expect(await charactersLeft(account)).toBe(3)
  })
})

describe('My Voice', () => {
  const askToRead = (account) => account.post('/me/voice/prompt', CONSENT)
  function read(account, heard, lengthMs = 2000) {
    script.heard = heard
    return account.put('/me/voice', wavOf(cannedTone(0, lengthMs)))
  }

  test('needs its plan, an engine and consent', async () => {
    const account = await server.signUp({ plan: 'voicepro' })
    expect(outcome(await askToRead(await server.signUp({ plan: 'plus' })))).toBe(
      '402 plan_required'
    )
    expect(outcome(await account.post('/me/voice/prompt', {}))).toBe('400 invalid_request')
    expect(outcome(await read(account, 'Anything.'))).toBe('409 voice_prompt_expired')

    script.languages = []
    expect(outcome(await askToRead(account))).toBe('503 unavailable')
    expect((await account.get('/capabilities')).body.voices.myvoice).toEqual([])
  })

  test('takes only a reading of the words that it asked for', async () => {
    const account = await server.signUp({ plan: 'voicepro' })
    const { text } = (await askToRead(account)).body
    const [statement, checkWords] = text.split('My words')

    expect(outcome(await read(account, statement))).toBe('422 voice_reading_mismatch')
    expect(outcome(await read(account, checkWords))).toBe('422 voice_reading_mismatch')
    expect(outcome(await read(account, text, 31_000))).toBe('413 voice_reading_too_long')
    expect((await account.get('/me/voice')).body).toEqual({ recordedAt: null })
    expect((await read(account, text)).body).toEqual({ recordedAt: expect.any(String) })
    expect(outcome(await read(account, text))).toBe('409 voice_prompt_expired')
  })

  test('speaks for its owner alone, until it is deleted', async () => {
    const [owner, other] = await Promise.all([1, 2].map(() => server.signUp({ plan: 'voicepro' })))
    await read(owner, (await askToRead(owner)).body.text)
    await owner.patch('/me', { voicePref: 'myvoice' })
    const readings = []
    script.speak = (request) => readings.push(request.reading.length) && canned.speak(request)

    expect((await speak(owner, { voice: 'myvoice' })).status).toBe(200)
    expect(outcome(await speak(other, { voice: 'myvoice' }))).toBe('409 voice_not_recorded')
    expect(readings).toEqual([32_000])

    expect((await owner.delete('/me/voice')).status).toBe(204)
    expect(outcome(await speak(owner, { voice: 'myvoice' }))).toBe('409 voice_not_recorded')
    expect((await owner.get('/me')).body.voicePref).toBe('premium')
    expect(
      await query(server, 'select from my_voices where user_id = $1', [owner.user.id])
    ).toEqual([])
  })
})
