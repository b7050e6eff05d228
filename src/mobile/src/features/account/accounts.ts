import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import { ApiError } from '@/api/api-error'
import type { Core } from '@/core/core'
import { deleteNote } from '@/features/notes/api/operations'
import { stopNote } from '@/features/recording/api/operations'
import { AudioArbiter } from '@/features/recording/store/audio-arbiter'
import { RetryingTask } from '@/features/sync/retrying-task'
import { type Clock, systemClock } from '@/services/clock'
import { Account } from './account'
import { HeldAccounts } from './held-accounts'
import { SignOuts } from './sign-outs'

type AccountsState = { account: Account | null; failure: unknown }

/**
 * Keeps the session's account open. A refused token leaves it open, so that its recording goes on;
 * signing out, or in as someone else, closes it and leaves its data on the phone for next time.
 */
export class Accounts {
  readonly store = createStore<AccountsState>(() => ({ account: null, failure: null }))
  readonly arbiter = new AudioArbiter()
  private readonly turns = pLimit(1)
  private readonly held: HeldAccounts
  private readonly signOuts: SignOuts

  constructor(
    readonly core: Core,
    readonly clock: Clock = systemClock
  ) {
    this.held = new HeldAccounts(core)
    this.signOuts = new SignOuts(core)
  }

  start(): void {
    const { crashes } = this.core.services
    const report = (error: unknown): unknown => error instanceof ApiError || crashes.report(error)
    this.withEachSession(
      () => this.turns(() => this.followSession()),
      (failure) => this.store.setState({ failure })
    )
    this.withEachSession(() => this.signOuts.deliver(), report)
    this.withEachSession(() => this.wipeDeleted(), report)
  }

  /** Works offline. The server hears of it when it can, whoever is signed in by then. */
  async signOut({ userId, recorder, outbox }: Account): Promise<void> {
    await recorder.stop()
    const token = this.core.session.tokenOf(userId)
    const unsent = { stops: outbox.payloadsOf(stopNote), deletions: outbox.payloadsOf(deleteNote) }
    if (token) await this.signOuts.add({ token, ...unsent })
    await this.core.session.signOut()
  }

  /** Signs an account out, and removes all of it from this phone. */
  wipe(userId: string): Promise<void> {
    return this.turns(async () => {
      const session = this.core.session.store.getState()
      if ('user' in session && session.user.id === userId) await this.core.session.signOut()
      if (this.store.getState().account?.userId === userId) await this.switchTo(null)
      await this.held.erase(userId)
    })
  }

  private withEachSession(work: () => Promise<void>, report: (error: unknown) => void): void {
    const task = new RetryingTask({ clock: this.clock, report }, work)
    this.core.session.store.subscribe(() => task.request())
    task.request()
  }

  /** An account may have been deleted from another phone. */
  private async wipeDeleted(): Promise<void> {
    if (this.core.session.store.getState().kind === 'restoring') return
    for (const userId of await this.held.findDeleted()) await this.wipe(userId)
  }

  private async followSession(): Promise<void> {
    const session = this.core.session.store.getState()
    const account = await this.switchTo('user' in session ? session.user.id : null)
    if (!account) return
    account.setToken(this.core.session.tokenOf(account.userId))
    await this.held.add(account.userId)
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
