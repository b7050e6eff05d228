import type { Lexicon } from '../text/lexicon'
import { isQuestion, type Sentence } from '../transcript'
import type { Cues } from './languages'

/** "Right?" and "Sounds obvious." can come between a claim and its denial. */
const INTERJECTION = { words: 3, most: 3 }
const LONGEST_CLAIM_SENTENCES = 2
const LONGEST_HERALD_WORDS = 18
const LONGEST_BARE_DENIAL_WORDS = 7

/** "Here's a common myth." disowns whatever is said next. */
export const heraldsMyth = ({ text, size }: Sentence, cues: Cues): boolean =>
  size <= LONGEST_HERALD_WORDS && cues.has('myth', text) && !/[.?!] /.test(text)

/** "No." and "He was never emperor." negate, and bring up nothing that the claim did not. */
function onlyNegates({ text }: Sentence, claim: Sentence, cues: Cues, lexicon: Lexicon): boolean {
  if (!lexicon.isNegated(text) || lexicon.isNegated(claim.text)) return false
  if (cues.has('speaker', text) || cues.has('audience', text)) return false
  const claimed = lexicon.contentStems(claim.text)
  return lexicon.contentStems(text).every((stem) => claimed.includes(stem))
}

/** How many of the sentences said last this one denies. */
export function countDenied(
  sentence: Sentence,
  said: Sentence[],
  cues: Cues,
  lexicon: Lexicon
): number {
  const recent = said.slice(-INTERJECTION.most - 1).reverse()
  const claimAt = recent.findIndex(
    ({ text, size }) =>
      size > INTERJECTION.words || (isQuestion(text) && lexicon.contentStems(text).length > 0)
  )
  const claim = recent[claimAt]
  if (!claim || isQuestion(sentence.text)) return 0
  const isShort = sentence.size <= LONGEST_BARE_DENIAL_WORDS
  const denies = isShort
    ? cues.has('denial', sentence.text) || onlyNegates(sentence, claim, cues, lexicon)
    : cues.opens('denial', sentence.text)
  if (!denies) return 0

  // "Does anyone agree? No." and "It was betrayed. That's a lie." reach one sentence further back.
  const goesOn = isQuestion(claim.text)
    ? cues.has('asksAssent', claim.text)
    : cues.opens('sequel', claim.text) && !cues.has('belief', claim.text)
  return claimAt + (goesOn ? LONGEST_CLAIM_SENTENCES : 1)
}
