import { createContext, use } from 'react'
import type { LocalNote } from '@/features/notes/store/local-note'
import type { NotePlayer } from '@/features/playback/store/note-player'
import type { Find } from '@/features/search/hooks/useFind'
import type { Speaker } from '@/features/voice/store/speaker'
import type { PlacedMark } from '../utils/moments'
import type { Wording } from '../utils/passage'
import type { Choices, Page } from './usePage'
import type { Sounding } from './useSounding'

/** The first row in view on a page, and how many cues the player had had by then. */
export type Place = { key: string; cues: number }

/** The open note, as every part of its screen needs it. */
export type Reading = Page &
  Sounding & {
    note: LocalNote
    isMedical: boolean
    /** For what leaves the screen, whose headings are in the language of its text. */
    textWording: Wording
    marks: readonly PlacedMark[]
    choices: Choices
    choose(changes: Partial<Choices>): void
    /** Names the page on show. `places` keeps the reader's place on each. */
    pageKey: string
    places: Map<string, Place>
    player: NotePlayer
    speaker: Speaker
    find: Find
  }

export const ReadingContext = createContext<Reading | null>(null)

export function useReading(): Reading {
  const reading = use(ReadingContext)
  if (!reading) throw new Error('useReading is used outside an open note')
  return reading
}
