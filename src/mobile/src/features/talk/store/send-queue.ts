import type { ChatSide, Lang } from '@hearleaf/contracts'
import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import { failedWith } from '@/api/api-error'
import { refusalOf } from '@/features/sync/retry'

export type Unsent = {
  id: string
  /** Null for speech, which has no words yet. */
  text: string | null
  lang: Lang
  side?: ChatSide
  failure?: unknown
}

type Errand = Unsent & { send(): Promise<unknown>; dispose?(): unknown }

/** Sends a live conversation's lines one at a time, and keeps those that fail for another try. */
export class SendQueue {
  readonly store = createStore<readonly Errand[]>(() => [])
  readonly inTurn = pLimit(1)

  /** Rejects only for speech that is refused for good, since nothing of that is left to show. */
  add(errand: Errand): Promise<void> {
    this.store.setState((errands) => [...errands, errand], true)
    return this.attempt(errand.id)
  }

  retry(id: string): Promise<void> {
    this.setFailure(id, undefined)
    return this.attempt(id)
  }

  /** Call when the connection is back. */
  async resume(): Promise<void> {
    const waiting = this.store.getState().filter(({ failure }) => failedWith(failure, 'offline'))
    await Promise.all(waiting.map(({ id }) => this.retry(id)))
  }

  remove(id: string): void {
    this.find(id)?.dispose?.()
    this.store.setState((errands) => errands.filter((errand) => errand.id !== id), true)
  }

  clear(): void {
    for (const { id } of this.store.getState()) this.remove(id)
  }

  private async attempt(id: string): Promise<void> {
    try {
      await this.inTurn(() => this.find(id)?.send())
    } catch (error) {
      const isLost = this.find(id)?.text === null && refusalOf(error) !== null
      if (!isLost) return this.setFailure(id, error)
      this.remove(id)
      throw error
    }
    this.remove(id)
  }

  private find(id: string): Errand | undefined {
    return this.store.getState().find((errand) => errand.id === id)
  }

  private setFailure(id: string, failure: unknown): void {
    this.store.setState(
      (errands) => errands.map((errand) => (errand.id === id ? { ...errand, failure } : errand)),
      true
    )
  }
}
