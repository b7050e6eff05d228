import path from 'node:path'
import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createSpeechEngine } from '@hearleaf/backend/src/engines/speech/create-speech-engine'
import { describe, expect, onTestFinished, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { joinPcm, lengthMsOf, pcmFrom, silence } from '../../dev/server/pcm'
import { serverForFile } from '../support/server'

const context = createEngineContext(process.env, createLog('silent'))
const speech = createSpeechEngine(context)
const server = await serverForFile({ engines: { speech } })
const account = await server.signUp({ plan: 'plus' })

const [lecture, grams, important, exam, no, thankYou] = await Promise.all(
  ['lecture', 'grams', 'important', 'exam', 'no', 'thank-you'].map((name) =>
    pcmFrom('-i', path.join(import.meta.dirname, `../fixtures/speech/${name}.opus`))
  )
)
const GRAMS = /^Now,? add (250|two hundred fifty) ?(g|grams) of sugar\.$/

const spaced = (...clips) => joinPcm(clips.flatMap((clip) => [clip, silence(700)]))
const quieter = (pcm) => pcm.map((sample) => sample / 10 ** (30 / 20))

async function record(pcm) {
  const note = await ApiNote.create(account)
  await note.upload(pcm)
  await note.stop()
  return note
}

const heardIn = async (pcm) => (await (await record(pcm)).transcript()).map(({ text }) => text)

describe.concurrent('real recognition', () => {
  const tune = '0.3*exp(-4*mod(t,0.5))*sin(2*PI*t*220*pow(2,mod(7*floor(2*t),12)/12))'
  test.each([
    ['silence', 'anullsrc'],
    ['hum', "aevalsrc='0.2*sin(2*PI*50*t)+0.1*sin(2*PI*150*t)'"],
    ['music', `aevalsrc='${tune}+0.1*sin(2*PI*110*t)+0.1*sin(2*PI*165*t)':s=16000`],
    ['rain', 'anoisesrc=color=pink:amplitude=0.4:seed=1,highpass=500,tremolo=9:0.4'],
  ])('a minute of %s gives no segments', async (_, source) => {
    expect(await heardIn(await pcmFrom('-f', 'lavfi', '-t', '60', '-i', source))).toEqual([])
  })

  test('a "thank you" that was really said stays', async () => {
    const heard = await heardIn(joinPcm([silence(40_000), thankYou, silence(20_000)]))
    expect(heard).toEqual([expect.stringMatching(/^Thank you[.!]$/)])
  })

  test('a sentence said twice stays twice, and so does "no, no, no"', async () => {
    const heard = await heardIn(spaced(important, important, exam, no))
    expect(heard.slice(0, 3)).toEqual([
      'This is the most important idea of the course.',
      'This is the most important idea of the course.',
      'The exam will take place in the library.',
    ])
    expect(heard.slice(3).join(' ')).toMatch(/^No\W+no\W+no\W+that is not what I meant/i)
  })

  test('each sentence starts where its voice does', async () => {
    const parts = [silence(2000), exam, silence(400), important, silence(9000), grams]
    const segments = await (await record(joinPcm(parts))).transcript()
    const onsets = [1, 3, 5].map((i) => lengthMsOf(joinPcm(parts.slice(0, i))))
    expect(segments).toHaveLength(3)
    segments.forEach(({ startMs }, i) => expect(Math.abs(startMs - onsets[i])).toBeLessThan(300))
  })

  test.each([20_000, 30_200])('the last word is there after a Stop at %i ms', async (stopMs) => {
    const pcm = joinPcm([silence(stopMs - 200 - lengthMsOf(exam)), exam, silence(200)])
    expect(await heardIn(pcm)).toEqual(['The exam will take place in the library.'])
  })

  test('a speaker who is 30 dB quieter is transcribed, after a loud one too', async () => {
    expect(await heardIn(spaced(quieter(important), exam, quieter(grams)))).toEqual([
      'This is the most important idea of the course.',
      'The exam will take place in the library.',
      expect.stringMatching(GRAMS),
    ])
  })
})

test('an amount that slides across the edge of a chunk comes whole and once', async () => {
  const windows = []
  const { transcribe } = speech
  onTestFinished(() => void (speech.transcribe = transcribe))
  // Every position must reach the model as one window. Hearing each fifth of them is enough.
  speech.transcribe = async (request, demand) =>
    windows.push(request) % 5 === 3 ? transcribe(request, demand) : []

  const heard = []
  for (let startMs = 27_700; startMs < 29_700; startMs += 100) {
    heard.push(...(await heardIn(joinPcm([silence(startMs), spaced(grams)]))))
  }
  expect(windows).toHaveLength(20)
  for (const { speech: spans } of windows) {
    expect(spans.at(-1).endMs - spans[0].startMs).toBeGreaterThan(lengthMsOf(grams) - 200)
  }
  expect(heard).toEqual(Array(4).fill(expect.stringMatching(GRAMS)))
})

test('a lecture is transcribed although its worker is killed', async () => {
  const note = await record(lecture)
  const busy = () =>
    context.pool.processes().find(({ entry, busy }) => busy && /whisper/.test(entry))
  await expect.poll(busy).toBeDefined()
  process.kill(busy().pid, 'SIGKILL')

  const heard = (await note.transcript()).map(({ text }) => text)
  expect(heard).toContain('Plants use sunlight to turn water and carbon dioxide into sugar.')
  expect(heard.at(-1)).toBe('Please read the next chapter before Friday.')
})

test('windows of different lengths that are decoded together keep their own words', async () => {
  const oneCore = createEngineContext({ ...process.env, ENGINE_CORES: '1' }, context.log)
  const engine = createSpeechEngine(oneCore)
  onTestFinished(engine.close)
  await engine.prepare()

  const demand = { urgency: 'backlog', userId: 'ana', signal: new AbortController().signal }
  const heard = await Promise.all(
    [exam, lecture.subarray(0, 20 * 16_000), important, grams].map((audio) => {
      const spans = [{ startMs: 0, endMs: Math.floor(lengthMsOf(audio)) }]
      return engine.transcribe({ audio, speech: spans, lang: 'en' }, demand)
    })
  )
  const said = [/exam .* library/, /water and carbon dioxide/, /important idea/, /of sugar/]
  expect(heard.map((sentences) => sentences.map(({ text }) => text).join(' '))).toEqual(
    said.map((words) => expect.stringMatching(words))
  )
})

test('a live phrase is drafted', async () => {
  const note = await ApiNote.create(account)
  const socket = await account.openSocket()
  socket.send({ kind: 'follow', noteId: note.id })
  // Without a pause after it the phrase gets no final text, however long the draft takes.
  socket.send(note.liveFrame(0, joinPcm([silence(500), exam, silence(100)])))
  await expect
    .poll(() => socket.events.find(({ kind }) => kind === 'segment')?.segment)
    .toMatchObject({ final: false, text: 'The exam will take place in the library.' })
})
