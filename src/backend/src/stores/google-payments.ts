import type { androidpublisher_v3 as play } from '@googleapis/androidpublisher'
import { isProductId } from '@hearleaf/contracts'
import { Refusal } from '@/http/refusal'
import type { Payment } from './store'

const IN_GRACE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'
/** A cancelled subscription runs to the end of its period. */
const RUNNING = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED', IN_GRACE]

const endOf = (item: play.Schema$SubscriptionPurchaseLineItem): number =>
  new Date(item.expiryTime ?? 0).getTime()

export function planPayment(
  purchase: play.Schema$SubscriptionPurchaseV2,
  token: string,
  askedAt: Date
): Payment {
  const state = purchase.subscriptionState ?? ''
  if (state === 'SUBSCRIPTION_STATE_PENDING') throw new Refusal('receipt_pending')
  // While a smaller plan waits for the renewal it is listed too, without an end.
  const items = (purchase.lineItems ?? []).toSorted((a, b) => endOf(b) - endOf(a))
  const [item] = items
  if (!item?.latestSuccessfulOrderId || !isProductId(item.productId)) {
    throw new Refusal('receipt_invalid')
  }
  const renews = items.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled)
  const outlook = renews ? 'renews' : 'ends'
  const buyer =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers
  return {
    // After a change of plan, the old token and the new one can name the same order.
    id: `${token} ${item.latestSuccessfulOrderId}`,
    productId: item.productId,
    buyerId: buyer?.obfuscatedExternalAccountId ?? undefined,
    isTest: Boolean(purchase.testPurchase),
    units: RUNNING.includes(state) ? 1 : 0,
    // Google only ever tells of the latest period, so periods are first seen in their order.
    paidAt: askedAt,
    reportedAt: askedAt,
    subscriptionId: token,
    replacedId: purchase.linkedPurchaseToken ?? undefined,
    endsAt: new Date(endOf(item)),
    renewal: state === IN_GRACE ? 'overdue' : outlook,
  }
}

export function packPayment(
  purchase: play.Schema$ProductPurchaseV2,
  token: string,
  askedAt: Date
): Payment {
  const state = purchase.purchaseStateContext?.purchaseState
  if (state === 'PENDING') throw new Refusal('receipt_pending')
  const { productId, productOfferDetails: offer } = purchase.productLineItem?.[0] ?? {}
  if (!isProductId(productId)) throw new Refusal('receipt_invalid')
  return {
    id: token,
    productId,
    buyerId: purchase.obfuscatedExternalAccountId ?? undefined,
    isTest: Boolean(purchase.testPurchaseContext),
    units: state === 'PURCHASED' ? (offer?.refundableQuantity ?? offer?.quantity ?? 1) : 0,
    paidAt: new Date(purchase.purchaseCompletionTime ?? askedAt),
    reportedAt: askedAt,
  }
}
