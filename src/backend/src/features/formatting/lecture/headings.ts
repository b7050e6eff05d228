import { capitalise } from '@hearleaf/contracts'
import type { Sentence } from '../transcript'
import type { KeyPhrase, Mention } from './key-phrases'
import type { Part } from './outline'
import type { Talk } from './talk'
import type { Term } from './terms'
import { listTopics, rankTopics, sharesWord, type Topic } from './topics'

export type HeadedPart = Part & { heading: string; topics: Topic[] }

/** How many letters may lie between "let's talk about" and the name of the topic. */
const ANNOUNCEMENT_REACH = 30
const MOST_WORDS = 5

export function isAnnounced(
  { sentence, start }: Mention,
  cue: 'aim' | 'transition',
  { cues }: Talk
): boolean {
  const end = cues.endOf(cue, sentence.text)
  return end >= 0 && start >= end && start - end <= ANNOUNCEMENT_REACH
}

/** The best topic, with a second where that is nearly as strong and no part of the first. */
function leading(ranked: Topic[]): Topic[] {
  const [first] = ranked
  if (!first) return []
  const second = ranked.find((topic) => !sharesWord(topic, first))
  const fits = second && first.phrase.stems.length + second.phrase.stems.length <= MOST_WORDS
  // One word alone seldom says enough.
  const least = first.score * (first.phrase.stems.length === 1 ? 0.4 : 0.7)
  return fits && second.score >= least ? [first, second] : [first]
}

const label = (topics: Topic[], talk: Talk): string =>
  capitalise(listTopics(topics, talk), talk.lang)

/** Heads each part with the topics that it announces, explains or keeps to. No topic heads two. */
export function withHeadings(outline: Part[], terms: Term[], talk: Talk): HeadedPart[] {
  const used = new Set<KeyPhrase>()
  const explained = new Set(terms.map((term) => term.mention))
  return outline.map((part) => {
    const quoted = part.points.flatMap((point) => point.sentences)
    const weightOf = (mention: Mention): number => {
      const isOpening = mention.sentence.position < part.start + 3
      if (isOpening && isAnnounced(mention, 'transition', talk)) return 6
      if (explained.has(mention)) return 4
      return quoted.includes(mention.sentence) ? 2 : 1
    }
    // A heading must not promise what none of its points speaks of.
    const ranked = rankTopics(part, talk, weightOf).filter(({ phrase }) =>
      part.points.some(({ stems }) => phrase.stems.every((stem) => stems.has(stem)))
    )
    const fresh = ranked.filter(({ phrase }) => !used.has(phrase))
    const topics = leading(fresh.length > 0 ? fresh : ranked)
    for (const { phrase } of topics) used.add(phrase)
    return { ...part, topics, heading: label(topics, talk) || openingWords(quoted[0], talk) }
  })
}

function openingWords(sentence: Sentence | undefined, talk: Talk): string {
  const words = talk.words[sentence?.position ?? 0]?.slice(0, MOST_WORDS)
  return sentence?.text.slice(0, words?.at(-1)?.end) ?? ''
}

/** What the speaker announced at the start, as far as the talk bears it out. Otherwise what it dwells on. */
export function findTitle(talk: Talk): string {
  const { length } = talk.sentences
  const opening = Math.max(5, length / 8)
  const ranked = rankTopics({ start: 0, end: length }, talk).map((topic) => {
    const early = topic.mentions.filter(({ sentence }) => sentence.position < opening)
    const isAim = early.some((mention) => isAnnounced(mention, 'aim', talk))
    const tenths = new Set(
      topic.mentions.map(({ sentence }) => Math.floor((10 * sentence.position) / length))
    )
    const isFirst = early.some(({ sentence }) => sentence.position < 3)
    const prominence =
      1 + 2 * Number(isAim) + 0.4 * Number(isFirst) + 0.3 * Number(early.length > 0)
    return { ...topic, score: topic.score * prominence * Math.sqrt(tenths.size) }
  })
  return label(leading(ranked.sort((a, b) => b.score - a.score)), talk)
}
