import { expect, test } from 'vitest'
import { purchaseRequest, toOffers } from './store-requests'

const offer = (offerTokenAndroid, displayPrice, phases) => ({
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
})
const plus = {
  id: 'plan.plus',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [offer('trial', 'Free', 2), offer('base', '9,99 €', 1)],
}
const holding = (productId) => [{ store: 'google', productId, proof: 'held' }]

test('the price shown is that of the offer that is bought', () => {
  expect(toOffers([plus, { id: 'something.else' }])).toEqual([{ id: 'plan.plus', price: '9,99 €' }])
  expect(purchaseRequest('plan.plus', 'me', [plus], holding('pack.minutes')).request).toEqual({
    apple: { sku: 'plan.plus', appAccountToken: 'me' },
    google: {
      skus: ['plan.plus'],
      obfuscatedAccountId: 'me',
      subscriptionOffers: [{ sku: 'plan.plus', offerToken: 'base' }],
    },
  })
})

test('a product that the store lists without a price is not offered', () => {
  expect(toOffers([{ id: 'plan.lite', platform: 'android', displayPrice: '' }])).toEqual([])
})

test.each([
  ['plan.lite', 'charge-full-price'],
  ['plan.heavy', 'deferred'],
])('Plus replaces %s with %s', (oldProductId, replacementMode) => {
  const { google } = purchaseRequest('plan.plus', 'me', [plus], holding(oldProductId)).request
  expect(google).toMatchObject({
    purchaseToken: 'held',
    subscriptionProductReplacementParams: { oldProductId, replacementMode },
  })
})

test('a pack replaces no plan', () => {
  const { type, request } = purchaseRequest('pack.minutes', 'me', [plus], holding('plan.lite'))
  expect(type).toBe('in-app')
  expect(request.google).toEqual({ skus: ['pack.minutes'], obfuscatedAccountId: 'me' })
})
