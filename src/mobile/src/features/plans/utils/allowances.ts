import { type Allowance, canFormat, type Entitlement, PLANS } from '@hearleaf/contracts'

const PAID_FEATURES = {
  format: canFormat,
  hostRooms: ({ plan }) => PLANS[plan].hostsRooms,
  premiumVoice: ({ premiumVoiceCharsLeft }) => premiumVoiceCharsLeft > 0,
  myVoice: ({ plan }) => PLANS[plan].myVoice,
} satisfies Record<string, (entitlement: Entitlement) => boolean>

export type PaidFeature = keyof typeof PAID_FEATURES

export const allows = (entitlement: Entitlement, feature: PaidFeature): boolean =>
  PAID_FEATURES[feature](entitlement)

export type Usage = { left: number; total: number }

/** `total` is the month's allowance, together with what remains of packs. */
export function usageOf(entitlement: Entitlement, allowance: Allowance): Usage {
  return {
    left: entitlement[`${allowance}Left`],
    total: PLANS[entitlement.plan].monthly[allowance] + entitlement.packs[allowance],
  }
}
