import { type Line, sizeOf } from '@hearleaf/contracts'
import { bestOf } from '../text/ranking'
import { sourcesOf } from '../transcript'
import { type Quote, quotesOf } from './quotes'
import type { Span, Talk } from './talk'
import type { Term } from './terms'
import { rankTopics } from './topics'
import { isContent } from './words'
import { worthOf } from './worth'

export type Point = Quote & { worth: number; stems: Set<string> }

/** How many words of speech a point stands for: in the densest talk, a usual one and the thinnest. */
const WORDS_PER_POINT = { fewest: 80, usual: 130, most: 450 }
const POINTS = { usual: 5, most: 8 }
/** The more points a section has, the more the next must be worth. */
const [POOR, PASSABLE, FAIR, GOOD, VERY_GOOD] = [-3, -0.9, 0.1, 0.4, 1]
/** A talk of a few minutes has no room to ramble, so its notes keep all that makes sense. */
const BRIEF = { words: 400, least: -0.6 }
const LONGEST_FRAGMENT_WORDS = 4
const LONGEST_SILENCE_MS = 8 * 60_000
/** A listener taps the bookmark just after hearing what it is for. */
const BOOKMARK_REACH_MS = 20_000

export const toLine = (
  prefix: string,
  { text, sentences }: Pick<Quote, 'text' | 'sentences'>
): Line => ({
  id: `${prefix}-${sentences[0].id}`,
  sources: sourcesOf(sentences),
  text,
})

export const inSpokenOrder = <Item extends Quote>(quotes: Item[]): Item[] =>
  quotes.toSorted((a, b) => a.sentences[0].position - b.sentences[0].position)

/**
 * Worth has its scale from English. Elsewhere it only ranks, so the best quarter counts as good. An
 * English talk with hardly any good quotes is graded a little more kindly, or its notes would be bare.
 */
function graded(candidates: Point[], { lang, handicap, sentences }: Talk): Point[] {
  const worths = candidates.map(({ worth }) => worth).sort((a, b) => b - a)
  const worthAt = (rank: number): number => worths[Math.floor(rank)] ?? 0
  const lift =
    lang === 'en'
      ? Math.min(0.5, Math.max(0, GOOD - worthAt(sizeOf(sentences) / WORDS_PER_POINT.most)))
      : GOOD + Math.min(1.3 * handicap, 2) - worthAt(worths.length / 4)
  return candidates.map((candidate) => ({ ...candidate, worth: candidate.worth + lift }))
}

/** The best way to quote each sentence. One that explains a term is worth more. */
export function findCandidates(talk: Talk, terms: Term[] = []): Point[] {
  const explaining = new Map(terms.map((term) => [term.sentences.at(-1), term]))
  const candidates = talk.sentences.flatMap((sentence) => {
    if (talk.lexicon.vocabulary?.command?.test(sentence.text)) return []
    const rated = quotesOf(sentence, talk).map((quote) => ({
      ...quote,
      worth: worthOf(quote, talk),
    }))
    const term = explaining.get(sentence)
    if (term) rated.push({ ...term, worth: worthOf(term, talk) + 1 })
    const best = bestOf(rated, (quote) => quote.worth)
    if (!best) return []
    const content = best.ownWords.filter(isContent)
    return { ...best, stems: new Set(content.map((word) => word.stem)) }
  })
  return graded(candidates, talk)
}

export const sharesSentence = (a: Quote, b: Quote): boolean =>
  a.sentences.some((sentence) => b.sentences.includes(sentence))

function overlap(a: Point, b: Point): number {
  const shared = [...a.stems].filter((stem) => b.stems.has(stem))
  return shared.length / Math.sqrt(a.stems.size * b.stems.size || 1)
}

const continues = (pair: Point, point: Point): boolean =>
  pair.sentences.length > point.sentences.length && pair.sentences[0] === point.sentences[0]

/** "The other is ..." or a second "If ...", without which the point before tells only half. */
function isCounterpart(
  { sentences: [sentence], words }: Point,
  point: Point,
  { cues }: Talk
): boolean {
  if (point.sentences.at(-1)?.position !== sentence.position - 1) return false
  const opener = words[0]?.text ?? ''
  const isParallel =
    cues.has('subordinate', opener, 'whole') && point.words[0]?.stem === words[0]?.stem
  return isParallel || cues.has('counterpart', sentence.text, 'start')
}

