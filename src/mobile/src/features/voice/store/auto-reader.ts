import type { Speaker, Speech } from './speaker'

/** Further behind than this, the voice would no longer match what is going on. */
const MOST_WAITING = 2

/** `speech` is null until the line can be read, as while its translation is awaited. */
export type Arrival = { id: string; speech: Speech | null }

/** Reads lines as they arrive, whenever its speaker is free and the microphone is closed. */
export class AutoReader {
  private seen?: Set<string>
  private waiting: Speech[] = []
  private current?: Speech

  constructor(
    private readonly speaker: Speaker,
    private readonly isMicrophoneOpen: () => boolean
  ) {}

  /** Takes all lines so far. Those of the first call are the past, and stay unread. */
  update(lines: readonly Arrival[], isOn: boolean): void {
    this.seen ??= new Set(lines.map(({ id }) => id))
    for (const { id, speech } of lines) {
      if (!speech || this.seen.has(id)) continue
      this.seen.add(id)
      this.waiting.push(speech)
    }
    this.waiting = isOn ? this.waiting.slice(-MOST_WAITING) : []
    if (!isOn) this.fallSilent()
    void this.proceed()
  }

  /** Call when the speaker or the microphone has changed. */
  async proceed(): Promise<void> {
    // A speaker that changes its text is free for an instant.
    await Promise.resolve()
    if (this.isMicrophoneOpen()) return this.fallSilent()
    if (this.speaker.store.getState() !== null) return
    const speech = this.waiting.shift()
    if (!speech) return
    this.current = speech
    await this.speaker.read([speech], { isAsked: false })
    if (this.current === speech) this.current = undefined
  }

  dropWaiting(): void {
    this.waiting = []
  }

  private fallSilent(): void {
    if (this.current?.key === this.speaker.store.getState()) void this.speaker.stop()
  }
}
