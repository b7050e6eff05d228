import * as z from 'zod'
import { countSchema, idSchema, timestampSchema } from './fields'

export const planSchema = z.enum(['free', 'lite', 'plus', 'voicepro', 'heavy'])
export type Plan = z.infer<typeof planSchema>

export const ALLOWANCES = [
  'listenMinutes',
  'translations',
  'formatRuns',
  'premiumVoiceChars',
] as const
export type Allowance = (typeof ALLOWANCES)[number]

const amountsSchema = z.record(z.enum(ALLOWANCES), countSchema)
export type Amounts = z.infer<typeof amountsSchema>

const amounts = (
  listenMinutes: number,
  translations: number,
  formatRuns: number,
  premiumVoiceChars: number
): Amounts => ({ listenMinutes, translations, formatRuns, premiumVoiceChars })

export const PLANS: Record<Plan, { monthly: Amounts; hostsRooms: boolean; myVoice: boolean }> = {
  free: { monthly: amounts(30, 50, 0, 0), hostsRooms: false, myVoice: false },
  lite: { monthly: amounts(300, 500, 10, 20_000), hostsRooms: true, myVoice: false },
  plus: { monthly: amounts(1200, 2000, 50, 100_000), hostsRooms: true, myVoice: false },
  voicepro: { monthly: amounts(1200, 5000, 50, 500_000), hostsRooms: true, myVoice: true },
  heavy: { monthly: amounts(6000, 20_000, 200, 1_000_000), hostsRooms: true, myVoice: true },
}

/** What one pack of each allowance holds. Packs do not expire. */
export const PACK_SIZES: Amounts = amounts(300, 1000, 20, 100_000)

export const NO_AMOUNTS: Amounts = amounts(0, 0, 0, 0)

export const LOW_LISTEN_MINUTES = 5

/** The app's bundle id and package name in the stores. */
export const APP_ID = 'app.hearleaf'

/** What is on sale, by its id in both stores. Plans go from the smallest to the largest. */
export const PRODUCTS = {
  'plan.lite': { kind: 'plan', plan: 'lite' },
  'plan.plus': { kind: 'plan', plan: 'plus' },
  'plan.voicepro': { kind: 'plan', plan: 'voicepro' },
  'plan.heavy': { kind: 'plan', plan: 'heavy' },
  'pack.minutes': { kind: 'pack', allowance: 'listenMinutes' },
  'pack.translations': { kind: 'pack', allowance: 'translations' },
  'pack.formatting': { kind: 'pack', allowance: 'formatRuns' },
  'pack.voice': { kind: 'pack', allowance: 'premiumVoiceChars' },
} as const
export type ProductId = keyof typeof PRODUCTS

export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[]

export const isProductId = (id: unknown): id is ProductId => PRODUCT_IDS.includes(id as ProductId)

export const rankOf = (id: ProductId): number => PRODUCT_IDS.indexOf(id)

export const storeNameSchema = z.enum(['apple', 'google'])
export type StoreName = z.infer<typeof storeNameSchema>

/** `GET /stores`: those whose receipts this server can check. */
export const storeListSchema = z.object({ stores: z.array(storeNameSchema) })
export type StoreList = z.infer<typeof storeListSchema>

/** `POST /me/purchases`. The proof is Apple's signed transaction, or Google's purchase token. */
export const receiptSchema = z.object({
  store: storeNameSchema,
  productId: z.enum(PRODUCT_IDS),
  proof: z.string().min(1).max(20_000),
})
export type Receipt = z.infer<typeof receiptSchema>

const subscriptionSchema = z.object({
  store: storeNameSchema,
  /** What happens at the period's end. `overdue` is the store's grace after a failed payment. */
  renewal: z.enum(['renews', 'ends', 'overdue']),
})
export type Subscription = z.infer<typeof subscriptionSchema>

export const entitlementSchema = z.object({
  userId: idSchema,
  plan: planSchema,
  listenMinutesLeft: countSchema,
  translationsLeft: countSchema,
  formatRunsLeft: countSchema,
  premiumVoiceCharsLeft: countSchema,
  /** The part of each figure above that comes from packs. */
  packs: amountsSchema,
  /** When the monthly allowances reset. */
  periodEnd: timestampSchema,
  subscription: subscriptionSchema.optional(),
})
export type Entitlement = z.infer<typeof entitlementSchema>

export const canFormat = ({ plan, formatRunsLeft }: Entitlement): boolean =>
  plan !== 'free' && formatRunsLeft > 0

export const PLAN_ERRORS = {
  plan_required: [402, 'This needs a paid plan.'],
  out_of_minutes: [402, 'No listen minutes are left.'],
  out_of_translations: [402, 'No translations are left.'],
  out_of_format_runs: [402, 'No AI formatting runs are left.'],
  out_of_voice: [402, 'No premium voice characters are left.'],
  storage_full: [402, 'The free plan keeps up to 20 GB of audio. Delete notes, or choose a plan.'],
  receipt_invalid: [422, 'The store does not confirm this receipt.'],
  receipt_pending: [409, 'This purchase is not paid for yet.'],
  receipt_used: [409, 'This receipt has been counted already.'],
  receipt_expired: [410, 'This purchase has ended, or was refunded.'],
  receipt_other_account: [403, 'This purchase belongs to another account.'],
} as const
