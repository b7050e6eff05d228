import { bestOf } from '../text/ranking'
import type { KeyPhrase, Mention } from './key-phrases'
import type { Part } from './outline'
import type { Talk } from './talk'
import type { Term } from './terms'
import { isAnnounced, labelOf, leading, rankTopics, type Topic } from './topics'

export type HeadedPart = Part & { heading: string; topics: Topic[] }

const FALLBACK_WORDS = 5

/** The topics that a part announces, explains or keeps to, best first. */
function rankFor(part: Part, explained: Set<Mention>, talk: Talk): Topic[] {
  const quoted = part.points.flatMap((point) => point.sentences)
  const topics = rankTopics(part, talk, (mention) => {
    const isOpening = mention.sentence.position < part.start + 3
    if (isOpening && isAnnounced(mention, 'transition', talk)) return 6
    if (explained.has(mention)) return 4
    return quoted.includes(mention.sentence) ? 2 : 1
  })
  // A heading should not promise what none of its points speaks of.
  const isQuoted = ({ phrase }: Topic): boolean =>
    part.points.some(({ stems }) => phrase.stems.every((stem) => stems.has(stem)))
  return topics
    .map((topic) => (isQuoted(topic) ? topic : { ...topic, score: 0.4 * topic.score }))
    .sort((a, b) => b.score - a.score)
}

/** "Let's move on to clouds." names its section outright. */
function namedOutright({ start }: Part, ranked: Topic[], talk: Talk): Topic | undefined {
  const isOutright = (mention: Mention): boolean => {
    const { sentence, end } = mention
    const isBrief = sentence.size <= 12 && end >= sentence.text.length - 1
    return sentence.position < start + 4 && isBrief && isAnnounced(mention, 'transition', talk)
  }
  const named = ranked.filter(({ mentions }) => mentions.some(isOutright))
  return bestOf(named, ({ phrase }) => phrase.stems.length)
}

function openingWords({ points: [first] }: Part, { lexicon }: Talk): string {
  const text = first?.text ?? ''
  return text.slice(0, lexicon.spans(text)[FALLBACK_WORDS]?.start).trim()
}

/** No topic heads two parts, as long as there is another. */
export function withHeadings(outline: Part[], terms: Term[], talk: Talk): HeadedPart[] {
  const used = new Set<KeyPhrase>()
  const explained = new Set(terms.map((term) => term.mention))
  return outline.map((part) => {
    const { cues, sentences } = talk
    const sumsUp =
      part.start > 0 &&
      part === outline.at(-1) &&
      cues.has('conclusion', sentences[part.start]?.text ?? '')
    if (sumsUp && cues.closingHeading) return { ...part, topics: [], heading: cues.closingHeading }

    const ranked = rankFor(part, explained, talk)
    const fresh = ranked.filter(({ phrase }) => !used.has(phrase))
    const named = namedOutright(part, fresh, talk)
    const topics = named ? [named] : leading(fresh.length > 0 ? fresh : ranked)
    for (const { phrase } of topics) used.add(phrase)
    return { ...part, topics, heading: labelOf(topics, talk) || openingWords(part, talk) }
  })
}
