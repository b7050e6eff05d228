import type { ErrorCode } from '@hearleaf/contracts'
import { eq } from 'drizzle-orm'
import { createStore } from 'zustand/vanilla'
import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import type { Operation, Settle } from './operation'
import { outbox, type OutboxEntry } from './outbox.table'
import { refusalOf } from './retry'
import { RetryingTask } from './retrying-task'

export type Lanes = Readonly<Record<string, readonly OutboxEntry[]>>

type Senders = { requests: RetryingTask; uploads: RetryingTask; transfers: AbortController }

/**
 * What the phone still has to tell the server. Entries outlive a restart. Those of one lane, such
 * as one note, go in order, and no lane waits for another.
 */
export class Outbox {
  readonly store = createStore<Lanes>(() => ({}))
  private readonly senders = new Map<string, Senders>()
  private isSending = false

  constructor(
    private readonly account: Account,
    private readonly operations: readonly Operation<unknown>[]
  ) {}

  get entries(): OutboxEntry[] {
    return Object.values(this.store.getState()).flat()
  }

  async start(): Promise<void> {
    const entries = await this.account.database.read((sql) =>
      sql.select().from(outbox).orderBy(outbox.id)
    )
    const lanes: Record<string, OutboxEntry[]> = {}
    for (const entry of entries) (lanes[entry.lane] ??= []).push(entry)
    this.store.setState(lanes, true)
    this.isSending = true
    for (const lane of Object.keys(lanes)) this.wake(lane)
  }

  stop(): void {
    this.isSending = false
    for (const lane of this.senders.keys()) this.dismiss(lane)
  }

  /** Takes the transaction that makes the change, so that both are stored or neither is. */
  async add<Payload>(
    { sql, afterCommit }: Transaction,
    lane: string,
    { kind }: Operation<Payload>,
    payload: Payload
  ): Promise<void> {
    const added = await sql.insert(outbox).values({ lane, kind, payload }).returning()
    afterCommit(() => this.update(lane, (entries) => [...entries, ...added]))
  }

  remove({ id, lane }: OutboxEntry, settle?: Settle | void): Promise<void> {
    return this.account.database.write(async (transaction) => {
      const removed = await transaction.sql.delete(outbox).where(eq(outbox.id, id)).returning()
      const wasCalledOff = removed.length === 0
      if (wasCalledOff) return
      await settle?.(transaction)
      transaction.afterCommit(() =>
        this.update(lane, (entries) => entries.filter((entry) => entry.id !== id))
      )
    })
  }

  /** Drops all of a lane's entries, and calls off those under way. */
  async empty({ sql, afterCommit }: Transaction, lane: string): Promise<void> {
    await sql.delete(outbox).where(eq(outbox.lane, lane))
    afterCommit(() => this.update(lane, () => []))
  }

  /** Sends a lane's refused entries once more. */
  retry(lane: string): Promise<void> {
    return this.account.database.write(async ({ sql, afterCommit }) => {
      await sql.update(outbox).set({ refusal: null }).where(eq(outbox.lane, lane))
      afterCommit(() =>
        this.update(lane, (entries) => entries.map((entry) => ({ ...entry, refusal: null })))
      )
    })
  }

  hurry(): void {
    for (const { requests, uploads } of this.senders.values()) {
      requests.hurry()
      uploads.hurry()
    }
  }

  hasRequests(lane: string): boolean {
    return this.nextRequest(lane) !== undefined
  }

  hasUploads(): boolean {
    return this.entries.some((entry) => this.isUpload(entry))
  }

  entriesOf(lane: string): readonly OutboxEntry[] {
    return this.store.getState()[lane] ?? []
  }

  payloadsOf<Payload>({ kind, payload }: Operation<Payload>): Payload[] {
    return this.entries
      .filter((entry) => entry.kind === kind)
      .map((entry) => payload.parse(entry.payload))
  }

  isUpload(entry: OutboxEntry): boolean {
    return this.operationOf(entry).isUpload ?? false
  }

  private operationOf({ kind }: OutboxEntry): Operation<unknown> {
    const operation = this.operations.find((known) => known.kind === kind)
    if (!operation) throw new Error(`The outbox operation ${kind} is not registered`)
    return operation
  }

  private nextRequest(lane: string): OutboxEntry | undefined {
    return this.entriesOf(lane).find((entry) => !entry.refusal && !this.isUpload(entry))
  }

  private nextUpload(lane: string): OutboxEntry | undefined {
    return this.hasRequests(lane) ? undefined : this.entriesOf(lane).find(({ refusal }) => !refusal)
  }

  private update(lane: string, change: (entries: readonly OutboxEntry[]) => OutboxEntry[]): void {
    const { [lane]: before = [], ...others } = this.store.getState()
    const entries = change(before)
    this.store.setState(entries.length > 0 ? { ...others, [lane]: entries } : others, true)
    if (entries.length === 0) this.dismiss(lane)
    else if (this.isSending) this.wake(lane)
  }

  private wake(lane: string): void {
    const senders = this.senders.get(lane) ?? this.createSenders(lane)
    this.senders.set(lane, senders)
    senders.requests.request()
    senders.uploads.request()
  }

  private dismiss(lane: string): void {
    const senders = this.senders.get(lane)
    this.senders.delete(lane)
    senders?.requests.stop()
    senders?.uploads.stop()
    senders?.transfers.abort()
  }

  private createSenders(lane: string): Senders {
    const transfers = new AbortController()
    const sender = (next: () => OutboxEntry | undefined): RetryingTask =>
      new RetryingTask(this.account, async () => {
        const entry = next()
        if (entry) await this.send(entry, transfers.signal)
      })
    return {
      transfers,
      requests: sender(() => this.nextRequest(lane)),
      uploads: sender(() => this.nextUpload(lane)),
    }
  }

  private async send(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const operation = this.operationOf(entry)
    const payload = operation.payload.parse(entry.payload)
    try {
      await this.remove(entry, await operation.send(this.account, payload, signal))
    } catch (error) {
      const refusal = refusalOf(error)
      if (!refusal) throw error
      if (operation.undo) await this.remove(entry, operation.undo(this.account, payload, refusal))
      else await this.setAside(entry, refusal)
    }
  }

  private setAside({ id, lane }: OutboxEntry, refusal: ErrorCode): Promise<void> {
    return this.account.database.write(async ({ sql, afterCommit }) => {
      await sql.update(outbox).set({ refusal }).where(eq(outbox.id, id))
      afterCommit(() =>
        this.update(lane, (entries) =>
          entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry))
        )
      )
    })
  }
}
