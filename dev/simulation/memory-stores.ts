import loadSqlite, { type Database } from '@sqlite.org/sqlite-wasm'
import type { Databases, KeyValueStore, SqlConnection, SqlValue } from '@/services/storage'
import type { MemoryFiles } from './memory-files'

const sqlite = await loadSqlite()

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  }
}

/** SQLite databases that outlive the app, and take no writes while the disk is full. */
export class MemoryDatabases implements Databases {
  private readonly databases = new Map<string, Database>()

  constructor(private readonly disk: MemoryFiles) {}

  get names(): string[] {
    return [...this.databases.keys()]
  }

  async open(name: string): Promise<SqlConnection> {
    const database = this.databases.get(name) ?? new sqlite.oo1.DB(':memory:')
    this.databases.set(name, database)
    // Undoes the transaction that a killed app left open, and is harmless where there is none.
    database.exec('savepoint reopening; rollback')
    return {
      query: async (sql, params) => {
        if (this.disk.free === 0 && sql === 'commit') throw new Error('database or disk is full')
        return database.selectArrays(sql, params.length > 0 ? params : undefined) as SqlValue[][]
      },
      close: async () => {},
    }
  }

  async remove(name: string): Promise<void> {
    this.databases.get(name)?.close()
    this.databases.delete(name)
  }
}
