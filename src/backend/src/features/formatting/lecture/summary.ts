import { capitalise, type Line } from '@hearleaf/contracts'
import type { Rewording } from '../document-type'
import { bestOf } from '../text/ranking'
import { isQuestion } from '../transcript'
import { type HeadedPart, isAnnounced } from './headings'
import { type Point, toLine } from './points'
import { type Quote, quoteOf } from './quotes'
import type { Talk } from './talk'
import { listTopics, type Topic } from './topics'
import { rewordLine } from './wording'
import { worthOf } from './worth'

const TOPICS = { fewest: 3, most: 5 }
/** An aim is about the lecture itself, which counts against any other quote. */
const LEAST_AIM_WORTH = -4

/** "Today we look at ...", where what follows is a subject that the talk goes on to have. */
function findAim(talk: Talk): Quote | undefined {
  const opening = talk.mentions.slice(0, Math.max(5, talk.sentences.length / 8)).flat()
  const announced = opening.filter(
    (mention) =>
      mention.phrase.mentions.length >= 3 - talk.handicap && isAnnounced(mention, 'aim', talk)
  )
  const quotes = announced.map(({ sentence, phrase }) => ({ ...quoteOf(sentence, talk), phrase }))
  const isFluent = ({ text, words }: Quote): boolean =>
    words.length <= 35 && !talk.cues.has('stumble', text) && !talk.cues.has('hedge', text)
  const sound = quotes.filter(
    (quote) => !isQuestion(quote.text) && isFluent(quote) && worthOf(quote, talk) > LEAST_AIM_WORTH
  )
  return bestOf(
    sound,
    ({ phrase, sentences }) => phrase.mentions.length / (sentences[0].position + 3)
  )
}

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
    if (isNew && topics.length < TOPICS.most) topics.push(topic)
  }
  if (topics.length < TOPICS.fewest) return

  const firsts = topics.flatMap(
    ({ mentions }) => bestOf(mentions, ({ sentence }) => -sentence.sources.length) ?? []
  )
  const sources = new Set(firsts.flatMap(({ sentence }) => sentence.sources.slice(0, 1)))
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
    return worth + 1.5 * onTitle + Number(isSubject) + 2.5 * Number(concludes) - Number(leans)
  })
}

/** What the speaker set out to do, what the talk covers, and its key point, as far as each is there. */
export function findSummary(
  title: string,
  parts: HeadedPart[],
  talk: Talk
): { lines: Line[]; passages: Rewording[] } {
  const aim = findAim(talk)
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
