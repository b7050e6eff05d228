import { bestOf } from '../text/ranking'
import { isQuestion, type Sentence } from '../transcript'
import { type Name, nounPhrasesIn, termFrom, termOf, wordsBetween } from './names'
import { jointsOf, pairOf, type Quote, quoteOf, quotesOf } from './quotes'
import type { Talk } from './talk'
import { worthOf } from './worth'

/** "Is called" always defines. "X is a" may only make a remark, and "X, a ..." mostly does. */
const SURENESS = ['sure', 'likely', 'faint'] as const

/** The quote that explains a name. `meaning` is as much of it as should follow the name. */
export type Definition = Quote & {
  name: Name
  meaning: string
  sureness: (typeof SURENESS)[number]
  worth: number
}

type Frame = (sentence: Sentence, talk: Talk) => Definition | Definition[] | undefined

const GLOSS_WORDS = { fewest: 5, most: 25 }

/** The best quote of the name's own sentence that holds it. */
function quoteAround({ sentence, start }: Name, talk: Talk): Quote {
  const holding = quotesOf(sentence, talk).filter(
    ({ sentences, words }) => sentences.length === 1 && words.some((word) => word.start === start)
  )
  return bestOf(holding, (quote) => worthOf(quote, talk)) ?? quoteOf(sentence, talk)
}

function explainedFrom(
  from: number,
  name: Name,
  sureness: Definition['sureness'],
  talk: Talk
): Definition {
  const quote = quoteAround(name, talk)
  const end = jointsOf(name.sentence, talk).find(
    (at) => at > from && !talk.cues.has('contrast', name.sentence.text.slice(at), 'start')
  )
  const meaning = quoteOf(name.sentence, talk, from, end).text
  const worth = worthOf(quoteOf(name.sentence, talk, name.start, end), talk)
  return { ...quote, name, meaning, sureness, worth }
}

/** "Is a measure" and "are private armies" say what something is. "Is useful" does not. */
function opensNounPhrase(from: number, sentence: Sentence, talk: Talk): boolean {
  const { text } = sentence
  const words = wordsBetween(sentence, from, text.length, talk)
  const head = words.find(({ role, start }) => role !== 'modifier' && text[start - 1] !== '-')
  const isCounted = words[0]?.text === 'one' && words[1]?.role === 'noun'
  return (
    words[0]?.kind === 'article' || isCounted || (head?.role === 'noun' && head.kind !== 'function')
  )
}

/** "Entropy is a measure of ...", "By entropy we mean ..." */
function definedFrom(clauseStart: number, sentence: Sentence, talk: Talk): Definition | undefined {
  const { cues } = talk
  const { text } = sentence
  const opening = cues.afterLeadIns(text, clauseStart)
  const from = cues.after('introduces', text, clauseStart) ?? opening
  const verbs = from > opening ? (['explains'] as const) : (['defines', 'copula'] as const)

  for (const verb of verbs) {
    const cue = cues.find(verb, text, from)
    if (!cue) continue
    // "Semantic memory, on the other hand, is ..."
    const aside = text.slice(from, cue.start).search(/, [^,]{1,50}, $|$/)
    const name = termOf(wordsBetween(sentence, from, from + aside, talk), sentence)
    const isRemark = verb === 'copula' && !opensNounPhrase(cue.end, sentence, talk)
    if (name && !isRemark)
      return explainedFrom(cue.end, name, verb === 'copula' ? 'likely' : 'sure', talk)
  }
}

/** "Systole is ..., and diastole is ..." defines two terms. */
const defined: Frame = (sentence, talk) => {
  const starts = [talk.cues.after('field', sentence.text) ?? 0, ...jointsOf(sentence, talk)]
  return starts.flatMap((start) => definedFrom(start, sentence, talk) ?? [])
}

/** "What is entropy? It's a measure of ...", "It starts with a nebula. That's a cloud of ..." */
const answered: Frame = (sentence, talk) => {
  const previous = talk.sentences[sentence.position - 1]
  const from = talk.cues.after('givesMeaning', sentence.text)
  if (!previous || from === undefined) return
  const closing = nounPhrasesIn(previous, talk).at(-1) ?? []
  const name = termOf(closing, previous)
  if (!name || closing.at(-1) !== talk.words[previous.position]?.at(-1)) return

  const isAsked = talk.cues.has('asksMeaning', previous.text.slice(0, closing[0]?.start), 'end')
  const { text: meaning } = quoteOf(sentence, talk, from)
  const pair = pairOf(previous, sentence, talk)
  return {
    ...pair,
    name,
    meaning,
    sureness: isAsked ? 'sure' : 'faint',
    worth: worthOf(pair, talk),
  }
}

