import fc from 'fast-check'
import { expect, test } from 'vitest'
import { decodeLiveFrame, encodeLiveFrame } from './live-frame'

const SEEDED = { seed: 7 }

const frames = fc.record({
  noteId: fc.uuid(),
  format: fc.constantFrom('pcm', 'aac'),
  position: fc.nat(),
  gap: fc.option(fc.record({ cause: fc.constantFrom('call', 'microphone'), lengthMs: fc.nat() }), {
    nil: undefined,
  }),
  audio: fc.uint8Array(),
})

test('a frame comes back as it was sent', () => {
  fc.assert(
    fc.property(frames, (frame) => {
      const bytes = encodeLiveFrame(frame)
      expect(decodeLiveFrame(bytes)).toEqual(frame)
    }),
    SEEDED
  )
})

test('noise, and a frame that is cut inside its header, are no frame', () => {
  fc.assert(
    fc.property(fc.uint8Array(), frames, fc.nat(70), (noise, frame, cut) => {
      expect(decodeLiveFrame(noise)).toBeNull()
      expect(decodeLiveFrame(encodeLiveFrame(frame).subarray(0, cut))).toBeNull()
    }),
    SEEDED
  )
})
