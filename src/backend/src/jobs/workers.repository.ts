import { Injectable } from '@nestjs/common'
import { and, eq, gte, lt, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { workers } from './workers.table'

/** When PostgreSQL restarts, a worker can miss that it was given a job, so none outlives that. */
const ALIVE_SINCE = sql`greatest(now() - interval '15 seconds', pg_postmaster_start_time())`

@Injectable()
export class WorkersRepository {
  constructor(private readonly database: Database) {}

  async add(id: string): Promise<void> {
    await this.database.orm.insert(workers).values({ id })
  }

  /** False where it comes too late, and the worker counts as dead. */
  async keepAlive(id: string): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .update(workers)
      .set({ seenAt: sql`now()` })
      .where(and(eq(workers.id, id), gte(workers.seenAt, ALIVE_SINCE)))
    return rowCount === 1
  }

  /** graphile-worker would leave them locked for four hours. */
  async freeJobsOfTheDead(knownDead: string[]): Promise<void> {
    const { orm } = this.database
    await orm.delete(workers).where(lt(workers.seenAt, ALIVE_SINCE))
    await orm.execute(sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < ${ALIVE_SINCE}
      except select id from ${workers}) || ${sql.param(knownDead)}::text[])`)
  }
}
