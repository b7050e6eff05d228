import {
  APP_ID,
  isProductId,
  PRODUCT_IDS,
  type ProductId,
  PRODUCTS,
  type Receipt,
} from '@hearleaf/contracts'
import { Platform } from 'react-native'
import * as iap from 'react-native-iap'
import type { Billing, Checkout } from '@/services/billing'
import { canAnswer, purchaseRequest, toOffers } from './store-requests'

/** A change of plan that waits for the next renewal can end without any event. */
const LAST_EVENT_MS = 3000

const UNPAID: Partial<Record<iap.ErrorCode, 'cancelled' | 'pending'>> = {
  [iap.ErrorCode.UserCancelled]: 'cancelled',
  [iap.ErrorCode.DeferredPayment]: 'pending',
  [iap.ErrorCode.DuplicatePurchase]: 'pending',
  [iap.ErrorCode.Pending]: 'pending',
}

export function createBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google'
  const listeners = new Set<(receipt: Receipt) => void>()
  const purchasesByProof = new Map<string, iap.Purchase>()
  let underWay: { id: ProductId; end(checkout: Checkout): void } | undefined
  let connection: Promise<void> | undefined

  function toReceipt(purchase: iap.Purchase): Receipt | null {
    const { productId, purchaseState, purchaseToken: proof } = purchase
    if (purchaseState !== 'purchased' || !proof || !isProductId(productId)) return null
    purchasesByProof.set(proof, purchase)
    return { store, productId, proof }
  }

  function conclude(checkout: Checkout): void {
    underWay?.end(checkout)
    underWay = undefined
  }

  function onError({ code }: iap.PurchaseError): void {
    conclude({ kind: UNPAID[code] ?? 'refused' })
  }

  function onPurchase(purchase: iap.Purchase): void {
    const receipt = toReceipt(purchase)
    const isAwaited = underWay && canAnswer(purchase.productId, underWay.id)
    if (isAwaited) conclude(receipt ? { kind: 'paid', receipt } : { kind: 'pending' })
    else if (receipt) listeners.forEach((listener) => listener(receipt))
  }

  /** The library keeps its listeners in sets, so connecting again doubles none. */
  async function connect(): Promise<void> {
    await iap.initConnection()
    iap.purchaseErrorListener(onError)
    iap.purchaseUpdatedListener(onPurchase)
  }

  /** Google Play can drop the connection without a word, so any failure leads to a new one. */
  async function withStore<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= connect())
      return await call()
    } catch (error) {
      connection = undefined
      throw error
    }
  }

  async function fetchProducts(): Promise<iap.ProductOrSubscription[]> {
    return (await withStore(() => iap.fetchProducts({ skus: PRODUCT_IDS, type: 'all' }))) ?? []
  }

  async function heldReceipts(): Promise<Receipt[]> {
    // On iOS an unfinished pack is only among the pending transactions.
    const held = await withStore(() =>
      Promise.all([iap.getAvailablePurchases(), iap.getPendingTransactionsIOS()])
    )
    return held.flat().flatMap((purchase) => toReceipt(purchase) ?? [])
  }

  return {
    store,
    getProducts: async () => toOffers(await fetchProducts()),

    async purchase(id, userId) {
      // After such a drop the library refuses every purchase, even where queries work again.
      if (store === 'google') connection = undefined
      const request = purchaseRequest(id, userId, await fetchProducts(), await heldReceipts())
      // The outcome comes through the listeners. The call only tells that the sheet has closed.
      const checkout = new Promise<Checkout>((end) => (underWay = { id, end }))
      await iap.requestPurchase(request).catch(() => conclude({ kind: 'refused' }))
      const patience = setTimeout(() => conclude({ kind: 'pending' }), LAST_EVENT_MS)
      return checkout.finally(() => clearTimeout(patience))
    },

    async restore() {
      // Without the store's password, what this phone already holds is still worth sending.
      await withStore(() => iap.restorePurchases()).catch(() => undefined)
      return heldReceipts()
    },

    onEntitlementChange(listener) {
      listeners.add(listener)
      // A phone without a store has nothing to report.
      void heldReceipts().then(
        (receipts) => receipts.forEach((receipt) => listener(receipt)),
        () => undefined
      )
      return () => listeners.delete(listener)
    },

    async finish({ proof, productId }) {
      const purchase = purchasesByProof.get(proof)
      if (!purchase) return
      const isConsumable = PRODUCTS[productId].kind === 'pack'
      await withStore(() => iap.finishTransaction({ purchase, isConsumable }))
      purchasesByProof.delete(proof)
    },

    openSubscription: (id) =>
      withStore(() => iap.deepLinkToSubscriptions({ skuAndroid: id, packageNameAndroid: APP_ID })),
  }
}
