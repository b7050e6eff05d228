import { Injectable } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import type { TaskList } from 'graphile-worker'
import type * as z from 'zod'
import { Log } from '@/config/log'
import { Database } from '@/database/database'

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

  constructor(
    private readonly database: Database,
    private readonly log: Log
  ) {}

  /** Call in `onModuleInit`. A job can run twice, when its worker is taken for dead. */
  handle<Payload>(job: Job<Payload>, work: (payload: Payload, run: JobRun) => Promise<void>): void {
    this.tasks[job.name] = async (payload, { abortSignal: signal, job: row }) => {
      try {
        await work(job.payload.parse(payload), {
          signal,
          isLastAttempt: row.attempts >= row.max_attempts,
        })
        return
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
  async add<Payload>(job: Job<Payload>, payload: Payload, options: JobOptions): Promise<void> {
    const key = `${job.name}:${options.key}`
    await this.database.orm.execute(sql`select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      queue_name := ${key}, job_key := ${key},
      run_at := now() + ${options.delayMs ?? 0} * interval '1 millisecond',
      max_attempts := ${job.maxAttempts}, priority := ${options.priority ?? 0})`)
  }
}
