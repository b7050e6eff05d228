import {
  idSchema,
  PACK_SIZES,
  PRODUCTS,
  rankOf,
  type StoreName,
  type User,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Settings } from '@/config/settings'
import { Database } from '@/database/database'
import type { PaidPeriod } from '@/features/entitlements/balance'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { UsersService } from '@/features/users/users.service'
import { Refusal } from '@/http/refusal'
import type { Payment } from '@/stores/store'
import { PurchasesRepository } from './purchases.repository'
import type { Purchase } from './purchases.table'

type Entry = { purchase: Purchase; isNew: boolean }

function toPeriod({ store, productId, endsAt, renewal }: Purchase): PaidPeriod | undefined {
  const product = PRODUCTS[productId]
  if (product.kind !== 'plan' || !endsAt || !renewal) return undefined
  return { plan: product.plan, periodEnd: endsAt, subscription: { store, renewal } }
}

/** Keeps entitlements in step with payments, however often and in whatever order they are reported. */
@Injectable()
export class LedgerService {
  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly entitlements: EntitlementsService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly settings: Settings
  ) {}

  /** Refuses a payment that is nobody's here, or not the claimant's. */
  enter(store: StoreName, payment: Payment, claimantId?: string): Promise<Entry> {
    const { buyerId, isTest, ...report } = payment
    const subscriptionIds = [report.subscriptionId, report.replacedId].flatMap((id) => id ?? [])
    return this.database.transaction(async () => {
      await this.purchases.lockAll()
      const before = await this.purchases.find(store, report.id)
      const payers = await this.purchases.payersOf(store, subscriptionIds)
      // A plan bought outside the app names nobody. A pack must, or a new account could reuse it.
      const unnamed = report.subscriptionId && (payers[0] ?? claimantId)
      const buyer = await this.existingUser(before?.userId ?? buyerId ?? unnamed)
      if (!buyer || buyer.id !== (claimantId ?? buyer.id))
        throw new Refusal('receipt_other_account')
      if (isTest) this.requireTester(buyer)
      const userId = buyer.id
      if (before && before.reportedAt >= report.reportedAt)
        return { purchase: before, isNew: false }

      const purchase = await this.purchases.save({ ...report, store, userId })
      const entry = { purchase, isNew: !before }
      const product = PRODUCTS[purchase.productId]
      if (product.kind === 'pack') {
        const amount = (purchase.units - (before?.units ?? 0)) * PACK_SIZES[product.allowance]
        await this.entitlements.changePack(userId, product.allowance, amount)
      } else {
        for (const payerId of new Set([userId, ...payers])) await this.settlePlan(payerId, entry)
      }
      return entry
    })
  }

  async historyOf(userId: string): Promise<object[]> {
    const purchases = await this.purchases.ofUser(userId)
    return purchases.map(({ store, productId, units, paidAt, endsAt }) => ({
      store,
      productId,
      units,
      paidAt,
      endsAt,
    }))
  }

  private async existingUser(named: string | undefined): Promise<User | undefined> {
    const { data: id } = idSchema.safeParse(named)
    return id ? this.users.findBy('id', id) : undefined
  }

  private requireTester({ email }: User): void {
    if (this.settings.storeTesters.some((tester) => tester === email || tester === '*')) return
    throw new Refusal('receipt_invalid', "Test purchases count only for this server's testers.")
  }

  private async settlePlan(userId: string, { purchase, isNew }: Entry): Promise<void> {
    const running = await this.purchases.runningPeriods(userId)
    const [largest] = running.sort((a, b) => rankOf(b.productId) - rankOf(a.productId))
    const period = largest && toPeriod(largest)
    if (!period) return this.entitlements.endSubscription(userId)
    const isNewPayment = isNew && largest.id === purchase.id
    await this.entitlements.followSubscription(userId, period, { isNewPayment })
  }
}
