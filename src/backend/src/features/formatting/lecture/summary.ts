import { capitalise, type Line } from '@hearleaf/contracts'
import type { Rewording } from '../document-type'
import { bestOf } from '../text/ranking'
import type { HeadedPart } from './headings'
import { type Point, toLine } from './points'
import type { Subject } from './subject'
import type { Talk } from './talk'
import { isAnnounced, listTopics, type Topic } from './topics'
import { rewordLine } from './wording'

const TOPICS = { fewest: 3, most: 5 }

/** One sentence that lists the weightiest topics, resting on a mention of each. */
function overviewOf(parts: HeadedPart[], talk: Talk): Line | undefined {
  const topics: Topic[] = []
  const ranked = parts
    .flatMap((part) => part.topics)
    .sort((a, b) => b.score * b.phrase.strength - a.score * a.phrase.strength)
  for (const topic of ranked) {
    const holds = (a: Topic, b: Topic): boolean =>
      b.phrase.stems.every((stem) => a.phrase.stems.includes(stem))
    const isNew = !topics.some((other) => holds(other, topic) || holds(topic, other))
    if (
      isNew &&
      (topic.mentions.length > 2 ||
        topic.mentions.some((mention) => isAnnounced(mention, 'transition', talk))) &&
      topics.length < TOPICS.most
    )
      topics.push(topic)
  }
  if (topics.length < TOPICS.fewest) return

  // A sentence that lies in one segment is sure to have the phrase there.
  const cited = topics.flatMap(
    ({ mentions }) =>
      bestOf(mentions, ({ sentence, start, end }) => end - start - 9 * sentence.sources.length) ??
      []
  )
  const sources = new Set(
    cited.flatMap(
      ({ sentence: { sources, text }, start }) =>
        sources[Math.floor((sources.length * start) / text.length)] ?? []
    )
  )
  const text = talk.cues.overview.replace('%', () => listTopics(topics, talk))
  return {
    id: 'summary-topics',
    sources: [...sources].sort((a, b) => a - b),
    text: capitalise(text, talk.lang),
  }
}

/** The point that best stands for the whole: the speaker's conclusion, or a statement on the title. */
function findKeyPoint(title: string, points: Point[], { cues, lexicon }: Talk): Point | undefined {
  const titleStems = lexicon.contentStems(title)
  return bestOf(points, ({ worth, stems, text, words, sentences }) => {
    const onTitle = titleStems.filter((stem) => stems.has(stem)).length / (titleStems.length || 1)
    const isSubject = words.slice(0, 4).some((word) => titleStems.includes(word.stem))
    const concludes = cues.has('conclusion', sentences[0].text)
    const leans = cues.has('leaning', text, 'start') || cues.has('pointing', text)
    const cost = Number(leans) + Math.max(0, words.length - 25) / 10
    return worth + 1.5 * onTitle + Number(isSubject) + Number(concludes) - cost
  })
}

/** What the speaker set out to do, what the talk covers, and its key point, as far as each is there. */
export function findSummary(
  { title, aim }: Subject,
  parts: HeadedPart[],
  talk: Talk
): { lines: Line[]; passages: Rewording[] } {
  const points = parts.flatMap((part) => part.points)
  const keyPoint = findKeyPoint(
    title,
    points.filter((point) => point.sentences[0] !== aim?.sentences[0]),
    talk
  )
  const lines = [
    aim && toLine('summary', aim),
    overviewOf(parts, talk),
    keyPoint && toLine('summary', keyPoint),
  ]
  return {
    lines: lines.filter((line) => line !== undefined),
    passages: keyPoint ? rewordLine(toLine('summary', keyPoint), keyPoint, talk) : [],
  }
}
