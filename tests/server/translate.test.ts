import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { cannedSentence, cannedTone } from '../../dev/server/canned/speech'
import { silence } from '../../dev/server/pcm'
import { encoded, outcome, query, saying, wavOf } from '../support/notes'
import { serverForFile } from '../support/server'
import { leaveOnly, left, times, watchedTranslator } from '../support/talk'

const translator = watchedTranslator()
const server = await serverForFile({ engines: { translation: translator } })

describe('Translate', () => {
  const translate = (account, input, targetLang = 'de') =>
    account.post('/translations', { input, sourceLang: 'en-GB', targetLang })
  const history = async (account) =>
    (await account.get('/translations')).body.items.map(({ input }) => input)

  test('keeps line breaks, and charges one translation however often the text is sent', async () => {
    const account = await server.signUp()
    const answers = await times(5, () => translate(account, ' Good morning.\n\nSee you later. '))
    for (const { body } of answers) {
      expect(body).toMatchObject({
        id: answers[0].body.id,
        output: '[de] Good morning.\n\n[de] See you later.',
      })
    }
    expect(await left(account, 'translations')).toBe(49)
  })

  test('the same language, a missing pair, a failure and a bad text cost nothing', async () => {
    const account = await server.signUp()
    expect((await translate(account, 'Hello.', 'en')).body.output).toBe('Hello.')
    expect(outcome(await translate(account, 'Hello.', 'sw'))).toBe('422 pair_unsupported')
    expect(outcome(await translate(account, ' \n '))).toBe('400 invalid_request')
    expect((await translate(account, '😀'.repeat(5001))).body.message).toContain('at most 5000')
    translator.isDown = true
    expect(outcome(await translate(account, 'Good night.'))).toBe('503 translation_failed')
    expect(await left(account, 'translations')).toBe(50)
    expect(await history(account)).toEqual(['Hello.'])
  })

  test('right after a restart, a request has the translator loaded and is answered', async () => {
    translator.isLoading = true
    expect((await translate(await server.signUp(), 'Hello.')).body.output).toBe('[de] Hello.')
  })

  test('requests side by side cannot overdraw, and the history still answers at zero', async () => {
    const account = await server.signUp()
    await leaveOnly(server, account, 'translations', 3)
    const answers = await times(12, (n) => translate(account, `Take bus ${n} home.`))
    expect(answers.map(outcome).sort()).toEqual([
      ...Array(3).fill('200'),
      ...Array(9).fill('402 out_of_translations'),
    ])
    const [known] = await history(account)
    expect((await translate(account, known)).body.output).toBe(`[de] ${known}`)
  })

  test('the history is private, and clearing it spares what came later', async () => {
    const [account, other] = await times(2, () => server.signUp())
    const { createdAt } = (await translate(account, 'One thing.')).body
    await translate(account, 'Another thing.')
    await other.delete('/translations')
    expect(await history(other)).toEqual([])
    await account.delete(`/translations?upTo=${createdAt}`)
    expect(await history(account)).toEqual(['Another thing.'])
  })
})

describe('Live Chat', () => {
  const setup = { side: 'b', lang: 'es', targetLang: 'en' }
  const turnIn = (sessionId) => `/chats/${sessionId}/turns/${randomUUID()}`
  const speak = (account, turn, bytes) =>
    account.put(`${turn}/audio?${new URLSearchParams(setup)}`, bytes)

  test('speech is summed over the conversation, and a repeated turn is charged once', async () => {
    const account = await server.signUp()
    const sessionId = randomUUID()
    const first = turnIn(sessionId)
    const aac = await encoded(saying(1), 'turn.aac')
    for (const { body } of await times(3, () => speak(account, first, aac))) {
      expect(body).toMatchObject({
        original: cannedSentence(1),
        translated: `[en] ${cannedSentence(1)}`,
      })
    }
    const long = wavOf(cannedTone(2, 25_000))
    await times(2, () => speak(account, turnIn(sessionId), long))
    expect(await left(account, 'listenMinutes')).toBe(29)
    await speak(account, turnIn(sessionId), long)
    expect(await left(account, 'listenMinutes')).toBe(28)
    expect(await left(account, 'translations')).toBe(46)
  })

  test('silence, noise and an overlong turn are refused for free, and typing works at zero minutes', async () => {
    const account = await server.signUp()
    const turn = turnIn(randomUUID())
    expect(outcome(await speak(account, turn, wavOf(silence(1500))))).toBe('422 nothing_heard')
    expect(outcome(await speak(account, turn, Buffer.from('no audio')))).toBe(
      '400 audio_unreadable'
    )
    expect(outcome(await speak(account, turn, wavOf(silence(61_000))))).toBe('413 clip_too_long')
    expect([await left(account, 'listenMinutes'), await left(account, 'translations')]).toEqual([
      30, 50,
    ])
    await leaveOnly(server, account, 'listenMinutes', 0)
    expect(outcome(await speak(account, turn, wavOf(saying(1))))).toBe('402 out_of_minutes')
    expect((await account.put(turn, { ...setup, original: 'Hola.' })).body.translated).toBe(
      '[en] Hola.'
    )
  })

  test('a failed translation keeps the words for free, and a better one later is free too', async () => {
    const account = await server.signUp()
    const turn = turnIn(randomUUID())
    const send = async () => (await account.put(turn, { ...setup, original: 'Buenos días.' })).body
    translator.isDown = true
    expect(await send()).toMatchObject({
      original: 'Buenos días.',
      translated: null,
      problem: 'translation_failed',
    })
    expect(await left(account, 'translations')).toBe(50)
    Object.assign(translator, { isDown: false, quality: 'basic' })
    expect(await send()).toMatchObject({
      translated: '[en] Buenos días.',
      quality: 'basic',
      problem: null,
    })
    translator.quality = 'full'
    expect((await send()).quality).toBe('full')
    expect(await left(account, 'translations')).toBe(49)
  })

  test('only its owner reads or clears a conversation', async () => {
    const [account, other] = await times(2, () => server.signUp())
    const sessionId = randomUUID()
    const turn = turnIn(sessionId)
    const stored = () =>
      query(server, 'select original from chat_turns where session_id = $1', [sessionId])
    await account.put(turn, { ...setup, original: 'Un secreto.' })
    expect(outcome(await other.put(turn, { ...setup, original: 'x' }))).toBe('404 not_found')
    expect(outcome(await speak(other, turn, wavOf(saying(1))))).toBe('404 not_found')
    await other.delete(`/chats/${sessionId}`)
    expect(await stored()).toEqual([{ original: 'Un secreto.' }])
    await account.delete(`/chats/${sessionId}`)
    expect(await stored()).toEqual([])
  })
})
