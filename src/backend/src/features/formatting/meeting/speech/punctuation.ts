import { capitalise } from '@hearleaf/contracts'
import type { Lexicon } from '../../text/lexicon'
import type { Punctuation } from '../model/model'
import { chancesOf, type Features, type Regression } from '../model/regression'
import { masked, tokensOf } from '../model/tokens'

/** What stands between two spaces, with the two ways in which the regressions see it. */
export type Word = { text: string; wording: string; form: string }

/** Stretches of words around a gap, as offsets from the word after it, the end excluded. */
const STRETCHES = [
  [-3, 0],
  [-2, 0],
  [-2, 1],
  [-1, 0],
  [-1, 1],
  [-1, 2],
  [0, 1],
  [0, 2],
  [0, 3],
  [1, 3],
] as const

/** Runs of this many words are cut wherever a full stop is as likely as not. */
const LONG_RUN = 16
const LEAST_CHANCE = { stop: 0.32, comma: 0.45, question: 0.65 }

export function wordsOf(text: string, lexicon: Lexicon, vocabulary: ReadonlySet<string>): Word[] {
  const tokens = tokensOf(text.toLowerCase(), lexicon)
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => {
    const own = tokens.filter(({ start }) => start >= index && start < index + word.length)
    const form = `${lexicon.lang}.${own.map(({ mask }) => mask).join('')}`
    return { text: word, wording: masked(own, vocabulary).join(''), form }
  })
}

export function gapFeatures(words: readonly Word[], gap: number): Features {
  const features: Features = new Map([['bias', 1]])
  for (const view of ['wording', 'form'] as const) {
    for (const [from, to] of STRETCHES) {
      let name = String(from)
      for (let at = gap + from; at < gap + to; at++) name += ` ${words[at]?.[view] ?? '|'}`
      features.set(name, 1)
    }
  }
  return features
}

export function questionFeatures(words: readonly Word[]): Features {
  const pairs = words.slice(1).map((word, at) => `${words[at]?.wording} ${word.wording}`)
  return new Map([
    ...gapFeatures(words, 0),
    ...gapFeatures(words, words.length),
    ...pairs.map((pair): [string, number] => [pair, 1]),
  ])
}

const chanceBy = (regression: Regression, features: Features): number =>
  chancesOf(regression, features)[1] ?? 0

/** The longer a run of words is, and the others in its transcript, the less it takes to cut it. */
function sentencesIn(words: Word[], usualWords: number, { stops }: Punctuation): Word[][] {
  const needed = Math.max(LEAST_CHANCE.stop, 1 - (0.5 * words.length * usualWords) / LONG_RUN ** 2)
  const chances = words.map((_, gap) => (gap > 0 ? chanceBy(stops, gapFeatures(words, gap)) : 0))
  const starts = chances.flatMap((chance, gap) =>
    gap === 0 || chance === Math.max(needed, ...chances.slice(gap - 1, gap + 2)) ? gap : []
  )
  return starts.map((start, place) => words.slice(start, starts[place + 1]))
}

function withMarks(words: Word[], { commas, questions }: Punctuation): string {
  const spaced = words.map(({ text }, gap) => {
    if (gap === 0) return text
    return chanceBy(commas, gapFeatures(words, gap)) > LEAST_CHANCE.comma ? `, ${text}` : ` ${text}`
  })
  const asks = chanceBy(questions, questionFeatures(words)) > LEAST_CHANCE.question
  return spaced.join('') + (asks ? '?' : '.')
}

/** Makes sentences, with commas and question marks, of a run of words that had no punctuation. */
export function punctuate(
  run: string,
  usualWords: number,
  lexicon: Lexicon,
  model: Punctuation
): string[] {
  const words = wordsOf(run.replace(/\s?[.?]$/, ''), lexicon, model.vocabulary)
  return sentencesIn(words, usualWords, model).map((own) =>
    capitalise(withMarks(own, model), lexicon.lang)
  )
}
