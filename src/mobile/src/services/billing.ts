import type { ProductId, Receipt, StoreName } from '@hearleaf/contracts'
import type { Subscribe } from './subscribe'

/** `price` is written by the store, in the buyer's currency. */
export type Offer = { id: ProductId; price: string }

export type Checkout =
  | { kind: 'paid'; receipt: Receipt }
  /** `pending` waits for a parent's approval, a cash payment or the next renewal. */
  | { kind: 'cancelled' | 'refused' | 'pending' }

/** The phone's app store. It grants nothing: only the server turns a receipt into a plan. */
export type Billing = {
  store: StoreName
  getProducts(): Promise<Offer[]>
  /** The store writes the user's id into the receipt, which ties it to that account. */
  purchase(id: ProductId, userId: string): Promise<Checkout>
  /** Gives the running subscriptions and all that is unfinished. It may ask for a password. */
  restore(): Promise<Receipt[]>
  /** Reports what the store holds now, and then all that is paid for outside `purchase`. */
  onEntitlementChange: Subscribe<Receipt>
  /** Tells the store that the server has the receipt. Until then the store keeps reporting it. */
  finish(receipt: Receipt): Promise<void>
  openSubscription(id: ProductId): Promise<void>
}
