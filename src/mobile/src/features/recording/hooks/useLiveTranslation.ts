import { qualityFor, type TranslationQuality } from '@hearleaf/contracts'
import { useOnline } from '@/core/context'
import { useCapabilities } from '@/features/languages/api/capabilities'
import { useNoteTranslation } from '@/features/notes/hooks/useNoteTranslation'
import type { LocalNote, NoteSetup } from '@/features/notes/store/local-note'

export const isTranslated = ({ translate, sourceLang, targetLang }: NoteSetup): boolean =>
  translate && sourceLang !== targetLang

/** How well the server would translate this note. Undefined while that is unknown, or needless. */
export function useTranslationOffer(setup: NoteSetup): TranslationQuality | 'none' | undefined {
  const capabilities = useCapabilities()
  if (!capabilities || setup.sourceLang === setup.targetLang) return undefined
  const quality = qualityFor(capabilities.translation, setup.sourceLang, setup.targetLang)
  return !quality || (quality === 'basic' && setup.docType === 'medical') ? 'none' : quality
}

export function useLiveTranslation(note: LocalNote): 'off' | 'running' | 'waiting' | 'failed' {
  const isOnline = useOnline()
  const offer = useTranslationOffer(note)
  const status = useNoteTranslation(note)?.status
  if (!isTranslated(note) || offer === 'none' || status === 'unsupported') return 'off'
  if (!isOnline) return 'waiting'
  return status === 'failed' ? 'failed' : 'running'
}
