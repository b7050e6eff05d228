import { bestOf } from '../../text/ranking'
import type { Sentence } from '../../transcript'
import { type Name, termFrom, wordsBetween } from '../names'
import { pairOf, type Quote, quoteOf } from '../quotes'
import type { Talk } from '../talk'
import { worthOf } from '../worth'
import { type Definition, quoteAround } from './definition'

/** How many words of substance a description has, beside the name. */
const DESCRIPTION = { least: 2, full: 5 }
const SHORTEST_SUBJECT_WORDS = 6

function explainedBy(quote: Quote, name: Name, talk: Talk, meaning = quote.text): Definition {
  const worth = worthOf({ ...quote, ownWords: quote.words }, talk)
  return { ...quote, name, meaning, sureness: 'sure', worth }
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

/** "This is called entropy." leaves the explaining to the sentence before it, or the one after. */
function explainedNearby(
  name: Name,
  leans: boolean,
  isBare: boolean,
  talk: Talk
): Definition | undefined {
  const { sentence } = name
  const previous = talk.sentences[sentence.position - 1]
  const next = talk.sentences[sentence.position + 1]
  const options: Definition[] = []
  if (previous && leans) {
    const before = quoteOf(previous, talk)
    const meaning = isBare && worthOf(before, talk) > 0 ? before.text : undefined
    options.push(explainedBy(pairOf(previous, sentence, talk), name, talk, meaning))
  }
  const from = next && talk.cues.after('givesMeaning', next.text)
  if (next && from !== undefined) {
    options.push(
      explainedBy(pairOf(sentence, next, talk), name, talk, quoteOf(next, talk, from).text)
    )
  }
  return bestOf(options, ({ worth }) => worth)
}

/** "... is called entropy." */
export function namedIn(sentence: Sentence, talk: Talk): Definition | undefined {
  const { cues } = talk
  const cue = cues.find('names', sentence.text)
  const name = cue && termFrom(cue.end, sentence, talk)
  if (!name) return

  const quote = quoteAround(name, talk)
  const rest = quote.words.filter(({ start }) => start < cue.start || start >= name.end)
  const substance = rest.filter(({ kind }) => kind === 'topical').length
  const isBare = rest.length <= 1
  const leans = isBare || cues.has('leaning', quote.text, 'start')
  const isLastWord = quote.words.at(-1)?.end === name.end
  const isThin = substance < DESCRIPTION.full || cues.has('pronoun', quote.text, 'start')

  const nearby = isThin && (leans || isLastWord) && explainedNearby(name, leans, isBare, talk)
  if (nearby) return nearby
  if (substance < DESCRIPTION.least) return
  return explainedBy(
    quote,
    name,
    talk,
    isLastWord ? descriptionBefore(cue.start, quote, talk) : undefined
  )
}

/** "The gap between rain and flood is the lag time." */
export function identifiedIn(sentence: Sentence, talk: Talk): Definition | undefined {
  const { text } = sentence
  const cue = talk.cues.find('identifies', text)
  const name = cue && termFrom(cue.end, sentence, talk)
  if (!name || !/^[,.]/.test(text.slice(name.end)) || name.words.at(-1)?.role !== 'noun') return
  const description = quoteOf(sentence, talk, 0, cue.start)
  const [first] = description.words
  const isThing = first?.kind === 'article' || first?.text.endsWith('ing')
  if (!isThing || description.words.length < SHORTEST_SUBJECT_WORDS) return

  const quote = quoteAround(name, talk)
  const meaning = descriptionBefore(cue.start, quote, talk) ?? quote.text
  return { ...quote, name, meaning, sureness: 'faint', worth: worthOf(quote, talk) }
}
