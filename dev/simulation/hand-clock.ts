import type { Clock } from '@/services/clock'

type Timer = { at: number; work(): void }

/** A clock that moves only when it is moved. */
export class HandClock implements Clock {
  private readonly timers = new Set<Timer>()

  constructor(private time: number = Date.now()) {}

  now(): number {
    return this.time
  }

  after(delayMs: number, work: () => void): () => void {
    const timer = { at: this.time + delayMs, work }
    this.timers.add(timer)
    return () => this.timers.delete(timer)
  }

  /** Timers that fell due on the way fire late, as they do on a busy phone. */
  advance(ms: number): void {
    this.time += ms
    const due = [...this.timers].filter(({ at }) => at <= this.time).sort((a, b) => a.at - b.at)
    for (const timer of due) {
      if (this.timers.delete(timer)) timer.work()
    }
  }
}
