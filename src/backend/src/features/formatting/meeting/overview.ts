import { capitalise, type Line, type MeetingBody } from '@hearleaf/contracts'
import type { KeyPhrase, Mention } from '../lecture/key-phrases'
import type { Talk } from '../lecture/talk'
import { labelOf, listTopics, sharesWord, type Topic } from '../lecture/topics'
import { sourcesOf } from '../transcript'
import type { Discussion } from './discussion'
import type { Findings } from './items/findings'
import type { Item } from './items/item'
import type { Turn } from './moves/turn'
import { quoteOf } from './lines/context'

const TOPICS = { title: 2, summary: 5 }
const OPENING_TURNS = 40

/** Stems that name no subject: people, days and murmurs. */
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
  const stated = items.map(({ list, text }) => ({
    list,
    stems: discussion.subjectOf(text.replace(/ \(.*/, '')),
  }))
  const followsArticle = ({ sentence, start }: Mention): boolean =>
    talk.words[sentence.position]?.findLast((word) => word.start < start)?.kind === 'article'

  function scoreOf({ stems, mentions }: KeyPhrase): number {
    const holders = stated.filter((item) => stems.every((stem) => item.stems.has(stem)))
    const isThing = mentions.length > 2 || mentions.some(followsArticle)
    const isPurpose = mentions.some(({ sentence }) => sentence === purpose?.sentence)
    const matters = holders.length > 0 || isPurpose || mentions.length > 2
    if (!isThing || !matters || stems.some((stem) => excluded.has(stem))) return 0
    const isDecided = holders.some(({ list }) => list === 'decisions')
    const rarity = Math.min(1, Math.max(...stems.map((stem) => talk.keyness.get(stem) ?? 0)))
    const weight = Math.log2(1 + mentions.length) * Math.min(2, stems.length) ** 0.7
    return (0.5 + rarity) * (weight + Number(isDecided) + 3 * Number(isPurpose))
  }

  const phrases = new Set(talk.mentions.flat().map(({ phrase }) => phrase))
  const scored = [...phrases].map((phrase) => ({
    phrase,
    mentions: phrase.mentions,
    score: scoreOf(phrase),
  }))
  const topics: Topic[] = []
  for (const topic of scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)) {
    if (topics.length < TOPICS.summary && !topics.some((other) => sharesWord(topic, other)))
      topics.push(topic)
  }
  return topics
}

function purposeOf({ turns, phrasing }: Discussion): Turn | undefined {
  return turns
    .slice(0, OPENING_TURNS)
    .find(({ core, subject }) => subject.size >= 2 && phrasing.purpose.test(core))
}

function subjectsLine(topics: Topic[], talk: Talk): Line[] {
  if (topics.length === 0) return []
  const text = capitalise(
    talk.cues.overview.replace('%', () => listTopics(topics, talk)),
    talk.lang
  )
  const sources = sourcesOf(topics.flatMap(({ mentions }) => mentions[0]?.sentence ?? []))
  return [{ id: 'summary-topics', text, sources }]
}

/** What the meeting was for, where someone said so, and the subjects that came to something. */
export function overviewOf(
  findings: Findings,
  discussion: Discussion,
  talk: Talk
): Pick<MeetingBody, 'title' | 'summary'> {
  const purpose = purposeOf(discussion)
  const topics = topicsOf(findings.sure, purpose, discussion, talk)
  const opening = purpose
    ? [
        {
          id: 'summary-purpose',
          text: quoteOf(purpose, discussion),
          sources: purpose.sentence.sources,
        },
      ]
    : []
  return {
    title: labelOf(topics.slice(0, TOPICS.title), talk) || undefined,
    summary: [...opening, ...subjectsLine(topics, talk)],
  }
}
