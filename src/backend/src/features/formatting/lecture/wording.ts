import type { Rewording } from '../document-type'
import { toLine } from './points'
import type { Quote } from './quotes'
import type { Talk } from './talk'

const POINT = `Rewrite the line as one short, clear sentence for written notes. Leave out
false starts and chatter. Say what "it" or "this" stands for, where the speech tells.`

const LONGEST_PLAIN_WORDS = 22
const SPOKEN_MANNERS = ['chatter', 'hedge', 'stumble', 'speaker', 'audience'] as const

/** The passage that rewords a point. A quote that already reads like writing needs none. */
export function rewordPoint(quote: Quote, talk: Talk): Rewording[] {
  const { cues } = talk
  const { text, words, sentences } = quote
  const [{ position, punctuated }] = sentences
  const leans = cues.has('pointing', text) || cues.has('leaning', text, 'start')
  const isPlain =
    punctuated &&
    sentences.length === 1 &&
    words.length <= LONGEST_PLAIN_WORDS &&
    words[0]?.kind !== 'function' &&
    !SPOKEN_MANNERS.some((manner) => cues.has(manner, text))
  if (isPlain && !leans) return []

  const context = leans ? talk.sentences.slice(Math.max(0, position - 1), position) : []
  const lineId = toLine('point', quote).id
  return [
    {
      kind: 'reword',
      lineId,
      quote: text,
      sentences: [...context, ...sentences],
      instructions: POINT,
    },
  ]
}
