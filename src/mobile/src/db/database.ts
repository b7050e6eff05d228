import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import pLimit from 'p-limit'
import type { SqlConnection } from '@/services/storage'
import migrations from './migrations/statements.json'

export type Sql = SqliteRemoteDatabase

export type Transaction = {
  sql: Sql
  /** Where memory follows the database: `work` runs only once the transaction has committed. */
  afterCommit(work: () => void): void
}

export class DatabaseClosed extends Error {}

/**
 * One account's SQLite database. It has a single connection, so all work takes turns: inside
 * `read` or `write`, use what they hand you, and never wait for the network or for another turn.
 */
export class Database {
  private readonly turns = pLimit(1)
  private readonly sql: Sql
  private isClosed = false

  private constructor(private readonly connection: SqlConnection) {
    this.sql = drizzle(
      async (statement, params, method) => {
        const rows = await connection.query(statement, params)
        return { rows: method === 'get' ? rows[0]! : rows }
      },
      undefined,
      { casing: 'snake_case' }
    )
  }

  static async open(connection: SqlConnection): Promise<Database> {
    // Android gives SQLite no folder for temporary files, which a large delete or update needs.
    await connection.query('pragma temp_store = memory', [])
    const database = new Database(connection)
    await database.migrate()
    // Off until now, since a migration that rebuilds a table must not set off its cascades.
    await connection.query('pragma foreign_keys = on', [])
    return database
  }

  read<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result> {
    return this.turns(async () => {
      if (this.isClosed) throw new DatabaseClosed()
      try {
        return await work(this.sql)
      } catch (error) {
        // Drizzle's own message quotes the parameters, which are the user's text.
        throw error instanceof DrizzleQueryError ? error.cause : error
      }
    })
  }

  write<Result>(work: (transaction: Transaction) => PromiseLike<Result>): Promise<Result> {
    return this.read(async (sql) => {
      const followUps: (() => void)[] = []
      const result = await sql.transaction(async () =>
        work({ sql, afterCommit: (followUp) => followUps.push(followUp) })
      )
      for (const followUp of followUps) followUp()
      return result
    })
  }

  close(): Promise<void> {
    return this.read(() => {
      this.isClosed = true
      return this.connection.close()
    })
  }

  private migrate(): Promise<void> {
    return this.write(async () => {
      const [version] = await this.connection.query('pragma user_version', [])
      const statements = migrations.slice(Number(version?.[0])).flat()
      if (statements.length === 0) return
      for (const statement of [...statements, `pragma user_version = ${migrations.length}`]) {
        await this.connection.query(statement.trim(), [])
      }
    })
  }
}
