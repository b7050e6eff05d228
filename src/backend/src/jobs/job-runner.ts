import { EventEmitter } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common'
import { lt, sql } from 'drizzle-orm'
import { Logger, makeWorkerUtils, run, type Runner, type WorkerEvents } from 'graphile-worker'
import { Log } from '@/config/log'
import { Settings } from '@/config/settings'
import { Database } from '@/database/database'
import { Jobs } from './jobs'
import { workers } from './workers.table'

/** Jobs mostly wait on engines, which have their own queues, so many can be open at once. */
const OPEN_JOBS = 32
const HEARTBEAT_MS = 4000

@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  private runner?: Runner
  private chores: Promise<void>[] = []
  private readonly leaving = new AbortController()

  constructor(
    private readonly jobs: Jobs,
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.settings.role === 'api') return
    const shared = {
      pgPool: this.database.pool,
      logger: new Logger(() => (_level, message) => this.log.debug(message)),
    }
    const events: WorkerEvents = new EventEmitter()
    events.once('pool:create', ({ workerPool }) => {
      this.jobs.every(HEARTBEAT_MS, () => this.beat(workerPool.id))
    })
    this.jobs.every(10 * 60_000, async () => {
      const utils = await makeWorkerUtils(shared)
      await utils
        .cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS', 'GC_JOB_QUEUES'] })
        .finally(utils.release)
    })
    this.runner = await run({
      ...shared,
      events,
      taskList: this.jobs.tasks,
      parsedCronItems: [],
      concurrency: OPEN_JOBS,
      pollInterval: 1000,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 1,
    })
    this.chores = this.jobs.chores.map(({ everyMs, work }) => this.repeat(everyMs, work))
  }

  async onModuleDestroy(): Promise<void> {
    this.leaving.abort()
    await Promise.all([this.runner?.stop(), ...this.chores])
  }

  private async repeat(everyMs: number, work: () => Promise<unknown>): Promise<void> {
    const { signal } = this.leaving
    while (!signal.aborted) {
      await work().catch((err: unknown) => this.log.warn({ err }, 'A periodic task failed'))
      await sleep(everyMs, undefined, { signal }).catch(() => {})
    }
  }

  /** graphile-worker leaves a killed process's jobs locked for four hours, so the living free them. */
  private beat(id: string): Promise<void> {
    return this.database.transaction(async () => {
      const { orm } = this.database
      await orm
        .insert(workers)
        .values({ id })
        .onConflictDoUpdate({ target: workers.id, set: { seenAt: sql`now()` } })
      const dead = await orm
        .delete(workers)
        .where(lt(workers.seenAt, sql`now() - interval '15 seconds'`))
        .returning()
      for (const worker of dead) {
        await orm.execute(sql`select graphile_worker.force_unlock_workers(array[${worker.id}])`)
      }
    })
  }
}
