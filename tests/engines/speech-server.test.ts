import { once } from 'node:events'
import { createServer } from 'node:http'
import path from 'node:path'
import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createSpeechEngine } from '@hearleaf/backend/src/engines/speech/create-speech-engine'
import { afterAll, expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { joinPcm, pcmFrom, silence } from '../../dev/server/pcm'
import { serverForFile } from '../support/server'

const SENTENCE = 'Экзамен пройдёт в библиотеке.'
const operator = { requests: [], isDown: false }

/** Stands in for an OpenAI-compatible server that goes in circles on anything but one sentence. */
const standIn = createServer(async (request, response) => {
  const form = await new Response(request, { headers: request.headers }).formData()
  const { url, headers } = request
  operator.requests.push({ ...Object.fromEntries(form), url, key: headers.authorization })
  if (operator.isDown) return response.writeHead(503).end()
  const seconds = form.get('file').size / 32_000
  const text = ` ${SENTENCE}`.repeat(seconds > 4 ? 30 : 1)
  response.end(JSON.stringify({ text, segments: [{ start: 0, end: seconds, text }] }))
}).listen(0, '127.0.0.1')
await once(standIn, 'listening')
afterAll(() => standIn.close())

const environment = {
  SPEECH_URL: `http://127.0.0.1:${standIn.address().port}/v1/`,
  SPEECH_MODEL: 'large-v3',
  SPEECH_API_KEY: 'a-key',
}
const speech = createSpeechEngine(createEngineContext(environment, createLog('silent')))
const server = await serverForFile({ engines: { speech } })
const clip = await pcmFrom('-i', path.join(import.meta.dirname, '../fixtures/speech/exam.opus'))

test("the operator's server takes the engine's place, through an outage and a loop", async () => {
  expect(speech.status()).toEqual({ state: 'ready', detail: "large-v3 on the operator's server" })
  operator.isDown = true
  const note = await ApiNote.create(await server.signUp(), 'ru')
  await note.upload(joinPcm([silence(2000), clip, silence(3000), clip]))
  await note.stop()
  await expect.poll(async () => (await note.read()).waitingFor).toBe('engine')

  operator.isDown = false
  expect(await note.transcript()).toMatchObject([
    { text: SENTENCE, startMs: expect.closeTo(2000, -3) },
    { text: SENTENCE, startMs: expect.closeTo(7200, -3) },
  ])
  const aboutTheNote = operator.requests.filter(({ file }) => file.size > 64_000)
  expect(aboutTheNote).toHaveLength(4)
  for (const request of aboutTheNote) {
    expect(request).toMatchObject({
      url: '/v1/audio/transcriptions',
      key: 'Bearer a-key',
      model: 'large-v3',
      language: 'ru',
    })
  }
})
