import { capitalise, type LectureBody, type Section } from '@hearleaf/contracts'
import type { DocumentType } from '../document-type'
import { asMeant } from './as-meant'
import { type HeadedPart, withHeadings } from './headings'
import { findHints, isPartOf } from './hints'
import { findOutline, withoutPoints } from './outline'
import { findCandidates, inSpokenOrder, toLine } from './points'
import type { Quote } from './quotes'
import { findSubject } from './subject'
import { findSummary } from './summary'
import { readTalk, type Talk } from './talk'
import { findTerms, onlyDefines, type Term } from './terms'
import { rewordHeading, rewordLine } from './wording'

function toSection({ start, heading, points }: HeadedPart, { sentences }: Talk): Section {
  return {
    id: `section-${sentences[start]?.id}`,
    heading,
    startIndex: sentences[start]?.sources[0] ?? 0,
    points: points.map((point) => toLine('point', point)),
  }
}

function toTermLine(term: Term, { lang }: Talk): LectureBody['terms'][number] {
  return {
    id: `term-${term.name.sentence.id}-${term.name.start}`,
    sources: toLine('term', term).sources,
    term: capitalise(term.name.text, lang),
    text: term.meaning,
  }
}

export const lecture: DocumentType<LectureBody> = {
  languages: 'any',

  find(transcript) {
    const talk = readTalk(asMeant(transcript))
    const hints = findHints(talk)
    const isMatter = (quote: Quote): boolean => !hints.some((hint) => isPartOf(hint, quote))
    const terms = inSpokenOrder(findTerms(talk)).filter(isMatter)
    const subject = findSubject(terms, talk)
    const candidates = findCandidates(talk, terms).filter(isMatter)
    const outline = withHeadings(findOutline(talk, candidates), terms, talk)
    const summary = findSummary(subject, outline, talk)
    const isElsewhere = (point: Quote): boolean =>
      point.text === subject.aim?.text || terms.some((term) => onlyDefines(point, term, talk))
    const parts = withoutPoints(isElsewhere, outline, candidates, talk)

    const body: LectureBody = {
      kind: 'lecture',
      title: subject.title || undefined,
      summary: summary.lines,
      sections: parts.map((part) => toSection(part, talk)),
      terms: terms.map((term) => toTermLine(term, talk)),
      hints: hints.map((hint) => toLine('hint', hint)),
    }
    const points = parts.flatMap((part) => part.points)
    const passages = [
      ...summary.passages,
      ...points.flatMap((point) => rewordLine(toLine('point', point), point, talk)),
      ...terms.flatMap((term) => rewordLine(toTermLine(term, talk), term, talk)),
      ...parts.map((part) => rewordHeading(toSection(part, talk), part.points)),
    ]
    return { body, passages }
  },

  refusalOf: ({ sections, terms, hints }) =>
    sections.length + terms.length + hints.length === 0 ? 'not_enough_speech' : undefined,
}
