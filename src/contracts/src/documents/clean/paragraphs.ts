import { joinSentences, type Lang } from '../../languages'
import type { Segment } from '../../notes'
import { NO_HABITS } from './habits'
import { HABITS } from './languages'
import { type Sentence, toSentences } from './sentences'
import { UNSPACED_SCRIPT } from './tokens'

export type Paragraph = {
  kind: 'paragraph'
  id: string
  text: string
  startMs: number
  endMs: number
  /** Indexes of all the segments that it was spoken in. */
  sources: number[]
  sentences: Sentence[]
}

/** A paragraph, or the marker of a gap or of unclear speech. */
export type CleanBlock = Paragraph | Exclude<Segment, { kind: 'speech' }>

const WORDS = { fewest: 40, most: 120 }
const LONG_PAUSE_MS = 5000
/** How many sentences on each side of a break are compared. */
const REACH = 4
const AFTERTHOUGHT_WORDS = 3

/** Stands in for stems and stopwords in any language: short words go, and long ones lose their ending. */
function topicKeys({ text }: Sentence): string[] {
  if (!UNSPACED_SCRIPT.test(text)) {
    return (text.toLowerCase().match(/[^\s.,;:!?"'’]{5,}/g) ?? []).map((word) => word.slice(0, 5))
  }
  const letters = text.replace(/[\s\u3000-\u309f\uff00-\uff20]/g, '')
  return Array.from({ length: letters.length - 1 }, (_, at) => letters.slice(at, at + 2))
}

function sharedShare(keys: string[][], position: number): number {
  const before = new Set(keys.slice(Math.max(0, position - REACH), position).flat())
  const after = keys.slice(position, position + REACH).flat()
  return after.filter((key) => before.has(key)).length / (after.length + 1)
}

/** For each sentence, how well it would open a paragraph: after a pause, on a new topic, or with "now". */
function openingScores(sentences: Sentence[], lang: Lang): number[] {
  const { turns } = HABITS[lang] ?? NO_HABITS
  const keys = sentences.map(topicKeys)
  return sentences.map(({ text, size, pauseMs, position }) => {
    const words = text.toLowerCase().split(/[\s,.]+/, 2)
    const isTurn = turns.has(words[0] ?? '') || turns.has(words.join(' '))
    const answers = /[?？]$/.test(sentences[position - 1]?.text ?? '')
    const isAfterthought = size <= AFTERTHOUGHT_WORDS && !isTurn
    const wording = Number(isTurn) - Number(answers || isAfterthought)
    return pauseMs / 1500 - 4 * sharedShare(keys, position) + wording
  })
}

function paragraphEnd(sentences: Sentence[], scores: number[], start: number): number {
  let best: { end: number; score: number } | undefined
  let words = 0
  for (let end = start + 1; ; end++) {
    words += sentences[end - 1]?.size ?? 0
    if (best && words > WORDS.most) return best.end
    const next = sentences[end]
    if (!next || next.pauseMs >= LONG_PAUSE_MS) return end
    if (words < WORDS.fewest) continue
    const score = scores[end] ?? 0
    if (!best || score > best.score) best = { end, score }
  }
}

function toParagraphs(speech: Segment[], lang: Lang): Paragraph[] {
  const all = toSentences(speech, lang)
  const scores = openingScores(all, lang)
  const paragraphs: Paragraph[] = []
  for (let first = all[0]; first;) {
    const end = paragraphEnd(all, scores, first.position)
    const sentences = all.slice(first.position, end)
    const texts = sentences.map((sentence) => sentence.text)
    paragraphs.push({
      kind: 'paragraph',
      id: first.id,
      text: joinSentences(texts, lang),
      startMs: first.startMs,
      endMs: Math.max(...sentences.map((sentence) => sentence.endMs)),
      sources: [...new Set(sentences.flatMap((sentence) => sentence.sources))],
      sentences,
    })
    first = all[end]
  }
  return paragraphs
}

/** The notes that everyone gets, also offline: the whole transcript as readable paragraphs. */
export function toCleanNotes(segments: readonly Segment[], lang: Lang): CleanBlock[] {
  const blocks: CleanBlock[][] = []
  let speech: Segment[] = []
  for (const segment of segments) {
    if (segment.kind === 'speech') {
      speech.push(segment)
      continue
    }
    blocks.push(toParagraphs(speech, lang), [segment])
    speech = []
  }
  return [...blocks, toParagraphs(speech, lang)].flat()
}
