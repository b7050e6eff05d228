import { Refusal } from '@hearleaf/backend/src/http/refusal'
import type { Store } from '@hearleaf/backend/src/stores/store'
import { PRODUCTS } from '@hearleaf/contracts'
import { addMonths } from 'date-fns/addMonths'
import * as z from 'zod'

const proofSchema = z.object({ id: z.uuid(), buyerId: z.uuid(), paidAt: z.coerce.date() })

function readProof(proof: string): z.infer<typeof proofSchema> {
  try {
    return proofSchema.parse(JSON.parse(proof))
  } catch {
    throw new Refusal('receipt_invalid')
  }
}

/** Believes the unsigned receipts of dev/browser/services/billing.ts. */
export const testStore: Store = {
  async readReceipt({ productId, proof }) {
    const { id, buyerId, paidAt } = readProof(proof)
    const payment = { id, productId, buyerId, units: 1, paidAt, reportedAt: paidAt }
    if (PRODUCTS[productId].kind === 'pack') return payment
    return { ...payment, subscriptionId: buyerId, endsAt: addMonths(paidAt, 1), renewal: 'renews' }
  },
  readNotification: () => Promise.reject(new Refusal('receipt_invalid')),
}
