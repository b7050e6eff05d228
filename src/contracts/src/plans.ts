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
} as const
