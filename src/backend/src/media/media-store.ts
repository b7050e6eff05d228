import type { Readable } from 'node:stream'

/** Where audio is kept. Keys start with the owner's id, so one prefix holds all of an account. */
export abstract class MediaStore {
  abstract put(key: string, bytes: Uint8Array | Readable): Promise<void>
  abstract read(key: string, range?: { start: number; end: number }): Promise<Readable>
  abstract removeUnder(prefix: string): Promise<void>
}
