import { Tensor } from 'onnxruntime-node'
import { expect, test } from 'vitest'
import { openSession } from '../onnx/session'
import { SILERO_FILE, voiceGraph } from './voice-graph'

test("a run of frames gets the odds that Silero's own graph gives them one by one", async () => {
  const count = 40
  const vowel = Float32Array.from({ length: count * 576 }, (_, i) => {
    const sincePulse = i % Math.round(130 - i / 1000)
    return 0.3 * Math.sin(i / 3000) * Math.exp(-sincePulse / 30) * Math.sin(sincePulse / 3.5)
  })
  const blank = new Tensor(new Float32Array(256), [2, 1, 128])

  const theirs = await openSession(SILERO_FILE)
  const sr = new Tensor(BigInt64Array.of(16_000n), [])
  const expected = []
  let state = blank
  for (let frame = 0; frame < count; frame++) {
    const input = new Tensor(vowel.subarray(frame * 576, (frame + 1) * 576), [1, 576])
    const { output, stateN } = await theirs.run({ input, state, sr })
    expected.push(output.data[0])
    state = stateN
  }

  const ours = await openSession(voiceGraph())
  const frames = new Tensor(vowel, [1, 1, count, 576])
  const { odds, nextState } = await ours.run({ frames, state: blank })
  const closeTo = (values) => [...values].map((value) => expect.closeTo(value, 3))
  expect([...odds.data]).toEqual(closeTo(expected))
  expect([...nextState.data]).toEqual(closeTo(state.data))
})
