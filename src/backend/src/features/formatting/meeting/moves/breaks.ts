import type { Lexicon } from '../../text/lexicon'
import { moveModel } from './model'
import { chancesOf, type Features } from './regression'
import { masked, tokensOf } from './tokens'

/** A word at which a sentence might start. */
export type Gap = { start: number; features: Features }

/** Stretches of words around a gap, as offsets from the word after it, the end excluded. */
const STRETCHES = [
  [-2, 0],
  [-1, 0],
  [-1, 1],
  [0, 1],
  [0, 2],
  [0, 3],
  [1, 2],
  [1, 3],
] as const

/** A stretch of this many words is cut wherever a break is as likely as not. */
const USUAL_WORDS = 24
const LEAST_CHANCE = 0.33

export function gapsIn(text: string, lexicon: Lexicon, vocabulary: ReadonlySet<string>): Gap[] {
  const tokens = tokensOf(text.toLowerCase(), lexicon)
  const rows = [masked(tokens, vocabulary), tokens.map(({ mask }) => mask)]
  return tokens.flatMap(({ start }, position) => {
    if (text[start - 1] !== ' ') return []
    const names = rows.flatMap((row) =>
      STRETCHES.map(
        ([from, to]) =>
          `${lexicon.lang}${from}:${row.slice(Math.max(0, position + from), position + to).join(' ')}`
      )
    )
    return { start, features: new Map(['bias', ...names].map((name) => [name, 1])) }
  })
}

/** Cuts text without punctuation into sentences. The longer it runs, the less it takes. */
export function splitRunOn(text: string, lexicon: Lexicon): string[] {
  const { vocabulary, breaks } = moveModel()
  const gaps = gapsIn(text, lexicon, vocabulary)
  const needed = Math.max(LEAST_CHANCE, 1 - (0.5 * gaps.length) / USUAL_WORDS)
  const chances = gaps.map(({ features }) => chancesOf(features, breaks)[1] ?? 0)
  const isBreak = (place: number): boolean =>
    chances[place] === Math.max(needed, ...chances.slice(Math.max(0, place - 1), place + 2))
  const cuts = gaps.filter((_, place) => isBreak(place)).map(({ start }) => start)
  const [first = '', ...rest] = [0, ...cuts].map((start, place) =>
    text.slice(start, cuts[place]).replace(/[\s.?]+$/, '')
  )
  // The final mark was guessed from the opening words, so it belongs to the first sentence.
  return [first + (/[.?]$/.exec(text)?.[0] ?? ''), ...rest]
}
