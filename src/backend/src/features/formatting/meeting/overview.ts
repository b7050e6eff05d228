import { capitalise, type Line, type MeetingBody } from '@hearleaf/contracts'
import type { KeyPhrase, Mention } from '../lecture/key-phrases'
import type { Talk } from '../lecture/talk'
import { labelOf, listTopics, sharesWord, type Topic } from '../lecture/topics'
import { sourcesOf } from '../transcript'
import type { Discussion } from './discussion'
import type { Item } from './items/item'
import { quoteOf } from './lines/context'
import { trimmed } from './lines/line'
import type { Turn } from './moves/turn'

const TOPICS = { title: 2, summary: 5 }
const OPENING_TURNS = { purpose: 40, headline: 8 }
const MOST_HEADLINE_WORDS = 6

/** Stems that pass for nouns and name no subject: people, deadlines and murmurs. */
function nonSubjects({ turns, lexicon }: Discussion): Set<string> {
  const words = turns.flatMap(({ addressed, doer, thanked, due, text, core }) => [
    ...[addressed, doer, thanked].map((person) => person?.name),
    core ? due : text,
  ])
  return new Set(lexicon.contentStems(words.join(' ')))
}

/** The noun phrases that the items speak of, the weightiest first. */
function topicsOf(
  items: Item[],
  purpose: Turn | undefined,
  discussion: Discussion,
  talk: Talk
): Topic[] {
  const excluded = nonSubjects(discussion)
  const stemsOf = (texts: { text: string }[]): Set<string> =>
    new Set(texts.flatMap(({ text }) => discussion.nounsIn(text)))
  const minuted = stemsOf(items)
  const decided = stemsOf(items.filter(({ list }) => list === 'decisions'))
  const announced = stemsOf(purpose ? [purpose] : [])
  const followsArticle = ({ sentence, start }: Mention): boolean =>
    talk.words[sentence.position]?.findLast((word) => word.start < start)?.kind === 'article'

  function scoreOf({ stems, mentions }: KeyPhrase): number {
    const isIn = (set: Set<string>): number => Number(stems.every((stem) => set.has(stem)))
    const isNoun =
      discussion.isNoun(stems.at(-1) ?? '') && !stems.some((stem) => excluded.has(stem))
    if (discussion.cues.chairing.test(stems.join(' '))) return 0
    const isSurelyNoun = mentions.length > 1 || mentions.some(followsArticle)
    if (!isNoun || !isSurelyNoun || !(isIn(minuted) || isIn(announced) || mentions.length > 2))
      return 0
    const presence = Math.log2(1 + mentions.length) * Math.min(2, stems.length) ** 0.7
    return presence + isIn(decided) + 3 * isIn(announced)
  }

  const phrases = new Set(talk.mentions.flat().map(({ phrase }) => phrase))
  const scored = [...phrases].map((phrase) => ({
    phrase,
    mentions: phrase.mentions,
    score: scoreOf(phrase),
  }))
  const topics: Topic[] = []
  for (const topic of scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)) {
    const isNew = !topics.some((other) => sharesWord(topic, other))
    if (isNew && topics.length < TOPICS.summary) topics.push(topic)
  }
  return topics
}

/** "Right, the office move." */
function headlineOf(discussion: Discussion, talk: Talk): string | undefined {
  for (const { core, text, asks, sentence, cues } of discussion.turns.slice(
    0,
    OPENING_TURNS.headline
  )) {
    if (text === core || asks || cues.has('topic')) continue
    const [phrase = ''] = trimmed(core, discussion).split(', ')
    const start = sentence.text.indexOf(phrase)
    const words =
      talk.words[sentence.position]?.filter(
        (word) => word.start >= start && word.start < start + phrase.length
      ) ?? []
    const isNounPhrase = words.at(-1)?.role === 'noun' && !words.some(({ role }) => role === 'verb')
    const fits =
      words[0]?.kind === 'article' ? words.length <= MOST_HEADLINE_WORDS : words.length === 2
    if (isNounPhrase && fits && discussion.subjectOf(phrase).size >= 2)
      return capitalise(phrase, talk.lang)
  }
}

/** "Today we're going to plan the spring launch." */
function objectOf({ core }: Turn, discussion: Discussion): string | undefined {
  const object = trimmed(core.split(discussion.phrasing.purpose)[1] ?? '', discussion)
  const fits =
    discussion.lexicon.words(object).length <= MOST_HEADLINE_WORDS &&
    discussion.subjectOf(object).size >= 2
  return fits ? capitalise(object, discussion.lexicon.lang) : undefined
}

function purposeOf({ turns, phrasing }: Discussion): Turn | undefined {
  const opening = turns.slice(0, OPENING_TURNS.purpose)
  return opening.find(({ core, subject }) => subject.size >= 2 && phrasing.purpose.test(core))
}

/** What the meeting was for, where someone said so, and the subjects that came to something. */
export function overviewOf(
  items: Item[],
  discussion: Discussion,
  talk: Talk
): Pick<MeetingBody, 'title' | 'summary'> {
  const purpose = purposeOf(discussion)
  const topics = topicsOf(items, purpose, discussion, talk)
  const summary: Line[] = []
  if (purpose) {
    summary.push({
      id: 'summary-purpose',
      text: quoteOf(purpose, discussion),
      sources: purpose.sentence.sources,
    })
  }
  if (topics.length > 0) {
    const text = talk.cues.overview.replace('%', () => listTopics(topics, talk))
    const sources = sourcesOf(topics.flatMap(({ mentions }) => mentions[0]?.sentence ?? []))
    summary.push({ id: 'summary-topics', text, sources })
  }
  // Only a tagger can tell that a phrase has no verb.
  const headline = talk.cues.nouns === 'tagged' ? headlineOf(discussion, talk) : undefined
  const title =
    (purpose && objectOf(purpose, discussion)) ??
    headline ??
    labelOf(topics.slice(0, TOPICS.title), talk)
  return { title: title || undefined, summary }
}
