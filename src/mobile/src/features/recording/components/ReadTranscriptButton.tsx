import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTranscript } from '@/features/notes/hooks/useTranscript'
import type { LocalNote } from '@/features/notes/store/local-note'
import { ReadScreenButton, type ScreenLine } from '@/features/voice/components/ReadScreenButton'
import { isTranslated } from '../hooks/useLiveTranslation'

/** Reads the text so far, in its translation where that is shown. */
export function ReadTranscriptButton({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const spoken = useTranscript(note)?.lines.filter(({ kind }) => kind === 'speech') ?? []
  const notices =
    note.docType === 'medical' ? [t('notes.medical.draft'), t('notes.medical.notARecord')] : []
  const lines = (): ScreenLine[] =>
    spoken.map(({ text, translated }) =>
      translated && isTranslated(note)
        ? { text: translated, lang: note.targetLang }
        : { text, lang: note.sourceLang }
    )
  return <ReadScreenButton disabled={spoken.length === 0} lines={() => [...notices, ...lines()]} />
}
