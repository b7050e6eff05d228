import type { Lang, NoteProgress } from '@hearleaf/contracts'

/** `targetLang` is null where there is no translated column. */
export type Columns = { sourceLang: Lang; targetLang: Lang | null }

export function targetLangOf(note: NoteProgress): Lang | null {
  const hasTranslations = note.translate || note.translationQuality !== null
  return hasTranslations && note.targetLang !== note.sourceLang ? note.targetLang : null
}
