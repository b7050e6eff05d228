import { Accounts } from '@/features/account/accounts'
import { capabilitiesQuery } from '@/features/languages/api/capabilities'
import { entitlementQuery } from '@/features/plans/api/entitlement'
import { clearScratch } from '@/services/scratch-files'
import type { Services } from '@/services/types'
import { type Core, createCore } from './core'

export type Runtime = { core: Core; accounts: Accounts }

const runtimes = new WeakMap<Services, Runtime>()

/** All that the phone has kept is read before the account opens, and so before its first screen. */
async function start({ core, accounts }: Runtime): Promise<void> {
  const { preferences, queryClient, session } = core
  const capabilities = capabilitiesQuery(core)
  await Promise.all([preferences.start(), capabilities.restore(queryClient)])
  await session.restore()
  const state = session.store.getState()
  if (state.kind === 'signedIn') await entitlementQuery(core, state.user.id).restore(queryClient)
  accounts.start()
  await Promise.all([queryClient.prefetchQuery(capabilities.options), clearScratch(core.services)])
}

/**
 * Starts the app's objects once for a device. Android unmounts `App` with its activity while a
 * recording goes on, and the next `App` has to find that recording.
 */
export function runtimeFor(services: Services): Runtime {
  const running = runtimes.get(services)
  if (running) return running
  const core = createCore(services)
  const runtime = { core, accounts: new Accounts(core) }
  runtimes.set(services, runtime)
  start(runtime).catch((error) => services.crashes.report(error))
  return runtime
}
