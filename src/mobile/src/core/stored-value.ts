import type * as z from 'zod'
import { parseJson } from '@/api/parse-json'
import type { KeyValueStore } from '@/services/storage'

/** One JSON value in a key-value store. A missing or damaged one reads as undefined. */
export class StoredValue<Value> {
  private lastWrite: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>
  ) {}

  async read(): Promise<Value | undefined> {
    const text = await this.store.get(this.key).catch(() => null)
    return this.schema.safeParse(parseJson(text)).data
  }

  /**
   * Writes in the order of the calls, and undefined removes the value. It never rejects: on a full
   * disk, the app carries on with what it holds in memory.
   */
  async write(value: Value | undefined): Promise<void> {
    const { store, key } = this
    this.lastWrite = this.lastWrite
      .then(() => (value === undefined ? store.remove(key) : store.set(key, JSON.stringify(value))))
      .catch(() => undefined)
    await this.lastWrite
  }
}
