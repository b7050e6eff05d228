import { expect, test } from 'vitest'
import { Recognition } from './recognize'

const SAID = ['The first one.', 'The second one.', 'The third one.', 'The fourth one.']

/** Each sentence takes 3 s of every 5, and is marked by the level of its samples. */
const speech = SAID.map((_, n) => ({ startMs: 5000 * n + 1000, endMs: 5000 * n + 4000 }))
const audio = new Int16Array(20_000 * 16)
speech.forEach(({ startMs, endMs }, n) => audio.fill(4096 * (n + 1), startMs * 16, endMs * 16))

function wordsIn(samples) {
  return SAID.flatMap((sentence, n) => {
    const onsetMs = samples.indexOf((n + 1) / 8) / 16
    const moments = onsetMs < 0 ? [] : [300, 1500, 2700].map((ms) => onsetMs + ms)
    return moments.map((ms, i) => ({ text: ` ${sentence.split(' ')[i]}`, startMs: ms, endMs: ms }))
  })
}

/** A model that hears rightly, except for what `fault` makes of its words. */
function hear(fault = () => ({})) {
  return new Recognition({ audio, speech, lang: 'en' }, async (samples) => {
    const words = wordsIn(samples)
    return { words, finished: true, meanLogProb: -0.2, noSpeechOdds: 0, ...fault(words) }
  }).exact()
}

const textsOf = (heard) => heard.map(({ kind, text }) => (kind === 'unclear' ? kind : text))
const thirtyTimes = (words) => ({ words: Array(30).fill(words.slice(0, 9)).flat() })
const hasThird = (words) => words.some(({ text }) => text === ' third')

test('times come back through the packing, and meet the voice', async () => {
  const heard = await hear()
  expect(textsOf(heard)).toEqual(SAID)
  heard.forEach(({ startMs, endMs }, n) => {
    expect(speech[n].startMs - startMs).toBeGreaterThanOrEqual(0)
    expect(speech[n].startMs - startMs).toBeLessThan(200)
    expect(endMs).toBe(speech[n].endMs)
  })
})

test('three lines thirty times over are heard again in halves', async () => {
  expect(textsOf(await hear((words) => words.length > 9 && thirtyTimes(words)))).toEqual(SAID)
})

test('a sentence that always sends the model in circles is marked unclear, and the others stay', async () => {
  const heard = await hear((words) => hasThird(words) && thirtyTimes(words))
  expect(textsOf(heard)).toEqual(SAID.with(2, 'unclear'))
  expect(heard[2].endMs).toBe(speech[2].endMs)
})

test.each([
  ['ends early', (words) => words.slice(0, 3)],
  ['begins late', (words) => words.slice(-3)],
  ['skips the middle', (words) => (words.length > 6 ? words.toSpliced(3, 6) : words)],
])('a model that %s is asked about the rest', async (_, keep) => {
  expect(textsOf(await hear((words) => ({ words: keep(words) })))).toEqual(SAID)
})

test('words that the model itself takes for noise are not stored', async () => {
  const heard = await hear(() => ({ noSpeechOdds: 0.9, meanLogProb: -1.2 }))
  expect(heard.filter(({ kind }) => kind === 'speech')).toEqual([])
})
