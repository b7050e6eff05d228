import type { ErrorCode } from '@hearleaf/contracts'
import type * as z from 'zod'
import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'

/** Stores an answer, in the transaction that takes its entry out of the outbox. */
export type Settle = (transaction: Transaction) => Promise<unknown>

/** One kind of thing that the outbox sends. Its answer can get lost, so a repeat must be harmless. */
export type Operation<Payload> = {
  /** Stored with each entry, like the payload, so neither can change without a migration. */
  kind: string
  payload: z.ZodType<Payload>
  /** An upload lets its lane's other requests go first, and they never wait for it. */
  isUpload?: boolean
  send(account: Account, payload: Payload, signal: AbortSignal): Promise<Settle | void>
  /** Takes back what the phone had assumed. Without it, a refused entry is kept for a retry. */
  undo?(account: Account, payload: Payload, refusal: ErrorCode): Settle
}

export const defineOperation = <Payload>(operation: Operation<Payload>): Operation<Payload> =>
  operation
