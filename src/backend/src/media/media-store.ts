import type { Readable } from 'node:stream'

/** Both ends are included, as in HTTP. */
export type ByteRange = { start: number; end: number }

/** Where audio is kept. Keys start with the owner's id, so one prefix holds all of an account. */
export abstract class MediaStore {
  abstract put(key: string, bytes: Uint8Array | Readable): Promise<void>
  abstract read(key: string, range?: ByteRange): Promise<Readable>
  /** The prefix is a key's leading folders, without a trailing slash. */
  abstract removeUnder(prefix: string): Promise<void>
}
