import type { Capabilities, Entitlement, ServerVoice } from '@hearleaf/contracts'
import type { Core } from '@/core/core'
import { capabilitiesQuery } from '@/features/languages/api/capabilities'
import { entitlementQuery } from '@/features/plans/api/entitlement'
import { allows } from '@/features/plans/utils/allowances'
import { ServerVoices } from '../store/server-voices'
import type { Speech } from '../store/speaker'

/** After so long, the device's voice serves better than more silence. */
const PATIENCE_MS = 8000

function chooseVoice(core: Core, userId: string, { lang, isOwn }: Speech): ServerVoice | null {
  const { preferences, connection, queryClient } = core
  const { voicePref } = preferences.store.getState()
  if (voicePref === 'standard' || !connection.store.getState().online) return null
  const entitlement = queryClient.getQueryData<Entitlement>(
    entitlementQuery(core, userId).options.queryKey
  )
  const voices = queryClient.getQueryData<Capabilities>(
    capabilitiesQuery(core).options.queryKey
  )?.voices
  if (!entitlement || !voices || !allows(entitlement, 'premiumVoice')) return null
  const wantsOwn = voicePref === 'myvoice' && isOwn && allows(entitlement, 'myVoice')
  if (wantsOwn && voices.myvoice.includes(lang)) return 'myvoice'
  return voices.premium.includes(lang) ? 'premium' : null
}

export const serverVoicesOf = (core: Core, userId: string): ServerVoices =>
  new ServerVoices({
    services: core.services,
    choose: (speech) => chooseVoice(core, userId, speech),
    fetchWav: (request, signal) =>
      core.session
        .apiFor(userId)
        .postForAudio('/voices/speech', request, { signal, timeoutMs: PATIENCE_MS }),
  })
