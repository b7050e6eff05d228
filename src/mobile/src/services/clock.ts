export type Clock = {
  now(): number
  /** Runs `work` once after the delay, and gives the function that calls it off. */
  after(delayMs: number, work: () => void): () => void
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, work) {
    const timer = setTimeout(work, delayMs)
    return () => clearTimeout(timer)
  },
}

/** A timer that has at most one appointment: setting it replaces the one before. */
export class Alarm {
  private callOff?: () => void

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.callOff !== undefined
  }

  set(delayMs: number, work: () => void): void {
    this.clear()
    this.callOff = this.clock.after(delayMs, () => {
      this.callOff = undefined
      work()
    })
  }

  clear(): void {
    this.callOff?.()
    this.callOff = undefined
  }
}
