import { closeSync, openSync, readSync } from 'node:fs'
import * as z from 'zod'
import { Failure } from '@/config/failure'

export type Weight = { shape: number[]; values: Float32Array }
export type Weights = { has(name: string): boolean; read(name: string): Weight }

const entrySchema = z.object({
  dtype: z.enum(['F32', 'F16', 'BF16']),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
})

function readBytes(file: string, position: number, length: number): ArrayBuffer {
  const bytes = new Uint8Array(length)
  const handle = openSync(file, 'r')
  try {
    if (readSync(handle, bytes, 0, length, position) < length)
      throw new Failure(`${file} is cut off`)
  } finally {
    closeSync(handle)
  }
  return bytes.buffer
}

function halfToFloat(bits: number): number {
  const sign = bits & 0x8000 ? -1 : 1
  const exponent = (bits >> 10) & 0x1f
  const fraction = bits & 0x3ff
  if (exponent === 0) return (sign * fraction) / 2 ** 24
  if (exponent === 0x1f) return fraction ? NaN : sign * Infinity
  return (sign * (0x400 + fraction) * (1 << exponent)) / 2 ** 25
}

const TO_FLOATS = {
  F32: (bytes: ArrayBuffer) => new Float32Array(bytes),
  F16: (bytes: ArrayBuffer) => new Float32Array(new Uint16Array(bytes)).map(halfToFloat),
  BF16: (bytes: ArrayBuffer) =>
    new Float32Array(new Uint32Array(new Uint16Array(bytes)).map((bits) => bits << 16).buffer),
}

/** A model's weights in the safetensors format, read from disk one at a time. */
export class Safetensors implements Weights {
  private readonly index: Record<string, unknown>
  private readonly dataStart: number

  constructor(private readonly file: string) {
    const indexLength = Number(new DataView(readBytes(file, 0, 8)).getBigUint64(0, true))
    this.index = JSON.parse(Buffer.from(readBytes(file, 8, indexLength)).toString())
    this.dataStart = 8 + indexLength
  }

  has(name: string): boolean {
    return Object.hasOwn(this.index, name)
  }

  read(name: string): Weight {
    if (!this.has(name)) throw new Failure(`The model has no weight named ${name}`)
    const { dtype, shape, data_offsets } = entrySchema.parse(this.index[name])
    const [start, end] = data_offsets
    const bytes = readBytes(this.file, this.dataStart + start, end - start)
    return { shape, values: TO_FLOATS[dtype](bytes) }
  }
}
