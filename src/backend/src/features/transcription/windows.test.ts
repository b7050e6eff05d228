import fc from 'fast-check'
import { expect, test } from 'vitest'
import { pack } from '../../engines/speech/packing'
import { totalLengthOf } from '../../engines/speech/spans'
import { phrasesFrom } from './phrases'
import { mendSeam } from './seams'
import { Tape } from './tape'
import { nextWindow } from './windows'

/** A tape of speech and pauses by turns, with their lengths in milliseconds. */
async function tapeOf(...lengthsMs) {
  const odds = lengthsMs.flatMap((ms, i) => Array(Math.round(ms / 32)).fill(i % 2 ? 0 : 1))
  const tape = new Tape({ detectVoice: async () => ({ odds }) }, 0)
  await tape.append(new Int16Array(odds.length * 512), {})
  return tape
}

const windowOf = (tape, kind, fromMs = 0) => nextWindow(tape, fromMs, { atMs: tape.endMs, kind })

test('windows cover the timeline and its speech, and each fits the model', async () => {
  const length = fc.oneof(fc.integer({ min: 100, max: 900 }), fc.integer({ min: 100, max: 40_000 }))
  const covers = fc.asyncProperty(fc.array(length, { minLength: 1 }), async (lengthsMs) => {
    const tape = await tapeOf(...lengthsMs)
    let unheardMs = totalLengthOf(tape.speechIn(0, tape.endMs))
    for (let fromMs = 0; fromMs < tape.endMs;) {
      const window = windowOf(tape, 'end', fromMs)
      expect(window.startMs).toBe(fromMs)
      expect(window.endMs).toBeGreaterThan(fromMs)
      expect(Number.isInteger(window.endMs)).toBe(true)
      expect(pack(new Int16Array(), window.speech, window).samples.length).toBeLessThanOrEqual(
        480_000
      )
      unheardMs -= totalLengthOf(window.speech)
      fromMs = window.endMs
    }
    expect(unheardMs).toBeLessThan(100)
  })
  await fc.assert(covers, { seed: 11, numRuns: 60 })
})

test('a full window ends at a sentence, not at the last breath that fits', async () => {
  const window = windowOf(await tapeOf(24_000, 800, 3200, 128, 6400), 'open')
  expect(window).toMatchObject({ endMs: 24_400, runsOn: true })
})

test.each([
  ['waits while the speaker draws breath', 'live', [8000, 2000], undefined],
  ['closes when the speaker has stopped', 'live', [8000, 4000], 11_500],
  ['closes at a pause when it is old', 'due', [9600, 3200, 9600, 3200, 9600, 96], 25_100],
  ['keeps a broken-off sentence back', 'stalled', [3200, 640, 3200, 128, 640], 3520],
])('a live window %s', async (_, kind, lengthsMs, endMs) => {
  expect(windowOf(await tapeOf(...lengthsMs), kind)?.endMs).toBe(endMs)
})

test('a speaker who never pauses is cut into short phrases all the same', async () => {
  const phrases = phrasesFrom(await tapeOf(20_000), 0)
  expect(phrases.map(({ ended }) => ended)).toEqual([true, true, false])
})

test.each([
  ['It depends on', 'the weather.', ['It depends on the weather.']],
  ['It depends on...', '...the weather.', ['It depends on the weather.']],
  ['It depends.', 'on the weather.', ['It depends on the weather.']],
  ['It depends.', 'We will see.', ['It depends.', 'We will see.']],
])('"%s" and "%s" across a seam', (first, second, texts) => {
  const said = (text, startMs) => ({ kind: 'speech', text, startMs, endMs: startMs + 900 })
  expect(mendSeam(said(first, 0), [said(second, 1000)], 'en').map(({ text }) => text)).toEqual(
    texts
  )
})
