import { joinSentences, type Lang, sizeOf } from '@hearleaf/contracts'
import type { Lexicon } from '../text/lexicon'
import { type Sentence, sourcesOf, type Transcript } from '../transcript'
import { corrects, withFigureMended } from './corrections'
import { countDenied, heraldsMyth } from './denials'
import { Cues } from './languages'

const LONGEST_JOINED_WORDS = 90

function joined(parts: Sentence[], lang: Lang): Sentence {
  const texts = parts.map(({ text }) => text)
  return {
    ...parts[0]!,
    text: joinSentences(texts, lang),
    size: sizeOf(parts),
    sources: sourcesOf(parts),
    endMs: parts.at(-1)!.endMs,
  }
}

/** How many of the sentences said last must not be quoted without this one. */
function countTakenBack(
  sentence: Sentence,
  said: Sentence[],
  cues: Cues,
  lexicon: Lexicon
): number {
  const previous = said.at(-1)
  if (!previous) return 0
  if (corrects(sentence, previous, cues, lexicon) || heraldsMyth(previous, cues)) return 1
  return countDenied(sentence, said, cues, lexicon)
}

/**
 * The transcript as the speaker meant it. A slip is one sentence with its correction, and a
 * misconception with its denial, so that no quote can have the one without the other.
 */
export function asMeant(transcript: Transcript): Transcript {
  const { lang, lexicon } = transcript
  const cues = Cues.of(lang)
  const meant: Sentence[] = []

  for (const sentence of transcript.sentences) {
    const from = Math.max(0, meant.length - countTakenBack(sentence, meant, cues, lexicon))
    const fits = sizeOf([...meant.slice(from), sentence]) <= LONGEST_JOINED_WORDS
    const takenBack = fits ? meant.splice(from) : []
    const whole = joined([...takenBack, sentence], lang)
    const text = withFigureMended(whole.text, cues, lexicon)
    meant.push({ ...whole, text, position: meant.length })
  }
  return { ...transcript, sentences: meant }
}
