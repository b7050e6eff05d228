import type { ProductId, Receipt, StoreName, Subscription } from '@hearleaf/contracts'

/** One payment as its store reports it: a pack, or one period of a plan. */
export type Payment = {
  id: string
  productId: ProductId
  /** The account that the app named when it was bought. */
  buyerId?: string
  /** Made in Apple's sandbox or by one of Google's licence testers, so no money was paid. */
  isTest?: boolean
  /** How many still count. A refund lowers it. */
  units: number
  paidAt: Date
  /** Of two reports on one payment, the later one holds. */
  reportedAt: Date
  /** The same for every period of a plan. */
  subscriptionId?: string
  /** A subscription that this one took the place of. */
  replacedId?: string
  /** The end of the period, or of the grace after it. */
  endsAt?: Date
  renewal?: Subscription['renewal']
}

export type StoreNotification = { body: unknown; bearerToken?: string }

/** Both calls refuse with `receipt_invalid` what the store does not vouch for. */
export type Store = {
  readReceipt(receipt: Receipt): Promise<Payment>
  /** Gives null for a notification that is about no payment for our products. */
  readNotification(notification: StoreNotification): Promise<Payment | null>
}

/** A store that is not set up is missing. */
export abstract class Stores implements Partial<Record<StoreName, Store>> {
  abstract readonly apple?: Store
  abstract readonly google?: Store
}
