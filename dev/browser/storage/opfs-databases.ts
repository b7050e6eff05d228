import loadSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm'
import pRetry from 'p-retry'
import type { SqlValue } from '@/services/storage'

/** A database, its journal and its log. */
const FILES_PER_DATABASE = 3

/** SQLite on the browser's private file system. A commit is in the file when its query returns. */
export class OpfsDatabases {
  private pool!: SAHPoolUtil
  private readonly connections = new Map<string, Database>()

  async mount(directory: string): Promise<void> {
    const sqlite = await loadSqlite()
    // After a reload, the last page's worker can hold the files for a moment longer than its lock.
    const options = { directory, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true }
    this.pool = await pRetry(() => sqlite.installOpfsSAHPoolVfs(options), { minTimeout: 50 })
  }

  async open(name: string): Promise<void> {
    await this.pool.reserveMinimumCapacity(this.pool.getFileCount() + FILES_PER_DATABASE)
    const connection = new this.pool.OpfsSAHPoolDb(`/${name}`)
    // Without shared memory, a write-ahead log needs the exclusive locking mode.
    connection.exec('pragma locking_mode = exclusive; pragma journal_mode = wal')
    connection.exec('pragma synchronous = normal')
    this.connections.set(name, connection)
  }

  query(name: string, sql: string, params: SqlValue[]): SqlValue[][] {
    const connection = this.connections.get(name)
    if (!connection) throw new Error('The database is closed')
    return connection.selectArrays(sql, params.length > 0 ? params : undefined) as SqlValue[][]
  }

  close(name: string): void {
    this.connections.get(name)?.close()
    this.connections.delete(name)
  }

  remove(name: string): void {
    this.close(name)
    for (const suffix of ['', '-journal', '-wal']) this.pool.unlink(`/${name}${suffix}`)
  }
}