/** "... entropy, which is a measure of ..." */
const glossed: Frame = (sentence, talk) => {
  const { text, position } = sentence
  const mentions = talk.mentions[position]?.filter(
    ({ end }) => text[end] === ',' && talk.cues.has('glosses', text.slice(end), 'start')
  )
  const mention = bestOf(mentions ?? [], ({ start }) => -start)
  const name = mention && termOf(wordsBetween(sentence, mention.start, mention.end, talk), sentence)
  if (!name) return
  // In "the rate of growth, which is ..." the gloss may belong to either noun.
  const before = wordsBetween(sentence, 0, name.start, talk).filter(
    ({ kind }) => kind !== 'article'
  )
  if (before.at(-2)?.role === 'noun' && before.at(-1)?.role !== 'verb') return

  const from = name.end + talk.cues.endOf('glosses', text.slice(name.end), 'start')
  const { length } = wordsBetween(sentence, from, text.length, talk)
  if (length < GLOSS_WORDS.fewest || length > GLOSS_WORDS.most) return
  return explainedFrom(from, name, 'faint', talk)
}

/** The words before "is called" or ", and we call that", where they are a whole description. */
function descriptionBefore(at: number, quote: Quote, talk: Talk): string | undefined {
  const [sentence] = quote.sentences
  const from = quote.words[0]?.start ?? 0
  const said = sentence.text.slice(from, at)
  const comma = said.lastIndexOf(',')
  const isSubject = comma < 0 && talk.cues.has('copula', sentence.text.slice(at), 'start')
  const isClause =
    comma > 0 &&
    wordsBetween(sentence, from + comma, at, talk).every(({ kind }) => kind === 'function')
  if (isSubject || isClause) return quoteOf(sentence, talk, from, isClause ? from + comma : at).text
}

/** "... is called entropy." What it is may be in the sentence before, or the one after. */
const named: Frame = (sentence, talk) => {
  const { cues, sentences } = talk
  const cue = cues.find('names', sentence.text)
  const name = cue && termFrom(cue.end, sentence, talk)
  if (!name) return

  const quote = quoteAround(name, talk)
  const [previous, next] = [sentences[sentence.position - 1], sentences[sentence.position + 1]]
  const description = quote.words.filter(
    ({ kind, start }) => kind === 'topical' && (start < cue.start || start >= name.end)
  )
  const isLastWord = quote.words.at(-1)?.end === name.end
  const explainedBy = (said: Quote, meaning = said.text): Definition => ({
    ...said,
    name,
    meaning,
    sureness: 'sure',
    worth: worthOf({ ...said, ownWords: said.words }, talk),
  })

  const leans = cues.has('leaning', quote.text, 'start')
  const sequel = next && cues.after('givesMeaning', next.text)
  if (next && sequel !== undefined && isLastWord && description.length < GLOSS_WORDS.fewest) {
    return explainedBy(pairOf(sentence, next, talk), quoteOf(next, talk, sequel).text)
  }
  const isBare = wordsBetween(sentence, quote.words[0]?.start ?? 0, cue.start, talk).length <= 1
  const isThin = (leans || (isBare && isLastWord)) && description.length < GLOSS_WORDS.fewest
  if (previous && (isThin || cues.has('pronoun', quote.text, 'start'))) {
    const before = quoteOf(previous, talk)
    const saysAll = isBare && isLastWord && worthOf(before, talk) > 0
    return explainedBy(pairOf(previous, sentence, talk), saysAll ? before.text : undefined)
  }
  if (description.length < 2) return
  return explainedBy(quote, isLastWord ? descriptionBefore(cue.start, quote, talk) : undefined)
}

/** "The gap between rain and flood is the lag time." */
const identified: Frame = (sentence, talk) => {
  const { text } = sentence
  const cue = talk.cues.find('identifies', text)
  const name = cue && termFrom(cue.end, sentence, talk)
  if (!name || !/^[,.]/.test(text.slice(name.end)) || name.words.at(-1)?.role !== 'noun') return
  const description = quoteOf(sentence, talk, 0, cue.start)
  const [first] = description.words
  const isThing = first?.kind === 'article' || first?.text.endsWith('ing')
  if (!isThing || description.words.length < GLOSS_WORDS.fewest + 1) return

  const quote = quoteAround(name, talk)
  const meaning = descriptionBefore(cue.start, quote, talk) ?? quote.text
  return { ...quote, name, meaning, sureness: 'faint', worth: worthOf(quote, talk) }
}

/** What a sentence explains, by the surest of the ways in which it seems to define something. */
export function definitionsIn(sentence: Sentence, talk: Talk): Definition[] {
  if (isQuestion(sentence.text)) return []
  // "A whale is a fish. Wrong." defines nothing, but a myth can have a name.
  const isDisowned = talk.cues.has('denial', sentence.text)
  const frames = isDisowned ? [named] : [defined, named, answered, glossed, identified]
  const definitions = frames.flatMap((frame) => frame(sentence, talk) ?? [])
  const surest = SURENESS.find((level) => definitions.some(({ sureness }) => sureness === level))
  return definitions.filter(({ sureness }) => sureness === surest)
}
