import { Injectable } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import {
  type Job as JobRow,
  Logger,
  makeWorkerUtils,
  type SharedOptions,
  type TaskList,
} from 'graphile-worker'
import type * as z from 'zod'
import { Failure } from '@/config/failure'
import { Log } from '@/config/log'
import { Settings } from '@/config/settings'
import { Database } from '@/database/database'
import { addJobs, QUEUES_LOCK } from './add-jobs'

/** A kind of job. Payloads hold ids, never a user's words. */
export type Job<Payload> = { name: string; payload: z.ZodType<Payload>; maxAttempts: number }

export type JobRun = {
  /** Fires when the process is asked to leave. Stop at a safe point and throw: the job runs again. */
  signal: AbortSignal
  isLastAttempt: boolean
}

type JobOptions = {
  /** Jobs of one kind with one key run one at a time, and waiting ones merge into the newest. */
  key: string
  delayMs?: number
  /** Lower runs first. */
  priority?: number
}

type Chore = { everyMs: number; work: () => Promise<unknown> }

/** Where features declare their background work, and add to it. Only the worker role runs it. */
@Injectable()
export class Jobs {
  readonly tasks: TaskList = {}
  readonly chores: Chore[] = []
  readonly connection: Pick<SharedOptions, 'pgPool' | 'logger'>

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly log: Log
  ) {
    const logger = new Logger(() => (_level, message) => log.debug(message))
    this.connection = { pgPool: database.pool, logger }
  }

  /** Call in `onModuleInit`. A job can run twice, when its worker is taken for dead. */
  handle<Payload>(job: Job<Payload>, work: (payload: Payload, run: JobRun) => Promise<void>): void {
    this.tasks[job.name] = async (payload, { abortSignal: signal, job: row }) => {
      try {
        await work(job.payload.parse(payload), {
          signal,
          isLastAttempt: row.attempts >= row.max_attempts,
        })
        return await this.requireHold(row)
      } catch (err) {
        if (!signal.aborted) this.log.error({ err, job: job.name }, 'A job failed')
      }
      // graphile-worker stores the message, and the original one may quote a user's words.
      throw new Error('The server log has the cause')
    }
  }

  /** Call in `onModuleInit`. Every worker process repeats the work, so it must be safe side by side. */
  every(everyMs: number, work: Chore['work']): void {
    this.chores.push({ everyMs, work })
  }

  /** Commits with the surrounding transaction. */
  add<Payload>(job: Job<Payload>, payload: Payload, options: JobOptions): Promise<void> {
    const { name, maxAttempts: attempts } = job
    const { key, delayMs = 0, priority = 0 } = options
    const order = { name, payload, key: `${name}:${key}`, delayMs, attempts, priority }
    return this.database.beforeCommit(addJobs, order)
  }

  /** Removes the waiting jobs of every kind that have one of these keys. */
  async remove(keys: string[]): Promise<void> {
    await this.database.orm.execute(sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs
      where locked_at is null and split_part(key, ':', 2) = any(${sql.param(keys)})`)
  }

  /** Removes the jobs that failed for good, and the queues of the keys that have no job. */
  async tidy(): Promise<void> {
    // Its connection is its own, since all of the pool's may be waiting for the lock.
    const { logger } = this.connection
    const utils = await makeWorkerUtils({ logger, connectionString: this.settings.databaseUrl })
    await this.database
      .transaction(async () => {
        await this.database.orm.execute(sql`select pg_advisory_xact_lock(${QUEUES_LOCK})`)
        await utils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS', 'GC_JOB_QUEUES'] })
      })
      .finally(utils.release)
  }

  /** Completing a job that another worker has taken over would leave its key locked for hours. */
  private async requireHold({ id, locked_by: workerId }: JobRow): Promise<void> {
    const { rowCount } = await this.database.orm.execute(
      sql`select from graphile_worker.jobs where id = ${id} and locked_by = ${workerId}`
    )
    if (rowCount === 0) throw new Failure('Its worker was taken for dead')
  }
}
