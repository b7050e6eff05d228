import { isQuestion, type Sentence } from '../transcript'
import { type Name, nameOf, nounPhrasesIn, wordsBetween } from './names'
import { quoteOf } from './quotes'
import type { Span, Talk } from './talk'
import { isContent, type Word } from './words'

const MOST_WORDS = { announced: 9, shortSentence: 18, bare: 4, bareSentence: 9, question: 9 }
const ECHO_REACH = 12
/** With one of these a name is talk about the lesson, and no name of a topic. */
const SPOILERS = [
  'speaker',
  'audience',
  'pointing',
  'hedge',
  'stagecraft',
  'chatter',
  'noTopic',
] as const

function topicOf(words: Word[], sentence: Sentence, { cues }: Talk): Name | undefined {
  const name = nameOf(words, sentence)
  const [first] = words
  const opensWell =
    isContent(first) || first?.kind === 'article' || cues.has('asks', name.text, 'start')
  const isTopic =
    opensWell &&
    isContent(words.at(-1)) &&
    words.some(({ kind }) => kind === 'topical') &&
    !SPOILERS.some((cue) => cues.has(cue, name.text))
  return isTopic ? name : undefined
}

/** "Let's move on to the Treaty of Versailles, which ..." names "the Treaty of Versailles". */
export function announcedIn(
  sentence: Sentence,
  cue: 'aim' | 'transition',
  talk: Talk
): Name | undefined {
  const { text } = sentence
  const announcement = talk.cues.find(cue, text)
  if (!announcement) return
  const from = talk.cues.afterLeadIns(text, announcement.end)
  const [clause = ''] = /^.*?(?=[,;:.?!](?:\s|$)|[，。]| ?--|$)/.exec(text.slice(from)) ?? []
  const to = Math.min(
    from + clause.length,
    talk.cues.find('digression', text, from)?.start ?? Infinity
  )
  const words = wordsBetween(sentence, from, to, talk)
  return words.length <= MOST_WORDS.announced ? topicOf(words, sentence, talk) : undefined
}

/** The noun phrases of a short sentence that could name a topic. */
export function topicsIn(sentence: Sentence, talk: Talk): Name[] {
  if (sentence.size > MOST_WORDS.shortSentence) return []
  return nounPhrasesIn(sentence, talk)
    .filter((words) => words.length <= MOST_WORDS.announced)
    .filter(([first]) => talk.cues.nouns === 'tagged' || first?.kind === 'article')
    .flatMap((words) => topicOf(words, sentence, talk) ?? [])
}

/** "All right, taxes." and "Now the scary part, false memories." */
function bareTopicIn(sentence: Sentence, talk: Talk): Name | undefined {
  const { text, size, position } = sentence
  const { cues } = talk
  if (size > MOST_WORDS.bareSentence || isQuestion(text)) return

  const said = wordsBetween(sentence, cues.afterLeadIns(text), text.length, talk)
  const words = said.filter(({ start }) => start > text.lastIndexOf(','))
  const isVerbless =
    cues.nouns === 'tagged'
      ? said.every(({ role, text }) => role !== 'verb' || text.endsWith('ing'))
      : said.length === 2 && said[0]?.kind === 'article'
  const name = isVerbless && words.length <= MOST_WORDS.bare && topicOf(words, sentence, talk)
  if (!name) return

  // "Okay, Priya." only calls on a student. A topic is taken up, or is a word such as "treatment".
  const echoes = countEchoes(name, { start: position, end: position + ECHO_REACH }, talk)
  const isAbstract = cues.has('abstract', name.text, 'end')
  const isTopic = cues.has('opener', text, 'start') ? echoes > 0 || isAbstract : echoes > 2
  return isTopic ? name : undefined
}

/** The topic that a sentence opens, in the speaker's words. */
export const signpostIn = (sentence: Sentence, talk: Talk): Name | undefined =>
  talk.cues.has('anotherDay', sentence.text)
    ? undefined
    : (announcedIn(sentence, 'transition', talk) ?? bareTopicIn(sentence, talk))

/** "So what makes demand elastic?", which the speaker goes on to answer. */
export function leadingQuestionIn(sentence: Sentence, talk: Talk): Name | undefined {
  if (!isQuestion(sentence.text)) return
  const { text, words } = quoteOf(sentence, talk)
  const standsAlone =
    talk.cues.has('asks', text, 'start') && !talk.cues.has('pronoun', text) && !text.includes(',')
  return standsAlone && words.length <= MOST_WORDS.question
    ? topicOf(words, sentence, talk)
    : undefined
}

/** How many other sentences of a span take up the name, or half of it. */
export function countEchoes({ words, sentence }: Name, { start, end }: Span, talk: Talk): number {
  const stems = words.filter(({ kind }) => kind === 'topical').map(({ stem }) => stem)
  const echoes = talk.words.slice(start, end).filter((said, at) => {
    const shared = stems.filter((stem) => said.some((word) => word.stem === stem))
    return start + at !== sentence.position && 2 * shared.length >= stems.length
  })
  return echoes.length
}
