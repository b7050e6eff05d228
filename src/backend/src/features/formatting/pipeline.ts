import { isDeepStrictEqual } from 'node:util'
import {
  type DocType,
  type DocumentBody,
  type FormatProgress,
  type Lang,
  sizeOf,
} from '@hearleaf/contracts'
import type { WordingEngine } from '@/engines/wording/wording-engine'
import { Refusal } from '@/http/refusal'
import type { DocumentType, Passage } from './document-type'
import { DOCUMENT_TYPES } from './document-types'
import type { Transcript } from './transcript'
import { wordPassage } from './wording/word-passage'

const FEWEST_WORDS = 5

export type FoundDocument<Work = Passage<DocumentBody>> = {
  body: DocumentBody
  passages: Work[]
  /** False where only the model can fill the body, so it is worth nothing until it has. */
  standsAlone: boolean
}

/** A document on its way through its passages. */
export type Draft = { body: DocumentBody; worded: boolean; progress: FormatProgress }

const typeOf = (docType: DocType): DocumentType<DocumentBody> => DOCUMENT_TYPES[docType]

export function hasFinder(docType: DocType, lang: Lang): boolean {
  const { languages } = typeOf(docType)
  return languages === 'any' || languages.includes(lang)
}

export function requireContent(body: DocumentBody): void {
  const code = typeOf(body.kind).refusalOf?.(body)
  if (code) throw new Refusal(code)
}

/** Finds the document in the speakers' own words, with what is left for a model. Or refuses. */
export function findDocument(
  transcript: Transcript,
  docType: DocType,
  hasModel: boolean
): FoundDocument {
  if (sizeOf(transcript.sentences) < FEWEST_WORDS) throw new Refusal('not_enough_speech')
  const standsAlone = hasFinder(docType, transcript.lang)
  if (!standsAlone && !hasModel) throw new Refusal('format_language_unsupported')

  const { body, passages } = typeOf(docType).find(transcript)
  if (standsAlone) requireContent(body)
  // A rewording cannot be checked in a language whose negations we do not know.
  const checkable = passages.filter(({ kind }) => kind === 'read' || transcript.lexicon.vocabulary)
  return { body, passages: hasModel ? checkable : [], standsAlone }
}

export const firstDraft = ({ body, passages }: FoundDocument<unknown>): Draft => ({
  body,
  worded: false,
  progress: { total: passages.length, done: 0, failed: 0 },
})

/** Counts one more passage as done. Without a revised body it failed, and its quotes stand. */
export function advance({ body, worded, progress }: Draft, revised?: DocumentBody): Draft {
  return {
    body: revised ?? body,
    worded: worded || !isDeepStrictEqual(revised ?? body, body),
    progress: {
      ...progress,
      done: progress.done + 1,
      failed: progress.failed + (revised ? 0 : 1),
    },
  }
}

/** Find, word and check in one go, where no job is needed to keep the progress. */
export async function formatTranscript(
  transcript: Transcript,
  docType: DocType,
  engine: WordingEngine
): Promise<Draft> {
  const found = findDocument(transcript, docType, engine.status().state === 'ready')
  const demand = { urgency: 'wording', userId: 'server' } as const
  let draft = firstDraft(found)
  for (const passage of found.passages) {
    const revision = await wordPassage(passage, transcript.lexicon, engine, demand).catch(
      () => null
    )
    draft = advance(draft, revision?.(draft.body))
  }
  requireContent(draft.body)
  return draft
}
