import { AsyncLocalStorage } from 'node:async_hooks'
import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { type ClientConfig, DatabaseError, Pool, type PoolClient } from 'pg'
import type { Log } from '@/config/log'

export type Orm = PgDatabase<NodePgQueryResultHKT>

type LastStep<Item> = (orm: Orm, items: Item[]) => Promise<void>

type Scope = { open: Orm | null; lastSteps: Map<LastStep<never>, unknown[]> }

/** For every connection, so that neither end waits for hours on a machine that has vanished. */
export const connectionTo = (url: string): ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  idle_in_transaction_session_timeout: 30_000,
})

const ormOn = (client: Pool | PoolClient): Orm => drizzle(client, { casing: 'snake_case' })

export class Database {
  readonly pool: Pool
  private readonly root: Orm
  private readonly orms = new WeakMap<PoolClient, Orm>()
  private readonly queues = new Map<string, Promise<unknown>>()
  private readonly scope = new AsyncLocalStorage<Scope>()

  constructor(url: string, log: Log) {
    this.pool = new Pool({ ...connectionTo(url), max: 16 })
    this.pool.on('connect', (client) => {
      this.orms.set(client, ormOn(client))
      // Unheard, the error of a dropped connection would end the process. The pool replaces it.
      client.on('error', (err) => log.warn({ err }, 'A database connection dropped'))
    })
    this.pool.on('error', () => {})
    this.root = ormOn(this.pool)
  }

  /** The surrounding transaction where there is one, and the pool otherwise. */
  get orm(): Orm {
    return this.scope.getStore()?.open ?? this.root
  }

  /**
   * Commits all that `work` does through any repository, with the jobs that it adds and the events
   * that it publishes, or none of it. A nested call joins the outer transaction.
   */
  async transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.orm !== this.root) return work()
    // Drizzle would never give a connection back to the pool where BEGIN fails on it.
    const client = await this.pool.connect()
    try {
      return await this.orms.get(client)!.transaction(async (open) => {
        const scope: Scope = { open, lastSteps: new Map() }
        // A timer started inside inherits the scope, and must not use a connection that was given back.
        const result = await this.scope.run(scope, work).finally(() => (scope.open = null))
        for (const [step, items] of scope.lastSteps) await step(open, items as never[])
        return result
      })
    } finally {
      client.release()
    }
  }

  /** Gathers a transaction's items for one call of `step` before it commits. Outside one, calls it now. */
  async beforeCommit<Item>(step: LastStep<Item>, item: Item): Promise<void> {
    const scope = this.scope.getStore()
    if (!scope?.open) return step(this.root, [item])
    scope.lastSteps.set(step, [...(scope.lastSteps.get(step) ?? []), item])
  }

  /** For transactions that take one lock: a crowd waits here, and not with every connection. */
  queuedTransaction<T>(lock: string, work: () => Promise<T>): Promise<T> {
    if (this.orm !== this.root) return work()
    const begin = (): Promise<T> => this.transaction(work)
    const turn = (this.queues.get(lock) ?? Promise.resolve()).then(begin, begin)
    this.queues.set(lock, turn)
    return turn.finally(() => {
      if (this.queues.get(lock) === turn) this.queues.delete(lock)
    })
  }
}

/** What PostgreSQL answered to a failed query. */
export function databaseErrorOf(error: unknown): DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError && error.cause
  return cause instanceof DatabaseError ? cause : undefined
}
