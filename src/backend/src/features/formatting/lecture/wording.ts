import type { LectureBody, Line, Section } from '@hearleaf/contracts'
import type { Reading, Rewording } from '../document-type'
import { type Quote, takesBack } from './quotes'
import type { Talk } from './talk'

const LINE = `Rewrite the line as one short, clear sentence for written notes. Leave out
false starts and chatter. Say what "it" or "this" stands for, where the speech tells.`

const HEADING =
  'Write a heading of two to six words for this part of a lecture, from its own words.'

const LONGEST_PLAIN_WORDS = 30
const SPOKEN_MANNERS = ['chatter', 'hedge', 'stumble', 'speaker', 'audience'] as const

/** The passage that rewords a quoted line. One that already reads like writing needs none. */
export function rewordLine(
  { id, text }: Line,
  { words, sentences }: Quote,
  talk: Talk
): Rewording[] {
  const { cues } = talk
  const [{ position, punctuated }] = sentences
  const leans = cues.has('pointing', text) || cues.has('leaning', text, 'start')
  const isPlain =
    punctuated &&
    sentences.length === 1 &&
    words.length <= LONGEST_PLAIN_WORDS &&
    words[0]?.kind !== 'function' &&
    !SPOKEN_MANNERS.some((manner) => cues.has(manner, text))
  // The check compares words, and could not tell a myth or a slip from what the speaker holds.
  if ((isPlain && !leans) || takesBack(text, talk)) return []

  const context = leans ? talk.sentences.slice(Math.max(0, position - 1), position) : []
  return [
    {
      kind: 'reword',
      lineId: id,
      quote: text,
      sentences: [...context, ...sentences],
      instructions: LINE,
    },
  ]
}

export function rewordHeading({ id }: Section, points: Quote[]): Reading<LectureBody> {
  return {
    kind: 'read',
    sentences: points.flatMap((point) => point.sentences),
    instructions: HEADING,
    lists: { heading: 1 },
    labels: ['heading'],
    apply(body, written) {
      const heading = written.heading?.[0]?.text
      const sections = body.sections.map((section) =>
        heading && section.id === id && !section.edited ? { ...section, heading } : section
      )
      return { ...body, sections }
    },
  }
}
