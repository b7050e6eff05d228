import { bestOf } from '../text/ranking'
import { isQuestion, type Sentence } from '../transcript'
import type { KeyPhrase, Mention } from './key-phrases'
import { afterLeadIns, pairOf, type Quote, quoteOf, quotesOf } from './quotes'
import type { Talk } from './talk'
import { worthOf } from './worth'

/** The quote that explains a term. `meaning` is as much of it as should follow the term. */
export type Term = Quote & { mention: Mention; meaning: string; worth: number }

const LEAST_WORTH = -0.7
/** "Is called" is surer than "is a", so its sentence may be rougher: most of all if the name recurs. */
const NAMING_BONUS = { once: 0.6, recurring: 2 }
/** An announcement names a term without explaining it. */
const SPOILERS = ['stumble', 'transition', 'anotherDay'] as const
const LEAST_STRENGTH = 1.2
const MOST_GLOSS_WORDS = 25

/** The longest phrase that begins at `from`, or after an article there. */
function phraseFrom(from: number, sentence: Sentence, talk: Talk): Mention | undefined {
  const adjacent = talk.mentions[sentence.position]?.filter(({ start }) => {
    const between = sentence.text.slice(from, start)
    return (
      start >= from &&
      (!/[\p{L}\p{N},]/u.test(between) || talk.cues.has('article', between, 'whole'))
    )
  })
  return bestOf(adjacent ?? [], ({ start, end }) => end - start)
}

/** The best quote of the mention's own sentence that holds it. */
function quoteAround({ sentence, start }: Mention, talk: Talk): Quote {
  const holding = quotesOf(sentence, talk).filter(
    ({ sentences, words }) => sentences.length === 1 && words.some((word) => word.start === start)
  )
  return bestOf(holding, (quote) => worthOf(quote, talk)) ?? quoteOf(sentence, talk)
}

/** What is said of an everyday word, or long after a word came up, is a remark and no definition. */
function isNewTerm(mention: Mention, talk: Talk): boolean {
  const { mentions, strength } = mention.phrase
  const isNew = mentions.indexOf(mention) < Math.max(4, mentions.length / 5)
  return isNew && strength > Math.max(0, LEAST_STRENGTH - talk.handicap)
}

/** "Entropy is a measure of ..." */
function definedIn(sentence: Sentence, talk: Talk): Term | undefined {
  const mention = phraseFrom(afterLeadIns(sentence.text, talk.cues), sentence, talk)
  if (!mention || !isNewTerm(mention, talk)) return
  const verbLength = talk.cues.endOf('defines', sentence.text.slice(mention.end), 'start')
  if (verbLength < 0) return

  const quote = quoteAround(mention, talk)
  const end = quote.isExcerpt ? quote.words.at(-1)?.end : undefined
  const meaning = quoteOf(sentence, talk, mention.end + verbLength, end).text
  return { ...quote, mention, meaning, worth: worthOf(quote, talk) }
}

/** "... entropy, which is a measure of ..." */
function glossedIn(sentence: Sentence, talk: Talk): Term | undefined {
  const { text, position } = sentence
  const glossed = talk.mentions[position]?.filter(
    ({ end }) => text[end] === ',' && talk.cues.has('glosses', text.slice(end), 'start')
  )
  const mention = bestOf(glossed ?? [], ({ start }) => -start)
  if (!mention || !isNewTerm(mention, talk)) return
  // In "the rate of growth, which is ..." the gloss may belong to either noun.
  const before = talk.words[position]?.filter(
    ({ end, kind }) => end < mention.start && kind !== 'article'
  )
  if (before?.at(-2)?.role === 'noun') return

  const from = mention.end + talk.cues.endOf('glosses', text.slice(mention.end), 'start')
  const comma = text.indexOf(', ', from)
  const gloss = quoteOf(sentence, talk, from, comma < 0 ? undefined : comma)
  if (gloss.words.length < 4 || gloss.words.length > MOST_GLOSS_WORDS) return
  const quote = quoteAround(mention, talk)
  return { ...quote, mention, meaning: gloss.text, worth: worthOf(quote, talk) }
}

/** Where the tagger took a name's second word for a verb, the phrase is only its first. */
function isHalfAName({ sentence, end, phrase }: Mention, { words }: Talk): boolean {
  const next = words[sentence.position]?.find((word) => word.start === end + 1)
  return phrase.stems.length === 1 && next?.kind === 'topical'
}

/** "... is called entropy." What it is may be in the sentence before, or the one after. */
function namedIn(sentence: Sentence, talk: Talk): Term | undefined {
  const { cues, sentences } = talk
  const from = cues.endOf('names', sentence.text)
  const mention = from < 0 ? undefined : phraseFrom(from, sentence, talk)
  if (!mention || isHalfAName(mention, talk)) return

  let quote = quoteAround(mention, talk)
  const [previous, next] = [sentences[sentence.position - 1], sentences[sentence.position + 1]]
  const description = quote.words.filter(
    ({ kind, stem }) => kind === 'topical' && !mention.phrase.stems.includes(stem)
  )
  const sequel = next ? quoteOf(next, talk).text : ''
  const isLastWord = quote.words.at(-1)?.end === mention.end && !quote.isExcerpt
  if (previous && description.length < (cues.has('leaning', quote.text, 'start') ? 7 : 2)) {
    quote = pairOf(previous, sentence, talk)
  } else if (
    next &&
    isLastWord &&
    cues.has('sequel', next.text, 'start') &&
    cues.has('definition', sequel)
  ) {
    quote = pairOf(sentence, next, talk)
  }
  const bonus = NAMING_BONUS[mention.phrase.mentions.length > 2 ? 'recurring' : 'once']
  return { ...quote, mention, meaning: quote.text, worth: worthOf(quote, talk) + bonus }
}

/** The terms that the speaker explains, each with its best explanation. */
export function findTerms(talk: Talk): Term[] {
  const terms = new Map<KeyPhrase, Term>()
  for (const sentence of talk.sentences) {
    if (isQuestion(sentence.text)) continue
    const term = definedIn(sentence, talk) ?? glossedIn(sentence, talk) ?? namedIn(sentence, talk)
    if (!term || SPOILERS.some((cue) => talk.cues.has(cue, term.meaning))) continue
    if (talk.lexicon.contentStems(term.meaning).length < 3) continue
    if (term.worth > (terms.get(term.mention.phrase)?.worth ?? LEAST_WORTH)) {
      terms.set(term.mention.phrase, term)
    }
  }
  return [...terms.values()]
}
