import { englishNameOf, type Lang } from '@hearleaf/contracts'
import snowball from 'snowball-stemmers'
import stopwordLists from 'stopwords-iso' with { type: 'json' }
import { VOCABULARIES } from './languages'
import { NumberReader, type Quantity } from './numbers'
import type { Vocabulary } from './vocabulary'

const WORD =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:(?:['_]|\.(?=\p{Ll})|(?<=\d)[.,](?=\d))[\p{L}\p{M}\p{N}]+)*/gu
const ELIDING_WORD = /\d+(?:[.,]\d+)+|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:'hui|'(?=\p{L}))?/gu
const ELIDING: readonly Lang[] = ['ca', 'fr', 'it', 'oc']
const WITHOUT_SPACES: readonly Lang[] = ['bo', 'ja', 'km', 'lo', 'my', 'th', 'zh-Hans', 'zh-Hant']

/** Where Snowball has no stemmer, words that begin alike count as one. */
const PLAIN_STEM_LETTERS = 6

function calendarNames(lang: Lang): string[] {
  const name = (date: number, part: Intl.DateTimeFormatOptions): string =>
    new Date(date).toLocaleDateString(lang, { ...part, timeZone: 'UTC', calendar: 'gregory' })
  const units = ['day', 'week', 'month', 'year'] as const
  const relative = new Intl.RelativeTimeFormat(lang, { numeric: 'auto' })
  return [
    ...Array.from({ length: 7 }, (_, day) => name(Date.UTC(2024, 0, day + 1), { weekday: 'long' })),
    ...Array.from({ length: 12 }, (_, month) => name(Date.UTC(2024, month), { month: 'long' })),
    ...units.flatMap((unit) => [-1, 0, 1].map((offset) => relative.format(offset, unit))),
  ]
}

/** The text tools of one language. It remembers the stems that it has seen, so keep it for one note. */
export class Lexicon {
  readonly vocabulary?: Vocabulary
  private readonly stopwords: ReadonlySet<string>
  private readonly stemmer?: snowball.Stemmer
  private readonly segmenter?: Intl.Segmenter
  private readonly numberReader: NumberReader
  private readonly stems = new Map<string, string>()
  private calendar?: string[]

  constructor(readonly lang: Lang) {
    const lists: Record<string, string[]> = stopwordLists
    const algorithm = englishNameOf(lang).toLowerCase()
    this.vocabulary = VOCABULARIES[lang]
    this.stopwords = this.vocabulary?.stopwords ?? new Set(lists[lang.replace(/-.*/, '')])
    this.numberReader = new NumberReader(lang, this.vocabulary)
    if (snowball.algorithms().includes(algorithm)) this.stemmer = snowball.newStemmer(algorithm)
    if (WITHOUT_SPACES.includes(lang)) {
      this.segmenter = new Intl.Segmenter(lang, { granularity: 'word' })
    }
  }

  /** Each word as it is written, with its offset. */
  spans(text: string): { text: string; start: number }[] {
    if (this.segmenter) {
      const words = [...this.segmenter.segment(text)].filter((part) => part.isWordLike)
      return words.map(({ segment, index }) => ({ text: segment, start: index }))
    }
    const pattern = ELIDING.includes(this.lang) ? ELIDING_WORD : WORD
    const matches = text.replaceAll('’', "'").matchAll(pattern)
    return Array.from(matches, (match) => ({ text: match[0], start: match.index }))
  }

  /** In lower case. "Don't" is one word, and "l'eau" is "l'" and "eau". */
  words(text: string): string[] {
    return this.spans(text).map((span) => span.text.toLowerCase())
  }

  stem(word: string): string {
    let stem = this.stems.get(word)
    if (stem === undefined) {
      stem = this.stemmer?.stem(word) ?? word.slice(0, PLAIN_STEM_LETTERS)
      this.stems.set(word, stem)
    }
    return stem
  }

  isStopword(word: string): boolean {
    return this.stopwords.has(word)
  }

  contentStems(text: string): string[] {
    const content = this.words(text).filter((word) => !this.isStopword(word))
    return content.map((word) => this.stem(word))
  }

  /** From 0 to 1: how many of the shorter text's content words the other has too. */
  similarity(first: string, second: string): number {
    const ours = new Set(this.contentStems(first))
    const theirs = new Set(this.contentStems(second))
    const shared = [...ours].filter((stem) => theirs.has(stem))
    return shared.length / Math.max(1, Math.min(ours.size, theirs.size))
  }

  /** What follows each negating word, up to the next one. Empty in a language without a file. */
  negatedParts(text: string): string[] {
    if (!this.vocabulary) return []
    const { negation, falseNegation } = this.vocabulary
    const meant = falseNegation ? text.split(falseNegation).join(' ') : text
    return meant.split(negation).slice(1)
  }

  isNegated(text: string): boolean {
    return this.negatedParts(text).length > 0
  }

  quantities(text: string): Quantity[] {
    return this.numberReader.read(text)
  }

  numbers(text: string): number[] {
    return this.quantities(text).map((quantity) => quantity.value)
  }

  /** The weekdays, months and words such as "tomorrow" in a text. */
  calendarWords(text: string): string[] {
    this.calendar ??= calendarNames(this.lang)
      .map((name) => this.words(name).join(' '))
      .filter((name) => name !== 'may')
    const spoken = ` ${this.words(text).join(' ').replaceAll("'s ", ' ')} `
    return this.calendar.filter((name) => spoken.includes(` ${name} `))
  }
}
