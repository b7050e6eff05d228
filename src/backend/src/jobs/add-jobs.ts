import { sql } from 'drizzle-orm'
import { databaseErrorOf, type Orm } from '@/database/database'

export type JobOrder = {
  name: string
  payload: unknown
  key: string
  delayMs: number
  attempts: number
  priority: number
}

/** Keeps `tidy` from removing the queue of a job that is not committed yet, which would never run. */
export const QUEUES_LOCK = sql`hashtext('job queues')`

const LOCK_NOT_AVAILABLE = '55P03'

async function insert(orm: Orm, orders: JobOrder[]): Promise<void> {
  const { rows } = await orm.execute(sql`
    select (graphile_worker.add_job(
      name, payload, queue_name := key, job_key := key, max_attempts := attempts,
      priority := priority, run_at := now() + "delayMs" * interval '1 millisecond')).id
    from pg_advisory_xact_lock_shared(${QUEUES_LOCK}), json_to_recordset(${JSON.stringify(orders)})
      as orders(name text, payload json, key text, "delayMs" float, attempts int, priority int)`)
  // Nothing is added where a worker takes the waiting job of a key at that very moment.
  const missed = orders.filter((_, at) => !rows[at]?.id)
  if (missed.length > 0) await insert(orm, missed)
}

/**
 * Adding a job locks the running one of its key, and a worker locks all the jobs that it ends
 * together. So that the two cannot deadlock, this is a transaction's last step, and where it would
 * wait for one job while it holds another, it lets go and starts over.
 */
export async function addJobs(orm: Orm, orders: JobOrder[]): Promise<void> {
  if (orders.length === 1) return insert(orm, orders)
  try {
    await orm.transaction(async (savepoint) => {
      await savepoint.execute(sql`set local lock_timeout = '20ms'`)
      await insert(savepoint, orders)
      await savepoint.execute(sql`set local lock_timeout = default`)
    })
  } catch (error) {
    if (databaseErrorOf(error)?.code !== LOCK_NOT_AVAILABLE) throw error
    await addJobs(orm, orders)
  }
}
