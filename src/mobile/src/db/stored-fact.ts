import { eq } from 'drizzle-orm'
import type * as z from 'zod'
import { StoredValue } from '@/core/stored-value'
import type { KeyValueStore } from '@/services/storage'
import type { Database } from './database'
import { readFact, writeFact } from './facts'
import { facts } from './facts.table'

/** One JSON value in an account's database, which goes when the account does. */
export function storedFact<Value>(
  database: Database,
  name: string,
  schema: z.ZodType<Value>
): StoredValue<Value> {
  const store: KeyValueStore = {
    get: async (key) => (await database.read((sql) => readFact(sql, key))) ?? null,
    set: (key, value) => database.write(({ sql }) => writeFact(sql, key, value)),
    async remove(key) {
      await database.write(({ sql }) => sql.delete(facts).where(eq(facts.name, key)))
    },
  }
  return new StoredValue(store, name, schema)
}
