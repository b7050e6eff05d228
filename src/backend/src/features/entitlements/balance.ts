import { type Allowance, type Entitlement, NO_AMOUNTS, PLANS } from '@hearleaf/contracts'
import { addMonths } from 'date-fns/addMonths'
import type { Balance } from './entitlements.table'

export type PaidPeriod = Pick<Balance, 'plan' | 'periodEnd' | 'subscription'>

const FREE_MONTH = { plan: 'free', subscription: null, used: NO_AMOUNTS } as const

export function openingBalance(userId: string, now: Date): Balance {
  return { userId, ...FREE_MONTH, periodEnd: addMonths(now, 1), packs: NO_AMOUNTS }
}

/** Past its period, a balance starts the free month that holds `now`. Packs stay. */
export function balanceAt(balance: Balance, now: Date): Balance {
  if (now < balance.periodEnd) return balance
  return balanceAt({ ...balance, ...FREE_MONTH, periodEnd: addMonths(balance.periodEnd, 1) }, now)
}

const monthlyLeft = ({ plan, used }: Balance, allowance: Allowance): number =>
  Math.max(0, PLANS[plan].monthly[allowance] - used[allowance])

export const leftOf = (balance: Balance, allowance: Allowance): number =>
  monthlyLeft(balance, allowance) + balance.packs[allowance]

/** Spends the monthly allowance first, then packs. The amount must not exceed what is left. */
export function afterSpending(balance: Balance, allowance: Allowance, amount: number): Balance {
  const monthly = Math.min(amount, monthlyLeft(balance, allowance))
  return {
    ...balance,
    used: { ...balance.used, [allowance]: balance.used[allowance] + monthly },
    packs: { ...balance.packs, [allowance]: balance.packs[allowance] - (amount - monthly) },
  }
}

export function toEntitlement(balance: Balance): Entitlement {
  return {
    userId: balance.userId,
    plan: balance.plan,
    listenMinutesLeft: leftOf(balance, 'listenMinutes'),
    translationsLeft: leftOf(balance, 'translations'),
    formatRunsLeft: leftOf(balance, 'formatRuns'),
    premiumVoiceCharsLeft: leftOf(balance, 'premiumVoiceChars'),
    packs: balance.packs,
    periodEnd: balance.periodEnd.toISOString(),
    subscription: balance.subscription ?? undefined,
  }
}
