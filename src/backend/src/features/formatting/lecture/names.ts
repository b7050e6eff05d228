import type { Sentence } from '../transcript'
import type { Talk } from './talk'
import { isContent, type Word } from './words'

/** What the speaker calls a term or a topic. */
export type Name = {
  text: string
  sentence: Sentence
  start: number
  end: number
  words: Word[]
  /** Those of its words that carry meaning. */
  stems: string[]
}

const MOST_TERM_WORDS = 4

export const wordsBetween = (sentence: Sentence, from: number, to: number, talk: Talk): Word[] =>
  talk.words[sentence.position]?.filter(({ start, end }) => start >= from && end <= to) ?? []

export function nameOf(words: Word[], sentence: Sentence): Name {
  const [start, end] = [words[0]?.start ?? 0, words.at(-1)?.end ?? 0]
  const stems = words.filter(isContent).map(({ stem }) => stem)
  return { text: sentence.text.slice(start, end), sentence, start, end, words, stems }
}

const withoutArticle = (words: Word[]): Word[] =>
  words.slice(words[0]?.kind === 'article' || words[0]?.kind === 'link' ? 1 : 0)

const isHyphenated = ({ start, end }: Word, { text }: Sentence): boolean =>
  text[start - 1] === '-' || text[end] === '-'

/** The words as a term, if they have the form of one: "dew point", "trace of a matrix". */
export function termOf(said: Word[], sentence: Sentence): Name | undefined {
  const words = withoutArticle(said)
  const name = nameOf(words, sentence)
  const free = words.filter((word) => !isHyphenated(word, sentence) && word.kind !== 'article')
  const small = free.filter((word) => !isContent(word))
  const isTerm =
    (words.some(({ kind }) => kind === 'topical') || /^\p{sc=Han}{2}/u.test(name.text)) &&
    free.length <= MOST_TERM_WORDS &&
    small.length <= 1 &&
    small.every((word) => word !== words[0] && word !== words.at(-1)) &&
    !/[,;:.]\s|[，、]/.test(name.text)
  return isTerm ? name : undefined
}

/** The term that begins at `from`. It runs up to a mark, a small word, or the sentence's next verb. */
export function termFrom(from: number, sentence: Sentence, talk: Talk): Name | undefined {
  const { text } = sentence
  const length = text.slice(from).search(/[,，、;:。]|[.?!](\s|$)|$/)
  const clause = withoutArticle(wordsBetween(sentence, from, from + length, talk))
  const end = clause.findIndex((word, at) =>
    word.kind === 'link'
      ? clause[at + 1]?.kind !== 'topical'
      : !isContent(word) && !isHyphenated(word, sentence)
  )
  const run = end < 0 ? clause : clause.slice(0, end)
  if (talk.cues.nouns === 'capitalised') {
    const noun = run.findIndex(({ role }) => role === 'noun')
    return termOf(noun < 0 ? run : run.slice(0, noun + 1), sentence)
  }
  // The tagger sees a verb in "mutually assured destruction", so a name that ends its clause is taken whole.
  const verb = end < 0 ? -1 : run.findIndex(({ role }, at) => role === 'verb' && at > 0)
  return termOf(verb < 0 ? run : run.slice(0, verb), sentence)
}

/** The stretches of a sentence between its verbs, small words and commas. */
export function nounPhrasesIn({ text, position }: Sentence, talk: Talk): Word[][] {
  const phrases: Word[][] = [[]]
  for (const word of talk.words[position] ?? []) {
    const isVerb = word.role === 'verb' && phrases.at(-1)?.at(-1)?.kind !== 'article'
    const isOutside = isVerb || word.kind === 'function'
    if (!isOutside) phrases.at(-1)?.push(word)
    if (isOutside || text[word.end] === ',') phrases.push([])
  }
  return phrases.filter((words) => words.length > 0)
}
