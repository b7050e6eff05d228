import { type ReactNode, useMemo, useState } from 'react'
import type { LocalNote } from '@/features/notes/store/local-note'
import { useNotePlayer } from '@/features/playback/hooks/useNotePlayer'
import { useFind } from '@/features/search/hooks/useFind'
import { useSpeaker } from '@/features/voice/hooks/useSpeaker'
import { type Choices, usePage } from '../hooks/usePage'
import { type Place, type Reading, ReadingContext } from '../hooks/useReading'
import { useSounding } from '../hooks/useSounding'
import { useWording } from '../hooks/useWording'
import { placeMarks } from '../utils/moments'
import { languageOf, type View } from '../utils/page'

/** A line that a search found. */
export type Hit = { view: View; key: string; query: string; atMs?: number }

function firstChoices(note: LocalNote, hit?: Hit): Choices {
  const isFormatted = note.documentVersion > 0 && !note.rawCleared
  const text = hit?.view.text ?? (isFormatted ? 'notes' : 'transcript')
  const originalTab = text === 'notes' ? 'formatted' : 'raw'
  return {
    tab: hit?.view.isTranslated ? 'translated' : originalTab,
    translatedText: hit?.view.text ?? 'notes',
    showsOriginal: false,
    isEditing: false,
    scale: null,
  }
}

type Props = { note: LocalNote; hit?: Hit; initialChoices?: Choices; children: ReactNode }

export function ReadingProvider({ note, hit, initialChoices, children }: Props): ReactNode {
  const [choices, setChoices] = useState(() => initialChoices ?? firstChoices(note, hit))
  const [places] = useState(() => new Map<string, Place>())
  const page = usePage(note, choices)
  const { view, body, transcript } = page.source
  const player = useNotePlayer(note.id, hit?.atMs)
  const speaker = useSpeaker()

  const reading: Reading = {
    ...page,
    note,
    isMedical: note.docType === 'medical' || page.document?.body?.kind === 'medical',
    textWording: useWording(languageOf(page.source)),
    marks: useMemo(() => placeMarks(note.marks, transcript.segments), [note.marks, transcript]),
    choices,
    choose: (changes) => setChoices((before) => ({ ...before, ...changes })),
    pageKey: [choices.tab, view.text, body?.kind].join(),
    places,
    player,
    speaker,
    ...useSounding(page, { player, speaker }, choices.tappedKey),
    find: useFind(page.passages, hit),
  }
  return <ReadingContext value={reading}>{children}</ReadingContext>
}
