import { capitalise, joinSentences, lineTextSchema } from '@hearleaf/contracts'
import type { Rewording, WrittenLine } from '../document-type'
import type { Lexicon } from '../text/lexicon'
import { isQuestion, type Sentence, sourcesOf } from '../transcript'
import {
  hasAmountsOf,
  hasDaysOf,
  hasNamesOf,
  hasWordsOf,
  keepsNegation,
  opensWithNewName,
} from './facts'

const MOST_SUPPORTING_SENTENCES = 3
const MOST_LETTERS = { line: 500, label: 80 }
/** The share of a line's content words that were said. Without capitals, a new word may be a name. */
const LEAST_SUPPORT = { cased: 0.65, caseless: 0.85 }
/** The share of a quote's content words that its rewording keeps. */
const LEAST_KEPT = 0.4

const textOf = (sentences: readonly Sentence[], { lang }: Lexicon): string =>
  joinSentences(
    sentences.map((sentence) => sentence.text),
    lang
  )

/** The share of the content words of `text` that `other` has too. Figures are checked apart. */
function shareIn(text: string, other: string, lexicon: Lexicon): number {
  const stems = [...new Set(lexicon.contentStems(text))].filter((stem) => !/^\d/.test(stem))
  const known = new Set(lexicon.contentStems(other))
  return stems.filter((stem) => known.has(stem)).length / Math.max(1, stems.length)
}

function isWellFormed(text: string, mostLetters: number, lexicon: Lexicon): boolean {
  const words = lexicon.words(text)
  const pairs = words.slice(1).map((word, position) => `${words[position]} ${word}`)
  const loops = new Set(pairs).size < 0.7 * pairs.length
  const isStorable = lineTextSchema.safeParse(text).data === text.normalize('NFC')
  return text.length <= mostLetters && isStorable && !loops && !/<\/?\w+>|\uFFFD/.test(text)
}

/** The fewest adjacent sentences that hold the most of a line's words. */
export function align(text: string, sentences: readonly Sentence[], lexicon: Lexicon): Sentence[] {
  let best = { share: 0, start: 0, end: 0 }
  for (let length = 1; length <= MOST_SUPPORTING_SENTENCES; length++) {
    for (let start = 0, end = length; end <= sentences.length; start++, end++) {
      const share = shareIn(text, textOf(sentences.slice(start, end), lexicon), lexicon)
      if (share > best.share) best = { share, start, end }
    }
  }
  const isAnswered = isQuestion(sentences[best.end - 1]?.text ?? '')
  return sentences.slice(best.start, best.end + (isAnswered ? 1 : 0))
}

/** A sentence that lends a line only a name, a number or a day is about something else. */
function withoutLenders(text: string, sentences: Sentence[], lexicon: Lexicon): Sentence[] {
  const plainWords = lexicon
    .spans(text)
    .map((word) => word.text)
    .filter((word) => !/^[\p{Lu}\d]/u.test(word) && lexicon.numbers(word).length === 0)
    .filter((word) => lexicon.calendarWords(word).length === 0)
    .join(' ')
  return sentences.filter(
    (sentence) =>
      sentences.length === 1 ||
      shareIn(plainWords, sentence.text, lexicon) > 0 ||
      lexicon.contentStems(sentence.text).length <= 1
  )
}

/** Stems that the speech writes in lower case, which shows that they are no names. */
function commonWordsOf(sentences: readonly Sentence[], lexicon: Lexicon): Set<string> {
  const words = sentences.flatMap(({ text, punctuated }) => (punctuated ? lexicon.spans(text) : []))
  const lowerCase = words.filter((word) => /^\p{Ll}/u.test(word.text))
  return new Set(lowerCase.map((word) => lexicon.stem(word.text.toLowerCase())))
}

const hasFactsOf = (text: string, other: string, lexicon: Lexicon): boolean =>
  hasAmountsOf(text, other, lexicon) &&
  hasWordsOf(/\p{No}/u, text, other, lexicon) &&
  hasWordsOf(lexicon.vocabulary?.fractions, text, other, lexicon) &&
  hasDaysOf(text, other, lexicon)

function addsNothing(
  text: string,
  said: string,
  passage: readonly Sentence[],
  lexicon: Lexicon
): boolean {
  const script = /\p{Lo}/u.test(text) ? 'caseless' : 'cased'
  return (
    isWellFormed(text, MOST_LETTERS.line, lexicon) &&
    shareIn(text, said, lexicon) >= LEAST_SUPPORT[script] &&
    hasFactsOf(text, said, lexicon) &&
    hasWordsOf(lexicon.vocabulary?.pivots, text, said, lexicon) &&
    hasNamesOf(text, said, lexicon) &&
    !opensWithNewName(text, said, commonWordsOf(passage, lexicon), lexicon)
  )
}

/** Gives a line that the model wrote its sources, or nothing if the passage does not support it. */
export function checkLine(
  text: string,
  passage: readonly Sentence[],
  lexicon: Lexicon
): WrittenLine | undefined {
  const sentences = withoutLenders(text, align(text, passage, lexicon), lexicon)
  const said = textOf(sentences, lexicon)
  if (!addsNothing(text, said, passage, lexicon) || !keepsNegation(text, said, lexicon)) return
  // Where we know no negations we could not see one go missing, so the speaker's words stand in.
  const trusted = lexicon.vocabulary ? text : said
  return { text: trusted, sources: sourcesOf(sentences), sentences }
}

/** Checks a heading or a title, which may draw on the whole passage but on nothing else. */
export function checkLabel(
  label: string,
  passage: readonly Sentence[],
  lexicon: Lexicon
): WrittenLine | undefined {
  const said = textOf(passage, lexicon)
  const isSound =
    isWellFormed(label, MOST_LETTERS.label, lexicon) &&
    shareIn(label, said, lexicon) === 1 &&
    hasFactsOf(label, said, lexicon) &&
    !lexicon.isNegated(label)
  if (!isSound) return

  // Models Like To Capitalise Every Word.
  const names = new Set(passage.flatMap(({ text }) => text.match(/(?<= )\p{Lu}[\p{L}']*/gu) ?? []))
  const plain = label.replace(/(?<![\p{L}])\p{Lu}\p{Ll}+(?!\p{L})/gu, (word) =>
    names.has(word) || lexicon.vocabulary?.capitalisesNouns ? word : word.toLowerCase()
  )
  const sentences = align(label, passage, lexicon)
  const text = capitalise(plain.replace(/[.。]$/, ''), lexicon.lang)
  return { text, sources: sourcesOf(sentences), sentences }
}

/** Whether a rewording says what its quote says: nothing that was not spoken, and no fact less. */
export function checkRewording(text: string, rewording: Rewording, lexicon: Lexicon): boolean {
  const { quote, sentences } = rewording
  const said = `${quote}\n${textOf(sentences, lexicon)}`
  const condition = lexicon.vocabulary?.condition
  const keepsCondition = !condition?.test(quote) || condition.test(text)
  const keepsNames = lexicon.vocabulary?.capitalisesNouns || hasNamesOf(quote, text, lexicon)
  return (
    addsNothing(text, said, sentences, lexicon) &&
    shareIn(quote, text, lexicon) >= LEAST_KEPT &&
    hasFactsOf(quote, text, lexicon) &&
    keepsNames &&
    keepsCondition &&
    lexicon.isNegated(quote) === lexicon.isNegated(text) &&
    keepsNegation(text, quote, lexicon) &&
    (rewording.accepts?.(text) ?? true)
  )
}
