import { tagEnglish } from '../text/english-tagger'
import type { Lexicon } from '../text/lexicon'
import type { Quantity } from '../text/numbers'

const CLAUSE_END = /[,;:.!?，。；！？、](?!\d)/
const SENTENCE_END = /[.!?]\s+/

const isCapitalised = (word: string): boolean => /^\p{Lu}/u.test(word)

const stemsOf = (text: string, lexicon: Lexicon): Set<string> =>
  new Set(lexicon.words(text).map((word) => lexicon.stem(word)))

/** "One" is mostly a pronoun, so it counts only with a unit or as a figure. */
function amountsIn(text: string, lexicon: Lexicon): Quantity[] {
  return lexicon
    .quantities(text)
    .map(({ value, next }) => ({
      value,
      next: next && !lexicon.isStopword(next) ? lexicon.stem(next) : undefined,
    }))
    .filter(({ value, next }) => value !== 1 || next || /\b1\b/.test(text))
}

/** Whether each number of `text` is in `other`, and with the same unit where both give one. */
export function hasAmountsOf(text: string, other: string, lexicon: Lexicon): boolean {
  const known = amountsIn(other, lexicon)
  const sameUnit = (a = '', b = ''): boolean => a.startsWith(b) || b.startsWith(a)
  return amountsIn(text, lexicon).every((amount) =>
    known.some(({ value, next }) => value === amount.value && sameUnit(next, amount.next))
  )
}

/** Whether each word of `text` that fits the pattern is in `other`, in some form. */
export function hasWordsOf(
  pattern: RegExp | undefined,
  text: string,
  other: string,
  lexicon: Lexicon
): boolean {
  const known = stemsOf(other, lexicon)
  return lexicon.words(text).every((word) => !pattern?.test(word) || known.has(lexicon.stem(word)))
}

export function hasDaysOf(text: string, other: string, lexicon: Lexicon): boolean {
  const known = lexicon.calendarWords(other)
  return lexicon.calendarWords(text).every((day) => known.includes(day))
}

/** Whether each word that takes a capital inside a sentence of `text` is in `other`. */
export function hasNamesOf(text: string, other: string, lexicon: Lexicon): boolean {
  const known = stemsOf(other, lexicon)
  const isKnown = (name: string): boolean => {
    const word = name.toLowerCase()
    if (/^I('|$)/.test(name)) return true
    // "May" and "Will" are not borne out by "may" and "will".
    return lexicon.isStopword(word) ? other.includes(name) : known.has(lexicon.stem(word))
  }
  return text
    .split(SENTENCE_END)
    .flatMap((sentence) => lexicon.spans(sentence).slice(1))
    .every((word) => !isCapitalised(word.text) || isKnown(word.text))
}

/** A capital says nothing of a sentence's first word, so a new one must be known to be no name. */
export function opensWithNewName(
  text: string,
  said: string,
  commonWords: ReadonlySet<string>,
  lexicon: Lexicon
): boolean {
  const known = stemsOf(said, lexicon)
  return text.split(SENTENCE_END).some((sentence) => {
    const [first] = lexicon.words(sentence)
    if (!first || (lexicon.isStopword(first) && !['will', 'may'].includes(first))) return false
    if (known.has(lexicon.stem(first)) || commonWords.has(lexicon.stem(first))) return false
    if (lexicon.lang !== 'en') return true
    const [opener, next] = tagEnglish(sentence)
    const takesObject = ['DET', 'NOUN', 'PROPN', 'ADJ', 'NUM', 'PRON'].includes(next?.tag ?? '')
    return !(opener?.tag === 'VERB' && takesObject)
  })
}

type Denial = {
  /** The content words that the negation bears on, nearest first. */
  scope: string[]
  /** All the content words of its clause. */
  clause: string[]
}

function denialsIn(text: string, lexicon: Lexicon): Denial[] {
  let clause: string[] = []
  return text.split(CLAUSE_END).flatMap((part) => {
    const own = lexicon.contentStems(part)
    // A bare "No" denies the clause before it.
    if (own.length > 0) clause = own
    return lexicon.negatedParts(part).map((rest) => {
      const following = lexicon.contentStems(rest)
      return { clause, scope: following.length > 0 ? following : clause.toReversed() }
    })
  })
}

/** Whether a line denies what the speech denies, as far as it speaks of it, and nothing else. */
export function keepsNegation(line: string, said: string, lexicon: Lexicon): boolean {
  const written = denialsIn(line, lexicon)
  const spoken = denialsIn(said, lexicon)
  const writtenStems = stemsOf(line, lexicon)
  const touched = spoken.filter(({ scope }) => scope.some((stem) => writtenStems.has(stem)))
  if (written.length === 0 || spoken.length === 0) return written.length + touched.length === 0

  const stayDenied = (denials: Denial[], stems: Set<string>, others: Denial[]): boolean =>
    denials.every(
      ({ scope: [nearest = ''] }) =>
        !stems.has(nearest) || others.some(({ clause }) => clause.includes(nearest))
    )
  return (
    stayDenied(spoken, writtenStems, written) && stayDenied(written, stemsOf(said, lexicon), spoken)
  )
}
