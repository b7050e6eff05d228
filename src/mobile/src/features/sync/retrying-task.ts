import { Alarm, type Clock } from '@/services/clock'
import { retryDelayMs } from './retry'

type Surroundings = { clock: Clock; report(error: unknown): void }

/** Work that never overlaps itself, and is tried again with growing delays until it succeeds. */
export class RetryingTask {
  private readonly retry: Alarm
  private failures = 0
  private isRunning = false
  private isWanted = false
  private isHurried = false
  private isStopped = false

  constructor(
    private readonly surroundings: Surroundings,
    private readonly work: () => Promise<void>
  ) {
    this.retry = new Alarm(surroundings.clock)
  }

  /** Asks for one more run: now, after the current one, or when a failure's delay is over. */
  request(): void {
    this.isWanted = true
    if (!this.isRunning && !this.retry.isSet) void this.run()
  }

  /** Ends a failure's delay, because its cause may be gone. */
  hurry(): void {
    this.isHurried = true
    if (!this.retry.isSet) return
    this.retry.clear()
    this.request()
  }

  stop(): void {
    this.isStopped = true
    this.retry.clear()
  }

  private async run(): Promise<void> {
    this.isRunning = true
    while (this.isWanted && !this.isStopped && !this.retry.isSet) {
      this.isWanted = false
      this.isHurried = false
      try {
        await this.work()
        this.failures = 0
      } catch (error) {
        if (!this.isStopped) this.planRetry(error)
      }
    }
    this.isRunning = false
  }

  private planRetry(error: unknown): void {
    if (this.failures === 0) this.surroundings.report(error)
    this.failures += 1
    this.isWanted = true
    if (this.isHurried) return
    this.retry.set(retryDelayMs(this.failures, Math.random()), () => this.request())
  }
}
