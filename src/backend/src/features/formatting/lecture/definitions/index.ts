import { isQuestion, type Sentence } from '../../transcript'
import type { Talk } from '../talk'
import { type Definition, SURENESS } from './definition'
import { answeredIn, definedIn, glossedIn } from './name-first'
import { identifiedIn, namedIn } from './name-last'

export type { Definition }

/** What a sentence explains, by the surest of the ways in which it seems to define something. */
export function definitionsIn(sentence: Sentence, talk: Talk): Definition[] {
  if (isQuestion(sentence.text)) return []
  // "A whale is a fish. Wrong." defines nothing, but a myth can have a name.
  const isDisowned = talk.cues.has('denial', sentence.text)
  const frames = isDisowned ? [namedIn] : [definedIn, namedIn, answeredIn, glossedIn, identifiedIn]
  const definitions = frames.flatMap((frame) => frame(sentence, talk) ?? [])
  const surest = SURENESS.find((level) => definitions.some(({ sureness }) => sureness === level))
  return definitions.filter(({ sureness }) => sureness === surest)
}
