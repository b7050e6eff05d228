import { EventEmitter } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common'
import { run, type Runner, type WorkerEvents } from 'graphile-worker'
import { Log } from '@/config/log'
import { Settings } from '@/config/settings'
import { Jobs } from './jobs'
import { WorkersRepository } from './workers.repository'

/** Jobs mostly wait on engines, so many can be open. Each kind of long job keeps to its share. */
const OPEN_JOBS = 128
const HEARTBEAT_MS = 3000
const RESTART_MS = 1000
const TIDY_MS = 10 * 60_000

@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly underWay: Promise<unknown>[] = []
  private readonly stoppedIds: string[] = []
  private readonly leaving = new AbortController()

  constructor(
    private readonly jobs: Jobs,
    private readonly workers: WorkersRepository,
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  onApplicationBootstrap(): void {
    if (this.settings.role === 'api') return
    EventEmitter.setMaxListeners(0, this.leaving.signal)
    this.jobs.every(RESTART_MS, () => this.workWhileAlive())
    this.jobs.every(TIDY_MS, () => this.jobs.tidy())
    this.underWay.push(...this.jobs.chores.map(({ everyMs, work }) => this.repeat(everyMs, work)))
  }

  async onModuleDestroy(): Promise<void> {
    this.leaving.abort()
    while (this.underWay.length > 0) await this.underWay.shift()
  }

  private async repeat(everyMs: number, work: () => Promise<unknown>): Promise<void> {
    while (!this.leaving.signal.aborted) {
      await work().catch((err: unknown) => this.log.warn({ err }, 'A periodic task failed'))
      await this.pause(everyMs)
    }
  }

  private pause(ms: number): Promise<void> {
    return sleep(ms, undefined, { signal: this.leaving.signal }).catch(() => {})
  }

  /** After any trouble with PostgreSQL the worker gives up its jobs, and a new one takes its place. */
  private async workWhileAlive(): Promise<void> {
    const events: WorkerEvents = new EventEmitter()
    const worker = { id: '', hasStopped: false }
    events.once('pool:create', ({ workerPool }) => (worker.id = workerPool.id))
    events.once('pool:gracefulShutdown', () => (worker.hasStopped = true))
    const runner = await this.startRunner(events)
    try {
      await this.workers.add(worker.id)
      while (!this.leaving.signal.aborted && !worker.hasStopped) {
        if (!(await this.workers.keepAlive(worker.id))) return
        await this.workers.freeJobsOfTheDead(this.stoppedIds.splice(0))
        await this.pause(HEARTBEAT_MS)
      }
    } finally {
      // It rejects where the runner has stopped by itself.
      runner.stop().catch(() => {})
      this.underWay.push(runner.promise.then(() => this.stoppedIds.push(worker.id)))
    }
  }

  private startRunner(events: WorkerEvents): Promise<Runner> {
    return run({
      ...this.jobs.connection,
      events,
      taskList: this.jobs.tasks,
      parsedCronItems: [],
      concurrency: OPEN_JOBS,
      pollInterval: 250,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 1,
      preset: {
        worker: {
          // One query looks for work, not one for each open place. A batch could hold two of one key.
          localQueue: { size: 1 },
          // Unbatched, a result that cannot be stored is an unhandled rejection, which ends the process.
          completeJobBatchDelay: 0,
          failJobBatchDelay: 0,
        },
      },
    })
  }
}
