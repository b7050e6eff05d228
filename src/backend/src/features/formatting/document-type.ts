import type { DocumentBody, DocumentErrorCode, Lang } from '@hearleaf/contracts'
import type { Sentence, Transcript } from './transcript'

/** A line that the model wrote and the check passed, with the sentences that support it. */
export type WrittenLine = { text: string; sources: number[]; sentences: Sentence[] }

/** Asks the model to make one quoted line read well. A line that fails the check changes nothing. */
export type Rewording = {
  kind: 'reword'
  lineId: string
  quote: string
  /** Only the sentences that this line rests on, so that it can borrow from no other item. */
  sentences: readonly Sentence[]
  instructions: string
  /** A further check of the type's own. */
  accepts?(text: string): boolean
}

/** Asks the model to read a stretch of speech and write lists of lines about it. */
export type Reading<Body> = {
  kind: 'read'
  sentences: readonly Sentence[]
  instructions: string
  /** The name of each list, with the most lines that it may hold. */
  lists: Record<string, number>
  /** Those lists whose lines name the whole stretch and claim nothing, such as a heading. */
  labels?: readonly string[]
  /** `body` holds the user's edits, which must stay. */
  apply(body: Body, written: Record<string, WrittenLine[]>): Body
}

export type Passage<Body> = Rewording | Reading<Body>

export type Found<Body> = { body: Body; passages: Passage<Body>[] }

export type DocumentType<Body extends DocumentBody> = {
  /** Where its finder has data. In any other language, `find` leaves the work to its passages. */
  languages: readonly Lang[] | 'any'
  /** The same transcript must give the same ids and passages, since a restarted job finds again. */
  find(transcript: Transcript): Found<Body>
  /** Why this body is not worth a run. */
  refusalOf?(body: Body): DocumentErrorCode | undefined
}
