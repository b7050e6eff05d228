import type { NoteTranslation, RecipeScale } from '@hearleaf/contracts'
import { useMemo } from 'react'
import { useOnline } from '@/core/context'
import { useDocument } from '@/features/documents/hooks/useDocument'
import type { LocalDocument } from '@/features/documents/store/local-document'
import { useNoteTranslation } from '@/features/notes/hooks/useNoteTranslation'
import { NO_TEXT, useTranscript } from '@/features/notes/hooks/useTranscript'
import type { LocalNote } from '@/features/notes/store/local-note'
import { type Scaling, scalingOf } from '@/features/recipe/utils/scale-steps'
import { isTranslated, useTranslationOffer } from '@/features/recording/hooks/useLiveTranslation'
import { type PagePassage, type PageSource, writePage } from '../utils/page'
import { useWording } from './useWording'

export const TABS = ['raw', 'formatted', 'translated'] as const

/** What the reader has chosen to see of a note. */
export type Choices = {
  tab: (typeof TABS)[number]
  translatedText: 'notes' | 'transcript'
  showsOriginal: boolean
  isEditing: boolean
  /** The line that was last tapped. Several can rest on the same words, and this one is meant. */
  tappedKey?: string
  scale: RecipeScale | null
}

export type Page = {
  isLoading: boolean
  document: LocalDocument | undefined
  scaling: Scaling | null
  translationStatus: NoteTranslation['status']
  /** Whether the missing translations are on their way. */
  isTranslating: boolean
  source: PageSource
  passages: readonly PagePassage[]
}

function useTranslationStatus(
  note: LocalNote,
  document?: LocalDocument
): NoteTranslation['status'] {
  const held = useNoteTranslation(note)?.status
  const offer = useTranslationOffer(note)
  if (held === 'done' && document?.hasUnsentEdits) return 'pending'
  return held ?? (offer === 'none' ? 'unsupported' : 'pending')
}

export function usePage(note: LocalNote, choices: Choices): Page {
  const wording = useWording()
  const transcript = useTranscript(note)
  const document = useDocument(note)
  const translatedTexts = useNoteTranslation(note)?.document
  const translationStatus = useTranslationStatus(note, document)
  const isTranslating = useOnline() && translationStatus === 'pending'
  const { sourceLang: lang, title } = note
  const { tab, translatedText, scale } = choices
  const body = tab === 'raw' ? null : (document?.body ?? null)
  const isEditing = choices.isEditing && tab === 'formatted' && body !== null
  const isLoading = !transcript || (tab !== 'raw' && !document)
  const targetLang = isTranslated(note) ? note.targetLang : null

  const scaling = useMemo(
    () => (body?.kind === 'recipe' ? scalingOf({ body, lang }, scale) : null),
    [body, lang, scale]
  )

  const source = useMemo((): PageSource => {
    const showsNotes = tab === 'formatted' || (body !== null && translatedText === 'notes')
    return {
      view: { text: showsNotes ? 'notes' : 'transcript', isTranslated: tab === 'translated' },
      lang,
      transcript: transcript ?? NO_TEXT,
      body,
      translation:
        targetLang && translatedTexts ? { lang: targetLang, document: translatedTexts } : null,
      scale: scaling?.scale ?? null,
      isEditing,
    }
  }, [tab, translatedText, lang, transcript, body, targetLang, translatedTexts, scaling, isEditing])

  const passages = useMemo(() => {
    if (isLoading || (source.view.isTranslated && !targetLang)) return []
    const repeatsTitle = ({ key, text }: PagePassage): boolean =>
      key === 'title' && text === title && !source.isEditing
    return writePage(source, wording).filter((passage) => !repeatsTitle(passage))
  }, [isLoading, source, targetLang, title, wording])

  return { isLoading, document, scaling, translationStatus, isTranslating, source, passages }
}
