import type { Account } from '@/features/account/account'
import type { LocalNote } from '@/features/notes/store/local-note'
import { isBehind } from '@/features/notes/store/note-part'
import { bestLines, foldLines } from '../utils/matches'
import { fold, holdsTerm, type Term } from '../utils/terms'
import { type NoteLine, readNoteLines } from './note-lines'
import { notesWith, searchPart } from './search-index'

/** About one screen of results, counted in rows. */
const ROWS_PER_PAGE = 12
const HITS_PER_NOTE = 3

export type NoteResult = { note: LocalNote; hits: NoteLine[]; hitCount: number }

/** `rest` holds the notes that may match too, and have not been read yet. */
export type ResultPage = { results: NoteResult[]; rest: LocalNote[] }

/** Notes named for the query come first, and then the newest. */
async function findCandidates(account: Account, terms: readonly Term[]): Promise<LocalNote[]> {
  const holders = await account.database.read((sql) =>
    Promise.all(terms.map((term) => notesWith(sql, term)))
  )
  const notes = account.notes.store.getState()
  const titles = foldLines(notes.map((note) => note.title))
  const isUnindexed = (note: LocalNote): boolean =>
    note.transcription === 'pending' ||
    isBehind(note, searchPart) ||
    account.outbox.hasRequests(note.id)

  const named: LocalNote[] = []
  const others: LocalNote[] = []
  for (const [place, note] of notes.entries()) {
    const inTitle = terms.map((term) => holdsTerm(titles[place]!, term))
    const hasAll = holders.every((ids, term) => inTitle[term] || ids.has(note.id))
    if (inTitle.every(Boolean)) named.push(note)
    else if (hasAll || isUnindexed(note)) others.push(note)
  }
  return [...named, ...others]
}

/** A line of the notes, or a translation, adds nothing to a hit in the speech that it came from. */
function onePerMoment(lines: NoteLine[]): NoteLine[] {
  const byMoment = new Map<number | string, NoteLine>()
  for (const line of lines) {
    const moment = line.atMs ?? line.key
    if (!byMoment.has(moment)) byMoment.set(moment, line)
  }
  return [...byMoment.values()]
}

async function searchNote(
  account: Account,
  note: LocalNote,
  terms: readonly Term[]
): Promise<NoteResult | null> {
  const lines = await readNoteLines(account, note)
  const folded = foldLines(lines.map((line) => line.text))
  const inText = terms.filter((term) => folded.some((line) => holdsTerm(line, term)))
  const title = fold(note.title)
  if (!terms.every((term) => inText.includes(term) || holdsTerm(title, term))) return null
  const hits = onePerMoment(bestLines(folded, inText).map((place) => lines[place]!))
  return { note, hits: hits.slice(0, HITS_PER_NOTE), hitCount: hits.length }
}

/** The index names the notes that hold every term. Only those about to be shown are then read. */
export async function searchNotes(
  account: Account,
  terms: readonly Term[],
  unread: readonly LocalNote[] | null = null
): Promise<ResultPage> {
  const rest = [...(unread ?? (await findCandidates(account, terms)))]
  const results: NoteResult[] = []
  let rows = 0
  while (rows < ROWS_PER_PAGE && rest.length > 0) {
    const result = await searchNote(account, rest.shift()!, terms)
    if (!result) continue
    results.push(result)
    rows += 1 + result.hits.length
  }
  return { results, rest }
}
