import { hash } from 'node:crypto'
import type { DocType, DocumentBody, ErrorCode } from '@hearleaf/contracts'
import { LRUCache } from 'lru-cache'
import type { WordingRequest } from '@/engines/wording/wording-engine'
import { Refusal } from '@/http/refusal'
import { findDocument, type FoundDocument } from './pipeline'
import type { Lexicon } from './text/lexicon'
import { type Recording, toTranscript } from './transcript'
import { type Answer, requestFor, revisionFor } from './wording/word-passage'

export type Subject = { recording: Recording; docType: DocType; hasModel: boolean }

/** A found document with what to ask the model for each passage, if anything. */
export type Plan = FoundDocument<WordingRequest | undefined>

/** The model's answer for the passage at this place, and the body to bring it into. */
export type Worded = { place: number; answer: Answer; body: DocumentBody }

export type FinderInput = { subject: Subject; worded?: Worded }
export type FinderOutput = { result: Plan | DocumentBody } | { refusal: ErrorCode }

type Findings = FoundDocument & { lexicon: Lexicon }

function findingsOf({ recording, docType, hasModel }: Subject): Findings {
  const transcript = toTranscript(recording)
  return { ...findDocument(transcript, docType, hasModel), lexicon: transcript.lexicon }
}

const planOf = ({ lexicon, passages, ...found }: Findings): Plan => ({
  ...found,
  passages: passages.map((passage) => requestFor(passage, lexicon)),
})

const revised = ({ lexicon, passages }: Findings, { place, answer, body }: Worded): DocumentBody =>
  revisionFor(passages[place]!, lexicon, answer)(body)

/** The work of one of the finder's processes. */
export function createFinding(): (input: FinderInput) => Promise<FinderOutput> {
  // A passage's checks are functions, which cannot leave this process, so they wait here for the model.
  const recent = new LRUCache<string, Findings>({ max: 24, ttl: 5 * 60_000, ttlAutopurge: true })

  return async ({ subject, worded }) => {
    try {
      const key = hash('sha256', JSON.stringify(subject))
      const findings = recent.get(key) ?? findingsOf(subject)
      if (findings.passages.length > 0) recent.set(key, findings)
      return { result: worded ? revised(findings, worded) : planOf(findings) }
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error.code }
      throw error
    }
  }
}
