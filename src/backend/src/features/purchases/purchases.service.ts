import {
  type Entitlement,
  type Receipt,
  type StoreList,
  type StoreName,
  storeNameSchema,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { ignoreRefusal, Refusal } from '@/http/refusal'
import { type Store, type StoreNotification, Stores } from '@/stores/store'
import { LedgerService } from './ledger.service'

/** Each receipt can cost a call from the operator's daily quota at the store. */
const MOST_RECEIPTS = 100

@Injectable()
export class PurchasesService {
  constructor(
    private readonly stores: Stores,
    private readonly ledger: LedgerService,
    private readonly entitlements: EntitlementsService,
    private readonly attempts: AttemptsService
  ) {}

  listStores(): StoreList {
    return { stores: storeNameSchema.options.filter((name) => this.stores[name]) }
  }

  async redeem(userId: string, receipt: Receipt): Promise<Entitlement> {
    await this.attempts.count({ [`receipts of ${userId}`]: MOST_RECEIPTS })
    const payment = await this.storeNamed(receipt.store).readReceipt(receipt)
    const entry = await this.ledger.enter(receipt.store, payment, userId)
    const { units, endsAt } = entry.purchase
    if (units === 0 || (endsAt && endsAt <= new Date())) throw new Refusal('receipt_expired')
    if (!entry.isNew) throw new Refusal('receipt_used')
    return this.entitlements.get(userId)
  }

  async hear(store: StoreName, notification: StoreNotification): Promise<void> {
    const payment = await this.storeNamed(store).readNotification(notification)
    // A store sends a refused notification again for days.
    if (payment) await this.ledger.enter(store, payment).catch(ignoreRefusal)
  }

  private storeNamed(name: StoreName): Store {
    const store = this.stores[name]
    if (!store) throw new Refusal('unavailable', 'This server is not set up for this store.')
    return store
  }
}
