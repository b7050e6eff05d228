import type { Lexicon } from '../../text/lexicon'
import { bestOf } from '../../text/ranking'
import type { Sentence } from '../../transcript'
import type { MeetingLanguage } from '../languages/language'
import type { Punctuation } from '../model/model'
import { punctuate } from './punctuation'
import { respelled, withoutSlips, withoutStumbles } from './repairs'

const WORDS = { most: 24, fewestInPart: 5 }

const sizeOf = (text: string): number => text.split(' ').length

/** Cuts a sentence that runs on and on at the "and then" or "so" nearest to its middle. */
export function shortened(text: string, language: MeetingLanguage): string[] {
  const { looseJoint, leadIn } = language.phrasing
  if (!looseJoint || sizeOf(text) <= WORDS.most) return [text]
  const cuts = Array.from(text.matchAll(looseJoint), ({ 0: joint, index }) => [
    text.slice(0, index),
    text.slice(index + joint.length),
  ])
  const shorterOf = (parts: string[]): number => Math.min(...parts.map(sizeOf))
  const parts = bestOf(cuts, shorterOf)
  const isConditional = language.cues.proviso.test(text.replace(leadIn, ''))
  if (!parts || shorterOf(parts) < WORDS.fewestInPart || isConditional) return [text]
  return parts.flatMap((part) => shortened(part, language))
}

/** A sentence may be several that lack their marks, or one that was broken off and another. */
export function utterancesIn(
  { text, punctuated }: Sentence,
  usualWords: number,
  lexicon: Lexicon,
  language: MeetingLanguage,
  punctuation: Punctuation
): string[] {
  const { phrasing } = language
  const isBare = !punctuated && !text.includes(', ')
  return (phrasing.restart ? text.split(phrasing.restart) : [text])
    .map((said) => respelled(said, phrasing))
    .flatMap((said) =>
      isBare ? punctuate(said, usualWords, lexicon, punctuation) : withoutStumbles(said, lexicon)
    )
    .map((said) => withoutSlips(said, lexicon, language))
}
