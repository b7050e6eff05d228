import type { Note, TranslationQuality } from '@hearleaf/contracts'
import type { Urgency } from '@/engines/engine'
import type { Piece } from './pieces'

/** A transcript that is further behind its audio is catching up, and needs the cores itself. */
const CAUGHT_UP_MS = 60_000
/** What a live reader still has on screen. */
const FRESH_MS = 60_000

export const wantsTranslation = (note: Note): boolean =>
  note.translate && note.sourceLang !== note.targetLang

/** A basic translation can get the meaning wrong, so a medical note never has one. */
export const suits = (note: Note, quality?: TranslationQuality): quality is TranslationQuality =>
  quality === 'full' || (quality === 'basic' && note.docType !== 'medical')

/** All of a note's settings that its translation depends on. */
export const orderOf = (note: Note): string =>
  wantsTranslation(note) ? [note.sourceLang, note.targetLang, suits(note, 'basic')].join() : 'off'

export function urgencyOf(note: Note): Urgency {
  const isBehind = note.audioMs - note.transcribedMs > CAUGHT_UP_MS
  if (isBehind && note.transcription === 'pending') return 'wording'
  return note.state === 'stopped' ? 'backlog' : 'liveTranslation'
}

/** What is being said goes first, then the document, and then the rest of the transcript. */
export function rankOf(piece: Piece, note: Note): number {
  if (piece.kind !== 'segment') return 1
  const isFresh = note.state !== 'stopped' && piece.segment.endMs > note.transcribedMs - FRESH_MS
  return isFresh ? 0 : 2
}
