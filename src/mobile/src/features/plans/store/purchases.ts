import { entitlementSchema, type ProductId, type Receipt } from '@hearleaf/contracts'
import { ApiError, type FailureCode } from '@/api/api-error'
import type { Account } from '@/features/account/account'
import { RetryingTask } from '@/features/sync/retrying-task'

/** What the server made of a receipt. */
type Verdict = 'counted' | 'expired' | 'otherAccount' | 'invalid' | 'pending'

export type PurchaseOutcome = Verdict | 'cancelled' | 'refused' | 'undelivered'
export type RestoreOutcome = 'restored' | 'otherAccount' | 'nothingToRestore'

const VERDICTS: Partial<Record<FailureCode, Verdict>> = {
  // The store's own notification can reach the server before the phone does.
  receipt_used: 'counted',
  receipt_expired: 'expired',
  receipt_other_account: 'otherAccount',
  receipt_invalid: 'invalid',
  receipt_pending: 'pending',
}

/** Carries receipts from the store to the server. The store keeps each one until it has arrived. */
export class Purchases {
  private readonly undelivered = new Set<Receipt>()
  readonly delivery: RetryingTask

  constructor(private readonly account: Account) {
    this.delivery = new RetryingTask(account, async () => {
      for (const receipt of this.undelivered) {
        await this.deliver(receipt)
        this.undelivered.delete(receipt)
      }
    })
  }

  async buy(id: ProductId): Promise<PurchaseOutcome> {
    const checkout = await this.account.services.billing.purchase(id, this.account.userId)
    if (checkout.kind !== 'paid') return checkout.kind
    try {
      return await this.deliver(checkout.receipt)
    } catch {
      this.deliverLater(checkout.receipt)
      return 'undelivered'
    }
  }

  async restore(): Promise<RestoreOutcome> {
    const receipts = await this.account.services.billing.restore()
    const verdicts = await Promise.all(receipts.map((receipt) => this.deliver(receipt)))
    if (verdicts.includes('counted')) return 'restored'
    return verdicts.includes('otherAccount') ? 'otherAccount' : 'nothingToRestore'
  }

  deliverLater(receipt: Receipt): void {
    this.undelivered.add(receipt)
    this.delivery.request()
  }

  private async deliver(receipt: Receipt): Promise<Verdict> {
    const { core, services } = this.account
    const verdict = await this.present(receipt)
    // Any other receipt stays unfinished, for its own account or for the store's refund.
    if (verdict === 'counted' || verdict === 'expired') {
      await services.billing.finish(receipt).catch((error) => this.account.report(error))
      await core.queryClient.invalidateQueries({ queryKey: ['entitlement'] })
    }
    return verdict
  }

  private async present(receipt: Receipt): Promise<Verdict> {
    try {
      await this.account.api.post('/me/purchases', receipt, entitlementSchema)
      return 'counted'
    } catch (error) {
      const verdict = error instanceof ApiError && VERDICTS[error.code]
      if (!verdict) throw error
      return verdict
    }
  }
}
