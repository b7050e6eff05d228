import { bestOf } from '../../text/ranking'
import type { Sentence } from '../../transcript'
import { type Name, nounPhrasesIn, termOf, wordsBetween } from '../names'
import { jointsOf, pairOf, quoteOf } from '../quotes'
import type { Talk } from '../talk'
import { worthOf } from '../worth'
import { type Definition, quoteAround } from './definition'

const GLOSS_WORDS = { fewest: 5, most: 25 }
/** Between a name and its verb: "Semantic memory, on the other hand, is ..." */
const ASIDE = /, [^,]{1,50}, $/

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
  if (talk.cues.has('remark', text.slice(from), 'start')) return false
  const isCounted = words[0]?.text === 'one' && words[1]?.role === 'noun'
  return (
    words[0]?.kind === 'article' || isCounted || (head?.role === 'noun' && head.kind !== 'function')
  )
}

/** "Entropy is a measure of ...", "By entropy we mean ..." */
function definedFrom(clauseStart: number, sentence: Sentence, talk: Talk): Definition | undefined {
  const { cues } = talk
  const { text } = sentence
  const afterField = cues.after('field', text, clauseStart)
  const opening = cues.afterLeadIns(text, afterField ?? clauseStart)
  const from = cues.after('introduces', text, opening) ?? opening
  const verbs = from > opening ? (['explains'] as const) : (['defines', 'copula'] as const)

  for (const verb of verbs) {
    const cue = cues.find(verb, text, from)
    if (!cue || (verb === 'copula' && !opensNounPhrase(cue.end, sentence, talk))) continue
    const [aside = ''] = ASIDE.exec(text.slice(from, cue.start)) ?? []
    const name = termOf(wordsBetween(sentence, from, cue.start - aside.length, talk), sentence)
    if (!name) continue

    const definition = explainedFrom(cue.end, name, verb === 'copula' ? 'likely' : 'sure', talk)
    // "For Marx, religion is ..." would mislead without its first words.
    return afterField || aside ? { ...definition, meaning: definition.text } : definition
  }
}

/** Each clause of a sentence can define a term. */
export const definedIn = (sentence: Sentence, talk: Talk): Definition[] =>
  [0, ...jointsOf(sentence, talk)].flatMap((start) => definedFrom(start, sentence, talk) ?? [])

/** "What is entropy? It's a measure of ...", "It starts with a nebula. That's a cloud of ..." */
export function answeredIn(sentence: Sentence, talk: Talk): Definition | undefined {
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
export function glossedIn(sentence: Sentence, talk: Talk): Definition | undefined {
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
