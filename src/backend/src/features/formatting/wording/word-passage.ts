import {
  capitalise,
  type DocumentBody,
  findEntry,
  type Lang,
  mainFieldOf,
  withList,
} from '@hearleaf/contracts'
import type { Demand } from '@/engines/engine'
import type { WordingEngine, WordingRequest } from '@/engines/wording/wording-engine'
import type { Passage, Reading, Rewording } from '../document-type'
import type { Lexicon } from '../text/lexicon'
import { type Sentence, sourcesOf } from '../transcript'
import { checkLabel, checkLine, checkRewording } from './check'

/** Brings a worded passage into the document as it is by then, which the user may have edited. */
export type Revision = (body: DocumentBody) => DocumentBody

/** The model's unchecked lines, by list. */
export type Answer = Record<string, string[]>

const UNCHANGED: Revision = (body) => body

const isCommand = (text: string, lexicon: Lexicon): boolean =>
  lexicon.vocabulary?.command?.test(text) ?? false

const withoutCommands = ({ sentences }: Passage<DocumentBody>, lexicon: Lexicon): Sentence[] =>
  sentences.filter(({ text }) => !isCommand(text, lexicon))

/** Small models drop the capital and the full stop. */
function dressedLike(quote: string, text: string, lang: Lang): string {
  const opened = quote === capitalise(quote, lang) ? capitalise(text, lang) : text
  return quote.endsWith('.') && /[\p{L}\p{N}]$/u.test(text) ? `${opened}.` : opened
}

function reword(passage: Rewording, lexicon: Lexicon, answer: Answer): Revision {
  const { quote, lineId, sentences } = passage
  const text = answer.line?.[0]
  if (!text || !checkRewording(text, passage, lexicon)) return UNCHANGED

  // A line that takes words from the sentences around its quote rests on those too.
  const quoted = lexicon.contentStems(quote)
  const spoken = sentences.flatMap((sentence) => lexicon.contentStems(sentence.text))
  const borrows = lexicon
    .contentStems(text)
    .some((stem) => spoken.includes(stem) && !quoted.includes(stem))

  return (body) => {
    const found = findEntry(body, lineId)
    if (!found || found.entry.edited) return body
    const { list, entry } = found
    const sources = borrows ? sourcesOf(sentences) : entry.sources
    const worded = {
      ...entry,
      [mainFieldOf(list)]: dressedLike(quote, text, lexicon.lang),
      sources,
    }
    return withList(body, list, (lines) => lines.map((line) => (line === entry ? worded : line)))
  }
}

function read(passage: Reading<DocumentBody>, lexicon: Lexicon, answer: Answer): Revision {
  const { lists, labels, sentences } = passage
  const written = Object.keys(lists).map((list) => {
    const check = labels?.includes(list) ? checkLabel : checkLine
    return [list, (answer[list] ?? []).flatMap((text) => check(text, sentences, lexicon) ?? [])]
  })
  return (body) => passage.apply(body, Object.fromEntries(written))
}

/** Undefined where the passage holds nothing but spoken commands. */
export function requestFor(
  passage: Passage<DocumentBody>,
  lexicon: Lexicon
): WordingRequest | undefined {
  const speech = withoutCommands(passage, lexicon).map((sentence) => sentence.text)
  if (speech.length === 0) return undefined
  const request = { instructions: passage.instructions, speech, lang: lexicon.lang }
  if (passage.kind === 'read') return { ...request, lists: passage.lists }
  const { quote } = passage
  return isCommand(quote, lexicon) ? undefined : { ...request, quote, lists: { line: 1 } }
}

/** Checks every line of the model's answer. */
export function revisionFor(
  passage: Passage<DocumentBody>,
  lexicon: Lexicon,
  answer: Answer
): Revision {
  const sentences = withoutCommands(passage, lexicon)
  return passage.kind === 'read'
    ? read({ ...passage, sentences }, lexicon, answer)
    : reword({ ...passage, sentences }, lexicon, answer)
}

/** Has the model word one passage, and checks it. Rejects when the model gives no answer. */
export async function wordPassage(
  passage: Passage<DocumentBody>,
  lexicon: Lexicon,
  engine: WordingEngine,
  demand: Demand
): Promise<Revision> {
  const request = requestFor(passage, lexicon)
  return revisionFor(passage, lexicon, request ? await engine.write(request, demand) : {})
}
