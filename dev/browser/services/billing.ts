import { PRODUCT_IDS, type ProductId, PRODUCTS, type Receipt } from '@hearleaf/contracts'
import type { Billing } from '@/services/billing'
import type { Controls } from '../controls/controls'

const PRICES: Record<ProductId, string> = {
  'plan.lite': '$4.99',
  'plan.plus': '$11.99',
  'plan.voicepro': '$19.99',
  'plan.heavy': '$49.99',
  'pack.minutes': '$3.99',
  'pack.translations': '$2.99',
  'pack.formatting': '$2.99',
  'pack.voice': '$4.99',
}

type Order = { receipt: Receipt; isPaid: boolean }

const isPlan = ({ productId }: Receipt): boolean => PRODUCTS[productId].kind === 'plan'

/** A store that takes no money. Only dev/server/test-store.ts accepts its receipts. */
export function createBilling(controls: Controls): Billing {
  const key = `${controls.phoneName}/store/orders`
  const orders = (): Order[] => JSON.parse(localStorage.getItem(key) ?? '[]')
  const keep = (kept: Order[]): void => localStorage.setItem(key, JSON.stringify(kept))
  const paidReceipts = (): Receipt[] =>
    orders().flatMap(({ receipt, isPaid }) => (isPaid ? receipt : []))

  return {
    store: 'apple',
    getProducts: async () => PRODUCT_IDS.map((id) => ({ id, price: PRICES[id] })),

    async purchase(productId, buyerId) {
      const kind = controls.state.checkout
      if (kind === 'cancelled' || kind === 'refused') return { kind }
      const proof = JSON.stringify({ id: crypto.randomUUID(), buyerId, paidAt: Date.now() })
      const receipt: Receipt = { store: 'apple', productId, proof }
      keep([...orders(), { receipt, isPaid: kind === 'paid' }])
      return kind === 'paid' ? { kind, receipt } : { kind }
    },

    restore: async () => paidReceipts(),

    onEntitlementChange(listener) {
      const report = (): void => paidReceipts().forEach((receipt) => listener(receipt))
      report()
      return controls.store.subscribe(({ checkout }, before) => {
        if (checkout !== 'paid' || before.checkout === 'paid') return
        keep(orders().map((order) => ({ ...order, isPaid: true })))
        report()
      })
    },

    finish: async ({ proof }) =>
      keep(orders().filter(({ receipt }) => isPlan(receipt) || receipt.proof !== proof)),

    openSubscription: async (id) =>
      controls.report({ kind: 'opened', text: 'The store’s subscription page', detail: id }),
  }
}
