import type { Lang, UtteranceReceipt } from '@hearleaf/contracts'
import { ApiError } from '@/api/api-error'
import { refusalOf } from '@/features/sync/retry'
import type { SendQueue } from '@/features/talk/store/send-queue'
import type { Clip, Take } from '@/features/talk/store/take'
import type { Clock } from '@/services/clock'

const EVERY_MS = 2000

type Surroundings = {
  clock: Clock
  queue: SendQueue
  newId(): string
  put(id: string, clip: Clip): Promise<UtteranceReceipt>
}

/** Sends a take while it is being spoken. The server takes each clip up to its last pause. */
export class PhraseSender {
  /** It changes only with an answer, so a clip whose answer was lost is not heard twice. */
  private nextId: string
  private hasSpoken = false

  constructor(
    private readonly take: Take,
    private readonly surroundings: Surroundings
  ) {
    this.nextId = surroundings.newId()
  }

  async run(lang: Lang): Promise<void> {
    const { take } = this
    const dispose = (): Promise<void> => take.closed.then(() => take.discard())
    try {
      await this.sendWhileOpen()
    } catch (refusal) {
      void dispose()
      throw refusal
    }
    await this.surroundings.queue.add({
      id: this.nextId,
      text: null,
      lang,
      send: () => this.sendRest(),
      dispose,
    })
  }

  private async sendWhileOpen(): Promise<void> {
    const { clock, queue } = this.surroundings
    for (;;) {
      await Promise.race([
        this.take.closed,
        new Promise<void>((wake) => clock.after(EVERY_MS, wake)),
      ])
      if (!this.take.isOpen) return
      // What an outage held back goes with the next clip.
      await queue
        .inTurn(() => this.sendClip())
        .catch((error) => {
          if (refusalOf(error)) throw error
        })
    }
  }

  private async sendRest(): Promise<void> {
    let hasMore = true
    while (hasMore) hasMore = await this.sendClip()
    if (!this.hasSpoken) throw new ApiError('nothing_heard')
  }

  /** Gives whether there was a clip to send. */
  private async sendClip(): Promise<boolean> {
    const clip = await this.take.nextClip()
    if (!clip) return false
    const { index, takenMs } = await this.surroundings.put(this.nextId, clip)
    clip.pass(takenMs)
    this.nextId = this.surroundings.newId()
    this.hasSpoken ||= index !== null
    return true
  }
}
