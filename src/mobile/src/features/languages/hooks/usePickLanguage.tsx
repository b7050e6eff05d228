import type { Lang } from '@hearleaf/contracts'
import { useOverlays } from '@/components/overlays/overlays'
import { type LanguageOptions, LanguageSheet } from '../components/LanguageSheet'

type Question = LanguageOptions & { title: string; value: Lang }

/** The language sheet as one step of a longer action. Cancelling gives null. */
export function usePickLanguage(): (question: Question) => Promise<Lang | null> {
  const overlays = useOverlays()
  return (question) =>
    overlays.ask<Lang | null>(null, (answer) => (
      <LanguageSheet {...question} onChoose={answer} onClose={() => answer(null)} />
    ))
}
