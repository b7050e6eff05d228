import { endsSentence, type Word } from './sentences'
import type { Span } from './speech-engine'

/** How far a word can reach beyond the moments at which the model heard it. */
const REACH_MS = 700
const SHORTEST_WORD_MS = 120

function nearest(speech: Span[], atMs: number): Span {
  const distance = ({ startMs, endMs }: Span): number => Math.max(startMs - atMs, atMs - endMs)
  return speech.reduce((best, span) => (distance(span) < distance(best) ? span : best))
}

/**
 * Turns the moments at which words were heard into their extents. Neighbours meet halfway, and next
 * to a pause a word begins or ends where the voice does.
 */
export function fitToSpeech(words: Word[], speech: Span[]): Word[] {
  let earliestMs = 0
  const placed = words.map((word, i) => {
    const heardMs = Math.max(earliestMs, (word.startMs + word.endMs) / 2)
    // The model can foresee a sentence's first word from the pause before it.
    const opensSentence = endsSentence(words[i - 1]?.text ?? '') && !endsSentence(word.text)
    const ahead = opensSentence && speech.find(({ endMs }) => endMs > heardMs + SHORTEST_WORD_MS)
    const span = ahead || nearest(speech, heardMs)
    earliestMs = span.startMs
    const inside = (atMs: number): number => Math.min(Math.max(atMs, span.startMs), span.endMs)
    return { span, text: word.text, startMs: inside(word.startMs), endMs: inside(word.endMs) }
  })
  return placed.map(({ span, text, startMs, endMs }, i) => {
    const [before, after] = [placed[i - 1], placed[i + 1]]
    const fromMs = before?.span === span ? (before.endMs + startMs) / 2 : span.startMs
    const toMs = after?.span === span ? (endMs + after.startMs) / 2 : span.endMs
    return {
      text,
      startMs: Math.round(Math.max(fromMs, startMs - REACH_MS)),
      endMs: Math.round(Math.min(toMs, endMs + REACH_MS)),
    }
  })
}
