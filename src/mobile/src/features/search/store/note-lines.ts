import {
  type DocumentBody,
  type Lang,
  listsOf,
  type Segment,
  translatedBody,
} from '@hearleaf/contracts'
import type { Account } from '@/features/account/account'
import { readDocument } from '@/features/documents/store/held-document'
import { toLocalDocument } from '@/features/documents/store/local-document'
import type { LocalNote } from '@/features/notes/store/local-note'
import { readSegments } from '@/features/notes/store/segments-part'
import { readTranslation } from '@/features/notes/store/translation-part'
import type { View } from '@/features/reading/utils/page'
import { segmentKey } from '@/features/reading/utils/spoken-passages'

/** The fields of a document's line that hold what a reader sees, in reading order. */
const SHOWN_FIELDS = ['heading', 'term', 'qty', 'text', 'task', 'item', 'owner', 'due']

/** A line that can be found, with all that it takes to open its note there. */
export type NoteLine = { view: View; key: string; text: string; lang: Lang; atMs?: number }

function documentLines(body: DocumentBody, spoken: Segment[]): Omit<NoteLine, 'view' | 'lang'>[] {
  const starts = new Map<unknown, number>(spoken.map(({ index, startMs }) => [index, startMs]))
  return [...listsOf(body).values()].flat().map((entry) => ({
    key: entry.id,
    text: SHOWN_FIELDS.flatMap((field) => entry[field] ?? []).join(' · '),
    atMs: starts.get(Array.isArray(entry.sources) ? entry.sources[0] : entry.startIndex),
  }))
}

/** All the text that the phone holds of a note: its transcript, its notes and their translations. */
export async function readNoteLines(account: Account, note: LocalNote): Promise<NoteLine[]> {
  const [spoken, held, translation] = await account.database.read((sql) =>
    Promise.all([
      readSegments(sql, note.id),
      readDocument(sql, note.id),
      readTranslation(sql, note.id),
    ])
  )
  const { body } = toLocalDocument(note, held, account.outbox.entriesOf(note.id))

  const linesIn = (lang: Lang, isTranslated: boolean, notes: DocumentBody | null): NoteLine[] => [
    ...spoken.map(({ index, startMs: atMs, text, translated }) => ({
      view: { text: 'transcript', isTranslated } as const,
      key: segmentKey(index),
      text: isTranslated ? (translated ?? '') : text,
      lang,
      atMs,
    })),
    ...(notes ? documentLines(notes, spoken) : []).map((line) => ({
      ...line,
      view: { text: 'notes', isTranslated } as const,
      lang,
    })),
  ]
  const originals = linesIn(note.sourceLang, false, body)
  if (!note.translate || translation?.lang !== note.targetLang) return originals
  const translated = body && translatedBody(body, translation.document)
  return [...originals, ...linesIn(translation.lang, true, translated)]
}
