import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readWavHeader, wavBlockBytes, writeWav, writeWavHeader } from './wav'

const SEEDED = { seed: 7 }

const formats = fc
  .tuple(
    fc.constantFrom(['pcm', 8], ['pcm', 16], ['pcm', 24], ['float', 32], ['mulaw', 8]),
    fc.integer({ min: 8000, max: 192_000 }),
    fc.integer({ min: 1, max: 8 })
  )
  .map(([[encoding, bitsPerSample], sampleRate, channels]) => ({
    encoding,
    bitsPerSample,
    sampleRate,
    channels,
  }))

function withFiller(header, length) {
  const filler = Buffer.alloc(8 + length + (length % 2))
  filler.write('FLLR')
  filler.writeUInt32LE(length, 4)
  return Buffer.concat([header.subarray(0, 36), filler, header.subarray(36)])
}

test('a header is read past any padding, and not before it is whole', () => {
  fc.assert(
    fc.property(
      formats,
      fc.nat(),
      fc.nat(5000),
      fc.nat(),
      (format, declaredBytes, padding, cut) => {
        const header = withFiller(writeWavHeader(declaredBytes, format), padding)
        expect(readWavHeader(header)).toEqual({ format, declaredBytes, dataOffset: header.length })
        expect(readWavHeader(header.subarray(0, cut % header.length))).toBeNull()
      }
    ),
    SEEDED
  )
})

test('a damaged header is refused, or still describes samples inside the bytes', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(43), fc.nat(255)), { maxLength: 3 }), (damage) => {
      const file = writeWav(new Uint8Array(64))
      for (const [at, value] of damage) file[at] = value
      const header = readWavHeader(file)
      return !header || (header.dataOffset <= file.length && wavBlockBytes(header.format) >= 1)
    }),
    { ...SEEDED, numRuns: 2000 }
  )
})
