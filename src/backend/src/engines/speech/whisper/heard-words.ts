import { endsSentence, type Word } from '../sentences'

/** Pauses are cut down before the model hears them, so words this far apart have speech between. */
const SKIP_MS = 2000
const MOST_STRAY_WORDS = 2
const PAST_THE_END_MS = 300
/** Nobody says this many words in so short a time. */
const PILE = { words: 4, withinMs: 40 }

/** A model that skips some speech is still listening to it while it begins the sentence after. */
function reuniteStrays(words: Word[]): void {
  let sentenceStart = 0
  words.forEach((word, i) => {
    const nextMs = words[i + 1]?.startMs ?? word.endMs
    if (endsSentence(word.text)) sentenceStart = i + 1
    if (nextMs - word.endMs < SKIP_MS || i - sentenceStart >= MOST_STRAY_WORDS) return
    for (const stray of words.slice(sentenceStart, i + 1)) stray.startMs = stray.endMs = nextMs
  })
}

/**
 * The words that have a place in audio of this length. What the model repeats or invents has none: it
 * lands in the silence after the audio, or piles up on one moment. A real repeat has its own moments.
 */
export function heardWords(words: Word[], lengthMs: number): Word[] {
  const isPiled = ({ startMs }: Word): boolean =>
    words.filter((other) => Math.abs(other.startMs - startMs) <= PILE.withinMs).length >= PILE.words
  const heard = words.filter((word) => word.startMs < lengthMs + PAST_THE_END_MS && !isPiled(word))
  reuniteStrays(heard)
  return heard
}
