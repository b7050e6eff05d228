import { TurnsService } from '@hearleaf/backend/src/features/transcription/turns.service'
import { applyNoteEvent, EMPTY_TRANSCRIPT } from '@hearleaf/contracts'
import { beforeEach, describe, expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { cannedSentence, cannedTone, createCannedSpeech } from '../../dev/server/canned/speech'
import { joinPcm, silence } from '../../dev/server/pcm'
import { serverForFile } from '../support/server'

const canned = createCannedSpeech()
const speech = { ...canned }
const server = await serverForFile({ engines: { speech } })
beforeEach(() => void Object.assign(speech, canned))

const numbers = (count, first = 0) => Array.from({ length: count }, (_, i) => first + i)
/** Four seconds a sentence, so that some lie across the edges of chunks. */
const talk = (count, first = 0) =>
  joinPcm(numbers(count, first).flatMap((n) => [cannedTone(n, 3400), silence(600)]))
const sentences = (count, first = 0) => numbers(count, first).map(cannedSentence)
const textsOf = (segments) => segments.map(({ text }) => text)

async function recorded(pcm, account, lang = 'en') {
  const note = await ApiNote.create(account ?? (await server.signUp()), lang)
  await note.upload(pcm)
  await note.stop()
  return note
}

/** Lets `free` windows through, and keeps the later ones waiting until `open` is called. */
function holdWindows(free = 0) {
  const gate = { waiting: [] }
  const opened = new Promise((resolve) => (gate.open = resolve))
  speech.transcribe = async (request, demand) => {
    if (free-- <= 0) {
      gate.waiting.push(demand)
      await Promise.race([opened, new Promise((resolve) => (demand.signal.onabort = resolve))])
      demand.signal.throwIfAborted()
    }
    return canned.transcribe(request, demand)
  }
  return gate
}

async function liveNote({ watched = true } = {}) {
  const account = await server.signUp()
  const note = await ApiNote.create(account)
  const socket = await account.openSocket()
  if (watched) socket.send({ kind: 'follow', noteId: note.id })
  let position = 0
  return Object.assign(note, {
    screen: () => socket.events.reduce(applyNoteEvent, EMPTY_TRANSCRIPT),
    async say(...parts) {
      const pcm = joinPcm(parts)
      for (let start = 0; start < pcm.length; start += 32_000) {
        socket.send(note.liveFrame(position + start, pcm.subarray(start, start + 32_000)))
      }
      position += pcm.length
      await expect.poll(() => socket.events.some((event) => event.position === position)).toBe(true)
    },
  })
}

describe('stored text', () => {
  test('every sentence comes once, in order and with its own times, whichever window ends first', async () => {
    let calls = 0
    speech.transcribe = async (request, demand) => {
      await new Promise((resolve) => setTimeout(resolve, calls++ % 2 ? 0 : 150))
      return canned.transcribe(request, demand)
    }
    const segments = await (await recorded(talk(50))).transcript()

    expect(textsOf(segments)).toEqual(sentences(50))
    segments.forEach(({ index, startMs, endMs }, n) => {
      expect(index).toBe(n)
      expect(Math.abs(startMs - 4000 * n)).toBeLessThan(50)
      expect(Math.abs(endMs - startMs - 3400)).toBeLessThan(100)
    })
  })

  test('no sentence spans a call', async () => {
    const note = await ApiNote.create(await server.signUp())
    await note.upload(cannedTone(1, 3000))
    await note.upload(cannedTone(2, 3000), { cause: 'call', lengthMs: 60_000 })
    await note.stop()
    expect(textsOf(await note.transcript())).toEqual([cannedSentence(1), '', cannedSentence(2)])
  })

  test('a restart carries on from the cursor', async () => {
    holdWindows(2)
    const note = await recorded(talk(40))
    await expect.poll(async () => (await note.segments()).length).toBeGreaterThan(10)
    await server.goAway()
    Object.assign(speech, canned)
    await server.comeBack()

    expect(textsOf(await note.transcript())).toEqual(sentences(40))
    expect((await note.client.get('/me/entitlement')).body.listenMinutesLeft).toBe(27)
  })

  test('Clear calls off the windows under way, and later speech appears', async () => {
    const gate = holdWindows()
    const note = await recorded(talk(30))
    await expect.poll(() => gate.waiting.length).toBeGreaterThan(1)
    await note.client.post(`${note.path}/clear`, { atMs: 79_800 })
    await expect.poll(() => gate.waiting[0].signal.aborted).toBe(true)
    gate.open()
    expect(textsOf(await note.transcript())).toEqual(sentences(10, 20))
  })

  test('Delete calls off the windows under way, and nothing is charged', async () => {
    const gate = holdWindows()
    const note = await recorded(talk(30))
    await expect.poll(() => gate.waiting.length).toBeGreaterThan(1)
    await note.client.delete(note.path)
    await expect.poll(() => gate.waiting.every(({ signal }) => signal.aborted)).toBe(true)
    expect((await note.client.get('/me/entitlement')).body.listenMinutesLeft).toBe(30)
  })

  test('a window that fails is tried again, in the chosen language every time', async () => {
    const langs = []
    speech.transcribe = async (request, demand) => {
      if (langs.push(request.lang) === 2) throw new Error('The worker died')
      return canned.transcribe(request, demand)
    }
    const note = await recorded(talk(20), undefined, 'ru')
    expect(textsOf(await note.transcript())).toEqual(sentences(20))
    expect(new Set(langs)).toEqual(new Set(['ru']))
  })

  test('a change of language before any text starts the work again in that language', async () => {
    const gate = holdWindows()
    const note = await recorded(talk(3))
    await expect.poll(() => gate.waiting).toHaveLength(1)
    speech.transcribe = async ({ speech: [span], lang }) => [
      { ...span, kind: 'speech', text: lang },
    ]
    await note.client.patch(note.path, { sourceLang: 'de' })
    expect(textsOf(await note.transcript())).toEqual(['de'])
  })

  test('an engine that keeps failing fails the note, and "Transcribe the rest" finishes it', async () => {
    speech.transcribe = () => Promise.reject(new Error('The worker died'))
    const note = await recorded(talk(3))
    expect(await note.transcript()).toEqual([])
    expect((await note.read()).transcription).toBe('failed')

    Object.assign(speech, canned)
    await note.client.post(`${note.path}/transcribe`, { scope: 'rest' })
    expect(textsOf(await note.transcript())).toEqual(sentences(3))
  })

  test('without a model the note waits and says so, and its text follows', async () => {
    speech.status = () => ({ state: 'unavailable', detail: 'No model.' })
    const note = await recorded(talk(3))
    await expect.poll(async () => (await note.read()).waitingFor).toBe('engine')
    Object.assign(speech, canned)
    expect(textsOf(await note.transcript())).toEqual(sentences(3))
  })

  test("one user's pile of notes does not shut another user out", async () => {
    const hoarder = await server.signUp({ plan: 'plus' })
    const gate = holdWindows()
    const held = speech.transcribe
    speech.transcribe = (request, demand) =>
      (demand.userId === hoarder.user.id ? held : canned.transcribe)(request, demand)
    const pile = await Promise.all(numbers(36).map((n) => recorded(talk(1, n), hoarder)))

    expect(textsOf(await (await recorded(talk(2))).transcript())).toEqual(sentences(2))
    gate.open()
    for (const [n, note] of pile.entries()) {
      expect(textsOf(await note.transcript())).toEqual(sentences(1, n))
    }
  })
})

describe('live text', () => {
  test('phrases are drafted at once, and final text replaces the drafts at a pause', async () => {
    const gate = holdWindows()
    const note = await liveNote()
    await note.say(talk(2), cannedTone(2, 2000))
    await expect.poll(() => textsOf(note.screen().drafts)).toEqual(sentences(3))

    gate.open()
    await note.setState('paused')
    await expect.poll(() => textsOf(note.screen().segments)).toEqual(sentences(3))
    expect(note.screen().drafts).toEqual([])
  })

  test('nothing is drafted while nobody watches', async () => {
    let drafts = 0
    speech.draft = async () => String(++drafts)
    const note = await liveNote({ watched: false })
    await note.say(talk(2), silence(4000))
    await expect.poll(async () => textsOf(await note.segments())).toEqual(sentences(2))
    expect(drafts).toBe(0)
  })

  test('when the phone drops off, whole sentences get their text and the broken one waits', async () => {
    const note = await liveNote()
    await note.say(talk(2), cannedTone(2, 2000))
    await expect.poll(() => textsOf(note.screen().segments)).toEqual(sentences(2))
    await note.say(cannedTone(2, 1400), silence(4500))
    await expect.poll(() => textsOf(note.screen().segments)).toEqual(sentences(3))
  })
})

test('a spoken turn is heard in one pass, ahead of other work', async () => {
  const urgencies = new Set()
  speech.transcribe = (request, demand) => {
    urgencies.add(demand.urgency)
    return canned.transcribe(request, demand)
  }
  const turns = server.app.get(TurnsService)

  expect((await turns.transcribe('ana', talk(10), 'en')).text).toBe(sentences(10).join(' '))
  expect(urgencies).toEqual(new Set(['turn']))
  expect(await turns.transcribe('ana', new Int16Array(8001), 'en')).toEqual({
    text: '',
    speechMs: 0,
  })
})
