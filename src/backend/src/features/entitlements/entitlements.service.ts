import {
  type Allowance,
  type Entitlement,
  type ErrorCode,
  NO_AMOUNTS,
  type Plan,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { isEqual } from 'date-fns/isEqual'
import { Database } from '@/database/database'
import { Refusal } from '@/http/refusal'
import { UserEvents } from '@/realtime/user-events'
import {
  afterSpending,
  balanceAt,
  leftOf,
  openingBalance,
  type PaidPeriod,
  toEntitlement,
} from './balance'
import { EntitlementsRepository } from './entitlements.repository'
import type { Balance } from './entitlements.table'

const SPENT: Record<Allowance, ErrorCode> = {
  listenMinutes: 'out_of_minutes',
  translations: 'out_of_translations',
  formatRuns: 'out_of_format_runs',
  premiumVoiceChars: 'out_of_voice',
}

/**
 * Paid work calls `require` first, and `spend` in the transaction that stores its result. So a
 * failure costs nothing, and requests side by side cannot overdraw.
 */
@Injectable()
export class EntitlementsService {
  constructor(
    private readonly balances: EntitlementsRepository,
    private readonly database: Database,
    private readonly userEvents: UserEvents
  ) {}

  async get(userId: string): Promise<Entitlement> {
    const now = new Date()
    const stored =
      (await this.balances.find(userId)) ?? (await this.balances.lock(openingBalance(userId, now)))
    return toEntitlement(balanceAt(stored, now))
  }

  async require(userId: string, allowance: Allowance, amount: number): Promise<void> {
    const entitlement = await this.get(userId)
    if (entitlement[`${allowance}Left`] < amount) throw new Refusal(SPENT[allowance])
  }

  /** Spends all of the amount, or refuses. */
  async spend(userId: string, allowance: Allowance, amount: number): Promise<void> {
    if (amount === 0) return
    await this.change(userId, (balance) => {
      if (leftOf(balance, allowance) < amount) throw new Refusal(SPENT[allowance])
      return afterSpending(balance, allowance, amount)
    })
  }

  /** Grants a period of a plan that no store bills, with its monthly allowances whole. */
  startPeriod(userId: string, plan: Plan, periodEnd: Date): Promise<void> {
    return this.change(userId, (balance) => ({ ...balance, plan, periodEnd, used: NO_AMOUNTS }))
  }

  /** Only a new payment, for a new period, refills the monthly allowances. */
  followSubscription(
    userId: string,
    period: PaidPeriod,
    { isNewPayment }: { isNewPayment: boolean }
  ): Promise<void> {
    return this.change(userId, (balance) => {
      const isSamePeriod =
        balance.plan === period.plan && isEqual(balance.periodEnd, period.periodEnd)
      const used = isNewPayment && !isSamePeriod ? NO_AMOUNTS : balance.used
      return { ...balance, ...period, used }
    })
  }

  endSubscription(userId: string): Promise<void> {
    return this.change(userId, (balance) =>
      balance.subscription ? { ...balance, periodEnd: new Date() } : balance
    )
  }

  /** A negative amount takes a refunded pack back, as far as it is unspent. */
  changePack(userId: string, allowance: Allowance, amount: number): Promise<void> {
    return this.change(userId, (balance) => ({
      ...balance,
      packs: { ...balance.packs, [allowance]: Math.max(0, balance.packs[allowance] + amount) },
    }))
  }

  private change(userId: string, update: (balance: Balance) => Balance): Promise<void> {
    return this.database.transaction(async () => {
      const now = new Date()
      const stored = await this.balances.lock(openingBalance(userId, now))
      await this.balances.save(update(balanceAt(stored, now)))
      await this.userEvents.markStale(userId, 'entitlement')
    })
  }
}
