import fc from 'fast-check'
import { expect, test } from 'vitest'
import { scanAdts } from './adts'

const SEEDED = { seed: 7 }

function frame(payload) {
  const length = payload.length + 7
  return [
    0xff,
    0xf1,
    0x60,
    0x40 | (length >> 11),
    (length >> 3) & 255,
    ((length & 7) << 5) | 31,
    0xfc,
    ...payload,
  ]
}

const frames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' }).map(frame))

test('a stream that is cut anywhere gives exactly its whole frames', () => {
  fc.assert(
    fc.property(frames, fc.nat(), (made, cut) => {
      const stream = Uint8Array.from(made.flat())
      const length = cut % (stream.length + 1)
      const ends = made.map((_, n) => made.slice(0, n + 1).flat().length)
      const scan = scanAdts(stream.subarray(0, length))
      expect(scan.broken).toBe(false)
      expect(scan.frames.map(({ end }) => end)).toEqual(ends.filter((end) => end <= length))
    }),
    SEEDED
  )
})

test('after any damage, frames still follow each other inside the bytes', () => {
  fc.assert(
    fc.property(frames, fc.array(fc.tuple(fc.nat(12), fc.nat(255))), (made, damage) => {
      const stream = Uint8Array.from(made.flat())
      for (const [at, value] of damage) stream[at] = value
      let end = 0
      for (const found of scanAdts(stream).frames) {
        expect(found.offset).toBe(end)
        end = found.end
      }
      expect(end).toBeLessThanOrEqual(stream.length)
    }),
    SEEDED
  )
})

test('reads the format past an ID3 tag, and reports bytes that are no frame', () => {
  const tag = [0x49, 0x44, 0x33, 4, 0, 0, 0, 0, 1, 2, ...Array(130).fill(0)]
  expect(scanAdts(Uint8Array.from([...tag, ...frame([1]), ...Array(9).fill(3)]))).toEqual({
    frames: [{ offset: 140, end: 148, samples: 1024, sampleRate: 16_000, channels: 1 }],
    broken: true,
  })
})
