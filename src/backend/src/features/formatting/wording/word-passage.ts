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
import { sourcesOf } from '../transcript'
import { checkLabel, checkLine, checkRewording } from './check'

/** Brings a worded passage into the document as it is by then, which the user may have edited. */
export type Revision = (body: DocumentBody) => DocumentBody

type Ask = (form: Pick<WordingRequest, 'lists' | 'quote'>) => Promise<Record<string, string[]>>

const UNCHANGED: Revision = (body) => body

/** Small models drop the capital and the full stop. */
function dressedLike(quote: string, text: string, lang: Lang): string {
  const opened = quote === capitalise(quote, lang) ? capitalise(text, lang) : text
  return quote.endsWith('.') && /[\p{L}\p{N}]$/u.test(text) ? `${opened}.` : opened
}

async function reword(passage: Rewording, lexicon: Lexicon, ask: Ask): Promise<Revision> {
  const { quote, lineId, sentences } = passage
  const text = (await ask({ quote, lists: { line: 1 } })).line?.[0]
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

async function read(passage: Reading<DocumentBody>, lexicon: Lexicon, ask: Ask): Promise<Revision> {
  const { lists, labels, sentences } = passage
  const answer = await ask({ lists })
  const written = Object.keys(lists).map((list) => {
    const check = labels?.includes(list) ? checkLabel : checkLine
    return [list, (answer[list] ?? []).flatMap((text) => check(text, sentences, lexicon) ?? [])]
  })
  return (body) => passage.apply(body, Object.fromEntries(written))
}

/** Has the model word one passage, and checks every line. Rejects when the model gives no answer. */
export async function wordPassage(
  passage: Passage<DocumentBody>,
  lexicon: Lexicon,
  engine: WordingEngine,
  demand: Demand
): Promise<Revision> {
  const isCommand = (text: string): boolean => lexicon.vocabulary?.command?.test(text) ?? false
  const sentences = passage.sentences.filter(({ text }) => !isCommand(text))
  if (sentences.length === 0) return UNCHANGED

  const { instructions } = passage
  const speech = sentences.map((sentence) => sentence.text)
  const ask: Ask = (form) =>
    engine.write({ ...form, instructions, speech, lang: lexicon.lang }, demand)
  if (passage.kind === 'read') return read({ ...passage, sentences }, lexicon, ask)
  return isCommand(passage.quote) ? UNCHANGED : reword({ ...passage, sentences }, lexicon, ask)
}
