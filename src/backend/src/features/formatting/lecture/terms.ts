import { sumOf } from '../text/ranking'
import { type Definition, definitionsIn } from './definitions'
import { isUncommon } from './keyness'
import { type Name, wordsBetween } from './names'
import type { Quote } from './quotes'
import type { Talk } from './talk'
import { isContent } from './words'

export type Term = Definition

/** A sure definition may be in a rougher sentence. */
const LEAST_WORTH = { sure: -2, likely: -0.4, faint: 0.2 }
/** So may one whose name recurs, or has several words. */
const NOTABLE_BONUS = 0.6
/** An announcement names a term without explaining it. */
const SPOILERS = ['stumble', 'transition', 'anotherDay'] as const
const LEAST_KEYNESS = 0.85
const FEWEST_MEANING_STEMS = { sure: 2, likely: 2, faint: 3 }
/** A word such as "called" is in a definition, and not in its term. */
const FRAME_STEMS = 1

/** For each stem, the positions of the sentences that have it. */
function indexStems({ words }: Talk): Map<string, Set<number>> {
  const index = new Map<string, Set<number>>()
  words.forEach((sentence, position) => {
    for (const { stem } of sentence.filter(isContent)) {
      index.set(stem, (index.get(stem) ?? new Set<number>()).add(position))
    }
  })
  return index
}

/** "The losers were the savers" is about particular things. "The dew point" and "the cytoplasm" are terms. */
function isParticular({ sentence, start, words, text }: Name, talk: Talk): boolean {
  const article = wordsBetween(sentence, 0, start, talk).at(-1)?.text ?? ''
  const isCompound = words.length > 1 && words[0]?.role === 'noun'
  const isRare = words.some((word) => isUncommon(word, talk.lang))
  const isTechnical = isCompound || (isRare && !talk.cues.has('generic', text, 'whole'))
  return talk.cues.has('particular', article, 'whole') && !isTechnical
}

/** What is said of an everyday word, or long after a word came up, is a remark and no definition. */
function isNewTerm({ name, sureness }: Definition, uses: number[], talk: Talk): boolean {
  const { sentence, words, stems } = name
  const earlierUses = uses.indexOf(sentence.position)
  const isNew = earlierUses < (sureness === 'faint' ? 1 : Math.max(5, uses.length / 4))
  const keyness = sumOf(stems.map((stem) => talk.keyness.get(stem) ?? 0))
  const isAcronym = /^\p{Lu}{2}/u.test(name.text)
  const isRare = isAcronym || keyness > LEAST_KEYNESS - talk.handicap / 2
  const isProper = talk.cues.nouns !== 'capitalised' && /^\p{Lu}\p{Ll}/u.test(name.text)
  const opensVaguely = words[0]?.kind !== 'topical' && !/^\w+-/.test(name.text)
  if (!isNew || !isRare || opensVaguely || talk.cues.has('stagecraft', name.text)) return false
  if (sureness === 'faint') return !isProper && !talk.cues.has('emphasis', name.text, 'start')

  const isClause = words
    .slice(1, -1)
    .some((word) => word.role === 'verb' || word.kind === 'function')
  return !isClause && (uses.length > 1 || isProper || !isParticular(name, talk))
}

function explainsTerm(definition: Definition, uses: number[], talk: Talk): boolean {
  const { cues, lexicon } = talk
  const { text, meaning, sureness } = definition
  const isTelling = lexicon.contentStems(meaning).length >= FEWEST_MEANING_STEMS[sureness]
  if (!isTelling || SPOILERS.some((cue) => cues.has(cue, meaning))) return false
  if (sureness === 'sure') return true
  const isRemark = cues.has('remark', meaning, 'start') || cues.has('remark', text, 'start')
  return !isRemark && isNewTerm(definition, uses, talk)
}

/** The terms that the speaker explains, each with its best explanation. */
export function findTerms(talk: Talk): Term[] {
  const index = indexStems(talk)
  const terms = new Map<string, { term: Term; margin: number }>()
  for (const term of talk.sentences.flatMap((sentence) => definitionsIn(sentence, talk))) {
    const { stems } = term.name
    const uses = [...(index.get(stems[0] ?? '') ?? [])].filter((position) =>
      stems.every((stem) => index.get(stem)?.has(position))
    )
    if (!explainsTerm(term, uses, talk)) continue

    const isNotable = uses.length > 2 || stems.length > 1
    const margin = term.worth + (isNotable ? NOTABLE_BONUS : 0) - LEAST_WORTH[term.sureness]
    // Teachers define a term first and remark on it later, so a later sentence must be clearly better.
    const earlier = terms.get(stems.join(' '))
    if (margin > (earlier ? earlier.margin + 1 : 0)) terms.set(stems.join(' '), { term, margin })
  }
  return Array.from(terms.values(), ({ term }) => term)
}

export function onlyDefines(point: Quote, { name, meaning }: Term, { lexicon }: Talk): boolean {
  if (!point.sentences.includes(name.sentence)) return false
  const defining = new Set([...name.stems, ...lexicon.contentStems(meaning)])
  return (
    lexicon.contentStems(point.text).filter((stem) => !defining.has(stem)).length <= FRAME_STEMS
  )
}