/** Unlike "Acids and bases." or "Not for luxury goods." */
const isStatement = ({ words }: Point): boolean =>
  words.length > LONGEST_FRAGMENT_WORDS ||
  (words.length > 2 && words.some(({ role }) => role === 'verb'))

/** What a candidate adds to the points already chosen. */
function gainOf(candidate: Point, chosen: Point[]): number {
  const clashes = (point: Point): boolean =>
    point.text === candidate.text ||
    (sharesSentence(point, candidate) && !continues(candidate, point))
  if (chosen.some(clashes)) return -Infinity
  const repetition = Math.max(0, ...chosen.map((point) => overlap(point, candidate)))
  return candidate.worth - 4 * Math.max(0, repetition - 0.35)
}

const during = (candidates: Point[], fromMs: number, toMs: number): Point[] =>
  candidates.filter(({ sentences: [first] }) => first.endMs >= fromMs && first.startMs <= toMs)

export const within = <Item extends Quote>(quotes: Item[], { start, end }: Span): Item[] =>
  quotes.filter(({ sentences: [{ position }] }) => position >= start && position < end)

/** The points of one section: its good quotes, and one for each bookmark. Mere chatter has none. */
export function choosePoints(span: Span, all: Point[], talk: Talk): Point[] {
  const topics = rankTopics(span, talk).slice(0, 3)
  const candidates = within(all, span).map((point) => {
    const isOnTopic = topics.some(({ phrase }) =>
      phrase.stems.every((stem) => point.stems.has(stem))
    )
    return { ...point, worth: point.worth + (isOnTopic ? 0.2 : 0) }
  })
  const chosen: Point[] = []
  const addBest = (among: Point[], least: number): boolean => {
    const best = bestOf(among, (candidate) => gainOf(candidate, chosen))
    return best !== undefined && gainOf(best, chosen) > least && chosen.push(best) > 0
  }

  for (const { atMs } of talk.marks) {
    const marked = during(candidates, atMs - BOOKMARK_REACH_MS, atMs)
    if (!marked.some((candidate) => chosen.includes(candidate))) addBest(marked, -Infinity)
  }

  const words = sizeOf(talk.sentences.slice(span.start, span.end))
  const isBrief = sizeOf(talk.sentences) <= BRIEF.words
  const statements = candidates.filter(isStatement)
  const usual = Math.max(POINTS.usual, words / WORDS_PER_POINT.usual)
  while (chosen.length < Math.max(POINTS.most, words / WORDS_PER_POINT.fewest)) {
    const least = [PASSABLE, FAIR][chosen.length] ?? (chosen.length < usual ? GOOD : VERY_GOOD)
    if (!addBest(candidates, least) && !(isBrief && addBest(statements, BRIEF.least))) break
  }
  for (const candidate of candidates) {
    if (chosen.some((point) => isCounterpart(candidate, point, talk))) addBest([candidate], POOR)
  }
  return inSpokenOrder(chosen.filter((point) => !chosen.some((pair) => continues(pair, point))))
}

/** Further points, so that the notes leave out no long stretch of speech. */
export function fillSilences(points: Point[], all: Point[], talk: Talk): Point[] {
  const fill = (fromMs: number, toMs: number): Point[] => {
    const margin = (toMs - fromMs) / 5
    if (toMs - fromMs <= LONGEST_SILENCE_MS) return []
    const inside = all.filter(
      ({ sentences: [{ startMs }] }) => startMs > fromMs + margin && startMs < toMs - margin
    )
    const best = bestOf(inside, (candidate) => candidate.worth)
    const atMs = best?.sentences[0].startMs ?? 0
    return best ? [...fill(fromMs, atMs), best, ...fill(atMs, toMs)] : []
  }
  const times = [
    ...points.map((point) => point.sentences[0].startMs),
    talk.sentences.at(-1)?.endMs ?? 0,
  ]
  return times.flatMap((toMs, position) => fill(times[position - 1] ?? 0, toMs))
}
