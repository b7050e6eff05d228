import { joinSentences, type Lang, sizeOf } from '@hearleaf/contracts'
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

/**
 * The transcript as the speaker meant it. A slip is one sentence with its correction, and a
 * misconception with its denial, so that no quote can have the one without the other.
 */
export function asMeant(transcript: Transcript): Transcript {
  const { lang, lexicon } = transcript
  const cues = Cues.of(lang)
  const meant: Sentence[] = []

  function countTakenBack(sentence: Sentence): number {
    const previous = meant.at(-1)
    if (!previous || previous.size + sentence.size > LONGEST_JOINED_WORDS) return 0
    if (corrects(sentence, previous, cues, lexicon) || heraldsMyth(previous, cues)) return 1
    return countDenied(sentence, meant, cues, lexicon)
  }

  for (const sentence of transcript.sentences) {
    const takenBack = meant.splice(Math.max(0, meant.length - countTakenBack(sentence)))
    const whole = joined([...takenBack, sentence], lang)
    const text = withFigureMended(whole.text, cues, lexicon)
    meant.push({ ...whole, text, position: meant.length })
  }
  return { ...transcript, sentences: meant }
}
