import { capitalise, type Line } from '@hearleaf/contracts'
import type { Rewording } from '../document-type'
import { bestOf } from '../text/ranking'
import type { HeadedPart } from './headings'
import type { Name } from './names'
import { type Point, toLine } from './points'
import type { Subject } from './subject'
import type { Talk } from './talk'
import { listNames } from './topics'
import { rewordLine } from './wording'

const TOPICS = { fewest: 3, most: 5 }
/** A weaker point stands in the summary only where there is nothing else to say. */
const LEAST_KEY_WORTH = 1

/** The segment in which a name was most likely spoken. */
const sourceOf = ({ sentence: { sources, text }, start }: Name): number[] =>
  sources.slice(Math.floor((sources.length * start) / text.length)).slice(0, 1)

/** One sentence that lists the topics of the fullest parts, beyond what the title says. */
function overviewOf(title: string, parts: HeadedPart[], talk: Talk): Line | undefined {
  const fullestFirst = parts.toSorted((a, b) => b.points.length - a.points.length)
  const ranked = [0, 1].flatMap((rank) => fullestFirst.flatMap(({ names }) => names[rank] ?? []))
  const said = new Set(talk.lexicon.contentStems(title))
  const names: Name[] = []
  for (const name of ranked) {
    if (names.length === TOPICS.most || name.stems.every((stem) => said.has(stem))) continue
    names.push(name)
    for (const stem of name.stems) said.add(stem)
  }
  if (names.length < TOPICS.fewest) return

  const text = talk.cues.overview.replace('%', () => listNames(names, talk))
  return {
    id: 'summary-topics',
    sources: [...new Set(names.flatMap(sourceOf))].sort((a, b) => a - b),
    text: capitalise(text, talk.lang),
  }
}

/** The point that best stands for the whole: the speaker's conclusion, or a statement on the title. */
function findKeyPoint(title: string, points: Point[], talk: Talk): Point | undefined {
  const { cues, lexicon } = talk
  const titleStems = lexicon.contentStems(title)
  return bestOf(points, ({ worth, text, words, sentences }) => {
    const stems = new Set(words.map(({ stem }) => stem))
    const onTitle = titleStems.filter((stem) => stems.has(stem)).length / (titleStems.length || 1)
    const subject = words.find(({ kind }) => kind === 'topical')
    const isSubject = titleStems.includes(subject?.stem ?? '')
    const concludes = cues.has('conclusion', sentences[0].text)
    const leans = cues.has('leaning', text, 'start') || cues.has('pointing', text)
    const cost = Number(leans) + Math.max(0, words.length - 25) / 10
    const placing = concludes ? 3 : 1 - sentences[0].position / talk.sentences.length
    return worth / 3 + 1.5 * onTitle + Number(isSubject) + placing - cost
  })
}

/** What the speaker set out to do, what the talk covers, and its key point, as far as each is there. */
export function findSummary(
  { title, aim }: Subject,
  parts: HeadedPart[],
  talk: Talk
): { lines: Line[]; passages: Rewording[] } {
  const points = parts.flatMap((part) => part.points)
  const overview = overviewOf(title, parts, talk)
  const least = aim || overview ? LEAST_KEY_WORTH : -Infinity
  const fit = points.filter(
    ({ sentences, worth }) => sentences[0] !== aim?.sentences[0] && worth > least
  )
  const keyPoint = findKeyPoint(title, fit, talk)
  const lines = [aim && toLine('summary', aim), overview, keyPoint && toLine('summary', keyPoint)]
  return {
    lines: lines.filter((line) => line !== undefined),
    passages: keyPoint ? rewordLine(toLine('summary', keyPoint), keyPoint, talk) : [],
  }
}
