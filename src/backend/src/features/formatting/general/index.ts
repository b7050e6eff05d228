import type { GeneralBody } from '@hearleaf/contracts'
import type { DocumentType } from '../document-type'
import { asMeant } from '../lecture/as-meant'
import { withHeadings } from '../lecture/headings'
import { findOutline } from '../lecture/outline'
import { findCandidates, toLine } from '../lecture/points'
import { type Quote, quoteOf } from '../lecture/quotes'
import { findSubject } from '../lecture/subject'
import { findSummary } from '../lecture/summary'
import { readTalk, type Talk } from '../lecture/talk'
import { rewordLine } from '../lecture/wording'

const LONGEST_MEMO_SENTENCES = 12

/** In a short memo everything that was said is a point, the reminders and the plans above all. */
function memoPoints(talk: Talk): Quote[] {
  const quotes = talk.sentences.map((sentence) => quoteOf(sentence, talk))
  const telling = quotes.filter(
    ({ text }) => talk.lexicon.contentStems(text).length > 0 || talk.lexicon.isNegated(text)
  )
  return [...new Map(telling.map((quote) => [quote.text, quote])).values()]
}

export const general: DocumentType<GeneralBody> = {
  languages: 'any',

  find(transcript) {
    const talk = readTalk(asMeant(transcript))
    const parts = withHeadings(findOutline(talk, findCandidates(talk)), [], talk)
    const isMemo = talk.sentences.length <= LONGEST_MEMO_SENTENCES
    const points = isMemo ? memoPoints(talk) : parts.flatMap((part) => part.points)
    const subject = findSubject([], talk)
    const summary = findSummary(subject, parts, talk)
    const body: GeneralBody = {
      kind: 'general',
      title: subject.title || undefined,
      summary: summary.lines,
      points: points.map((point) => toLine('point', point)),
    }
    const rewordings = points.flatMap((point) => rewordLine(toLine('point', point), point, talk))
    return { body, passages: [...summary.passages, ...rewordings] }
  },

  refusalOf: ({ points }) => (points.length === 0 ? 'not_enough_speech' : undefined),
}
