import type { Lexicon } from '../text/lexicon'
import { isQuestion, type Sentence, type Transcript } from '../transcript'
import type { MedicalCues } from './cues'

/** One or more questions in a row, with all that is said until the next. Either can be empty. */
export type Exchange = { asked: Sentence[]; said: Sentence[] }

const ECHO_REACH = 3

const isOnly = (text: string, ...patterns: RegExp[]): boolean =>
  !/[\p{L}\p{N}]/u.test(patterns.reduce((rest, pattern) => rest.split(pattern).join(' '), text))

/** A listener says an answer back, to confirm it. One new word, however small, makes it no echo. */
function isEcho(text: string, said: Sentence[], lexicon: Lexicon): boolean {
  const spaced = (spoken: string): string => ` ${lexicon.words(spoken).join(' ')} `
  // A bare "No." answers whatever came just before it, so it can echo nothing earlier.
  const isBare = lexicon.contentStems(text).length === 0
  return said
    .slice(isBare ? -1 : -ECHO_REACH)
    .some(
      (earlier) =>
        spaced(earlier.text).includes(spaced(text)) &&
        lexicon.isNegated(earlier.text) === lexicon.isNegated(text)
    )
}

export function toExchanges({ sentences, lexicon }: Transcript, cues: MedicalCues): Exchange[] {
  let open: Exchange = { asked: [], said: [] }
  const exchanges = [open]
  for (const sentence of sentences) {
    const { text } = sentence
    const answers =
      open.asked.length > 0 && open.said.every((said) => isOnly(said.text, cues.courtesy))
    if (!answers && isOnly(text, cues.courtesy, cues.assent)) continue

    // "Any problems, come back in." opens like a question, and is advice.
    const isPrompt = cues.prompt.test(text) && !cues.plan.test(text)
    if (isPrompt || (isQuestion(text) && !cues.tag.test(text))) {
      if (open.said.length > 0) {
        open = { asked: [], said: [] }
        exchanges.push(open)
      }
      open.asked.push(sentence)
    } else if (!isEcho(text.split(cues.courtesy).join(' '), open.said, lexicon)) {
      open.said.push(sentence)
    }
  }
  return exchanges
}
