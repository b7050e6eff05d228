import { type DocumentBody, findEntry, mainFieldOf, withList } from '@hearleaf/contracts'
import type { Demand } from '@/engines/engine'
import type { WordingEngine } from '@/engines/wording/wording-engine'
import type { Passage } from '../document-type'
import type { Lexicon } from '../text/lexicon'
import { sourcesOf } from '../transcript'
import { checkLabel, checkLine, checkRewording } from './check'

/** Brings a worded passage into the document as it is by then, which the user may have edited. */
export type Revision = (body: DocumentBody) => DocumentBody

function replaceQuote(
  body: DocumentBody,
  lineId: string,
  text: string,
  sources?: number[]
): DocumentBody {
  const found = findEntry(body, lineId)
  if (!found || found.entry.edited) return body
  return withList(body, found.list, (lines) =>
    lines.map((line) =>
      line.id === lineId
        ? { ...line, [mainFieldOf(found.list)]: text, sources: sources ?? line.sources }
        : line
    )
  )
}

/** Has the model word one passage, and checks every line. Rejects when the model gives no answer. */
export async function wordPassage(
  passage: Passage<DocumentBody>,
  lexicon: Lexicon,
  engine: WordingEngine,
  demand: Demand
): Promise<Revision> {
  const sentences = passage.sentences.filter(({ text }) => !lexicon.vocabulary?.command?.test(text))
  if (sentences.length === 0) return (body) => body
  const request = {
    instructions: passage.instructions,
    speech: sentences.map((sentence) => sentence.text),
    lang: lexicon.lang,
  }

  if (passage.kind === 'reword') {
    const { quote, lineId } = passage
    const answer = await engine.write({ ...request, quote, lists: { line: 1 } }, demand)
    const text = answer.line?.[0]
    const passes = text && checkRewording(text, { ...passage, sentences }, lexicon)
    if (!passes) return (body) => body
    // A line that takes words from the sentences around its quote rests on those too.
    const [quoted, spoken] = [
      lexicon.contentStems(quote),
      lexicon.contentStems(request.speech.join(' ')),
    ]
    const borrows = lexicon
      .contentStems(text)
      .some((stem) => spoken.includes(stem) && !quoted.includes(stem))
    return (body) => replaceQuote(body, lineId, text, borrows ? sourcesOf(sentences) : undefined)
  }

  const answer = await engine.write({ ...request, lists: passage.lists }, demand)
  const written = Object.keys(passage.lists).map((list) => {
    const check = passage.labels?.includes(list) ? checkLabel : checkLine
    return [list, (answer[list] ?? []).flatMap((text) => check(text, sentences, lexicon) ?? [])]
  })
  return (body) => passage.apply(body, Object.fromEntries(written))
}
