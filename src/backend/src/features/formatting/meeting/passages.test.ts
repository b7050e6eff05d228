import { expect, test } from 'vitest'
import { formatTranscript } from '../pipeline'
import { toTranscript } from '../transcript'

const SPEECH = [
  'Someone should call the vendor.',
  "We agreed that we're not renewing the parking contract.",
  'What if we bought a second van?',
  "No, that's far too expensive.",
  'The staging certificate runs out soon.',
  'Ana, can you renew it by Friday?',
  'Will do.',
  'Is the lift safe?',
  'Nobody knows yet.',
  'The weather was lovely on the coast.',
  'The canteen will be shutting at three, apparently.',
]

async function format(write, lang = 'en', speech = SPEECH) {
  const segments = speech.map((text, index) => ({
    index,
    text,
    startMs: index * 4000,
    endMs: index * 4000 + 3600,
  }))
  const engine = {
    status: () => ({ state: write ? 'ready' : 'unavailable' }),
    write: async (request) => write(request),
  }
  return formatTranscript(toTranscript({ lang, segments }), 'meeting', engine)
}

const rewords = (quote, line) => (request) =>
  request.quote?.includes(quote) ? { line: [line] } : {}
const reads = (lists) => (request) => (request.quote ? {} : lists)

test('a sound rewording replaces the quote, and keeps its owner, deadline and sources', async () => {
  const [quoted] = (await format()).body.actions
  const { body } = await format(rewords('Renew', 'Renew the staging certificate'))
  expect(body.actions).toEqual([{ ...quoted, task: 'Renew the staging certificate' }])
})

test.each([
  ['adds a name and a day', reads({ actions: ['Tom will call the vendor on Tuesday.'] })],
  ['borrows a name and a day', reads({ actions: ['Ana should call the vendor by Friday.'] })],
  ['drops a "not"', rewords('parking', 'We are renewing the parking contract.')],
  ['writes an item that nobody said', reads({ decisions: ['The office moves to Berlin.'] })],
  ['lists a rejected proposal', reads({ decisions: ['We bought a second van.'] })],
  ['repeats a listed item', reads({ actions: ['Renew the staging certificate.'] })],
  ['leaves out what "it" was', rewords('Renew', 'Renew it')],
  ['lists small talk', reads({ decisions: ['The weather was lovely on the coast.'] })],
  ['answers an open question', rewords('lift', 'The lift is safe.')],
])('nothing changes when the model %s', async (_, write) => {
  expect((await format(write)).body).toEqual((await format()).body)
})

test('what only the model found is a suggestion', async () => {
  const { body } = await format(reads({ decisions: ['The canteen shuts at three.'] }))
  expect(body.decisions).toEqual((await format()).body.decisions)
  expect(body.suggestions.at(-1)).toMatchObject({
    text: 'The canteen shuts at three.',
    list: 'decisions',
    sources: [10],
  })
})

test('a part that failed is counted, and its quotes stand', async () => {
  const { body, progress } = await format((request) =>
    request.quote ? {} : Promise.reject(new Error('No answer'))
  )
  expect(progress.failed).toBe(1)
  expect(body).toEqual((await format()).body)
})

test('a language without data is left to the model, or refused', async () => {
  const speech = ['Buongiorno a tutti, cominciamo.', 'Abbiamo deciso di chiudere il negozio.']
  const { body } = await format(reads({ decisions: ['Chiudere il negozio.'] }), 'it', speech)
  expect(body.suggestions).toMatchObject([{ list: 'decisions', sources: [1] }])
  await expect(format(undefined, 'it', speech)).rejects.toMatchObject({
    code: 'format_language_unsupported',
  })
})
