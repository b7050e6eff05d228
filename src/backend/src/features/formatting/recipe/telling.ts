import type { Lang } from '@hearleaf/contracts'
import type { Transcript } from '../transcript'
import { announcedPart } from './ingredients/groups'
import { applyLaterRemarks } from './ingredients/later-remarks'
import { type Mention, mentionsIn } from './ingredients/mentions'
import type { RecipeLanguage } from './languages/types'
import { type Clause, JOINERS } from './speech/clause'
import { readSpeech } from './speech/read-speech'
import { has, is, skip, textOf } from './speech/term'

export type Heard = Clause & {
  text: string
  mentions: Mention[]
  /** The part of the dish that it turns to: "now the filling". */
  part?: string
  /** It offers another way: "you can also use oil". */
  isOption: boolean
  /** It is about the telling, and not about the food. */
  isChatter: boolean
}

/** A recipe as the cook told it, clause by clause. */
export type Telling = { lang: Lang; language: RecipeLanguage; heard: Heard[] }

export function listenTo(transcript: Transcript, language: RecipeLanguage): Telling {
  const heard = readSpeech(transcript, language).map((clause) => {
    const text = textOf(clause.terms)
    return {
      ...clause,
      text,
      mentions: mentionsIn(clause, language, transcript.lexicon),
      part: announcedPart(clause),
      isOption: language.cues.option.test(text),
      isChatter: language.cues.chatter.test(text) && !has(clause.terms, 'number'),
    }
  })
  applyLaterRemarks(heard)
  return { lang: transcript.lang, language, heard }
}

/** A remark that names foods and says nothing about them: "Some salt, a little pepper." */
export function isListOfFoods({ terms, mentions, action }: Heard): boolean {
  const [first] = mentions
  if (action || first?.stance !== 'plain') return false
  // With amounts, "then it's two eggs and the sugar" is a list too.
  const lead = mentions.some(({ amount }) => is(amount?.terms[0], 'number'))
    ? skip(terms, 0, ...JOINERS, 'copula')
    : 0
  if (has(terms.slice(lead), 'copula', 'teller', 'stop')) return false
  const opening = skip(terms, lead, ...JOINERS, 'about', 'determiner', 'manner')
  const start = terms.findIndex((term) => term === first.phrase[0])
  return start <= skip(terms, opening, 'part', 'of')
}
