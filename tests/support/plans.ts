import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'

export const entitlementOf = async (account) => (await account.get('/me/entitlement')).body

/** "lite 300": the plan, and the listen minutes that are left. */
export async function standingOf(account) {
  const { plan, listenMinutesLeft } = await entitlementOf(account)
  return `${plan} ${listenMinutesLeft}`
}

export const spendMinutes = (server, { user }, minutes) =>
  server.app.get(EntitlementsService).spend(user.id, 'listenMinutes', minutes)
