/** Lets a loop sleep until something happens, without missing what happened while it was awake. */
export class Alarm {
  private hasRung = false
  private wake?: () => void

  readonly ring = (): void => {
    this.hasRung = true
    this.wake?.()
  }

  async sleep(atMostMs: number): Promise<void> {
    if (!this.hasRung) {
      const timer = setTimeout(this.ring, atMostMs)
      await new Promise<void>((resolve) => (this.wake = resolve))
      clearTimeout(timer)
    }
    this.hasRung = false
  }
}
