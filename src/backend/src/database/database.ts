import { AsyncLocalStorage } from 'node:async_hooks'
import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { DatabaseError, Pool } from 'pg'
import type { Log } from '@/config/log'

type Orm = PgDatabase<NodePgQueryResultHKT>

export class Database {
  readonly pool: Pool
  private readonly root: Orm
  private readonly scope = new AsyncLocalStorage<{ open: Orm | null }>()

  constructor(url: string, log: Log) {
    this.pool = new Pool({ connectionString: url, max: 16, connectionTimeoutMillis: 10_000 })
    // Unheard, the error of a dropped connection would end the process. The pool replaces it.
    this.pool.on('connect', (client) => {
      client.on('error', (err) => log.warn({ err }, 'A database connection dropped'))
    })
    this.pool.on('error', () => {})
    this.root = drizzle(this.pool, { casing: 'snake_case' })
  }

  /** The surrounding transaction where there is one, and the pool otherwise. */
  get orm(): Orm {
    return this.scope.getStore()?.open ?? this.root
  }

  /**
   * Commits all that `work` does through any repository, with the jobs that it adds and the events
   * that it publishes, or none of it. A nested call joins the outer transaction.
   */
  transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.scope.getStore()?.open) return work()
    return this.root.transaction((open) => {
      const scope: { open: Orm | null } = { open }
      // A timer started inside inherits the scope, and must not use a connection that was given back.
      return this.scope.run(scope, work).finally(() => (scope.open = null))
    })
  }
}

/** The name of the constraint that a failed query broke. */
export function brokenConstraint(error: unknown): string | undefined {
  return error instanceof DrizzleQueryError && error.cause instanceof DatabaseError
    ? error.cause.constraint
    : undefined
}
