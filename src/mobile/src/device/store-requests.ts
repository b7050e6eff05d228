import { isProductId, type ProductId, PRODUCTS, rankOf, type Receipt } from '@hearleaf/contracts'
import type {
  ProductOrSubscription,
  RequestPurchaseProps,
  RequestSubscriptionAndroidProps,
  SubscriptionOffer,
} from 'react-native-iap'
import type { Offer } from '@/services/billing'

const isPlan = (id: string): boolean => isProductId(id) && PRODUCTS[id].kind === 'plan'

/** A change of plan that waits for the renewal is answered with the plan that still runs. */
export const canAnswer = (reportedId: string, wantedId: ProductId): boolean =>
  reportedId === wantedId || (isPlan(reportedId) && isPlan(wantedId))

/** Google Play lists trials and discounts beside the base plan, which has only one phase. */
function basePlanOf(product: ProductOrSubscription | undefined): SubscriptionOffer | undefined {
  if (product?.platform !== 'android') return undefined
  return product.subscriptionOffers?.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1
  )
}

/** A product that Google Play does not sell here is listed too, without a price. */
export function toOffers(products: ProductOrSubscription[]): Offer[] {
  return products.flatMap((product) => {
    const price = (basePlanOf(product) ?? product).displayPrice
    return isProductId(product.id) && price ? { id: product.id, price } : []
  })
}

/**
 * Google Play would bill two plans side by side unless told which one gives way. These modes
 * match the App Store: a larger plan begins at once, and a smaller one at the next renewal.
 */
function replacement(id: ProductId, held: Receipt[]): Partial<RequestSubscriptionAndroidProps> {
  const running = held.find(({ productId }) => isPlan(productId))
  if (!running || running.productId === id) return {}
  return {
    purchaseToken: running.proof,
    subscriptionProductReplacementParams: {
      oldProductId: running.productId,
      replacementMode: rankOf(id) > rankOf(running.productId) ? 'charge-full-price' : 'deferred',
    },
  }
}

export function purchaseRequest(
  id: ProductId,
  userId: string,
  products: ProductOrSubscription[],
  held: Receipt[]
): RequestPurchaseProps {
  const apple = { sku: id, appAccountToken: userId }
  const google = { skus: [id], obfuscatedAccountId: userId }
  if (!isPlan(id)) return { type: 'in-app', request: { apple, google } }

  const offerToken = basePlanOf(products.find((product) => product.id === id))?.offerTokenAndroid
  const subscriptionOffers = offerToken ? [{ sku: id, offerToken }] : []
  return {
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers, ...replacement(id, held) } },
  }
}
