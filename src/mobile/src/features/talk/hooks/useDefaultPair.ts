import { type Lang, qualityFor } from '@hearleaf/contracts'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useCapabilities } from '@/features/languages/api/capabilities'
import type { LanguagePair } from '@/features/languages/components/LanguagePairChip'

const WIDELY_SPOKEN: Lang[] = ['en', 'es', 'fr', 'de']

/** The user's own language, and a common one that this server translates it into. */
export function useDefaultPair(): LanguagePair {
  const [{ nativeLang }] = usePreferences()
  const offers = useCapabilities()?.translation ?? []
  const others = WIDELY_SPOKEN.filter((lang) => lang !== nativeLang)
  const offered = others.find((lang) => qualityFor(offers, nativeLang, lang))
  return { sourceLang: nativeLang, targetLang: offered ?? others[0]! }
}
