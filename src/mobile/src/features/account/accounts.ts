import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import type { Core } from '@/core/core'
import { AudioArbiter } from '@/features/recording/store/audio-arbiter'
import { RetryingTask } from '@/features/sync/retrying-task'
import { type Clock, systemClock } from '@/services/clock'
import { Account, databaseNameOf, folderOf } from './account'

type AccountsState = { account: Account | null; failure: unknown }

/**
 * Keeps the session's account open. A refused token leaves it open, so that its recording goes on;
 * signing out, or in as someone else, closes it and leaves its data on the phone for next time.
 */
export class Accounts {
  readonly store = createStore<AccountsState>(() => ({ account: null, failure: null }))
  readonly arbiter = new AudioArbiter()
  private readonly turns = pLimit(1)

  constructor(
    readonly core: Core,
    readonly clock: Clock = systemClock
  ) {}

  start(): void {
    const report = (failure: unknown): void => this.store.setState({ failure })
    const following = new RetryingTask({ clock: this.clock, report }, () =>
      this.turns(() => this.followSession())
    )
    this.core.session.store.subscribe(() => following.request())
    following.request()
  }

  /** Removes all of an account from this phone. Sign it out first. */
  wipe(userId: string): Promise<void> {
    const { databases, files } = this.core.services
    return this.turns(async () => {
      if (this.store.getState().account?.userId === userId) await this.switchTo(null)
      await files.remove(folderOf(userId))
      await databases.remove(databaseNameOf(userId))
    })
  }

  private async followSession(): Promise<void> {
    const session = this.core.session.store.getState()
    const account = await this.switchTo('user' in session ? session.user.id : null)
    account?.setToken(session.kind === 'signedIn' ? session.token : null)
  }

  private async switchTo(userId: string | null): Promise<Account | null> {
    const before = this.store.getState().account
    if (before?.userId === userId) return before
    this.store.setState({ account: null })
    await before?.close()
    const account = userId === null ? null : await Account.open(this, userId)
    this.store.setState({ account, failure: null })
    return account
  }
}
