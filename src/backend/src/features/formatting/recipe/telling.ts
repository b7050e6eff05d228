import type { Lang } from '@hearleaf/contracts'
import type { Transcript } from '../transcript'
import { announcedPart } from './ingredients/groups'
import { markLaterNames } from './ingredients/later-names'
import { applyLaterRemarks } from './ingredients/later-remarks'
import { type Mention, mentionsIn } from './ingredients/mentions'
import { withNeighbours } from './ingredients/neighbours'
import type { RecipeLanguage } from './languages/types'
import { type Clause, JOINERS, tidy } from './speech/clause'
import { readSpeech } from './speech/read-speech'
import { isStory } from './speech/stories'
import { has, is, skip, type Term, textOf } from './speech/term'

export type Heard = Clause & {
  text: string
  mentions: Mention[]
  /** The part of the dish that it turns to: "now the filling". */
  part?: string
  /** It offers another way: "you can also use oil". */
  isOption: boolean
  /** It is about the telling, and not about the food. */
  isChatter: boolean
  isStory: boolean
}

/** A recipe as the cook told it, clause by clause. */
export type Telling = { lang: Lang; language: RecipeLanguage; heard: Heard[] }

type FoodList = { preface: Term[]; foods: Term[] }

export function listenTo(transcript: Transcript, language: RecipeLanguage): Telling {
  const { cues } = language
  const heard: Heard[] = []
  for (const clause of readSpeech(transcript, language)) {
    const { terms, action, utterance } = clause
    const [text, previous] = [textOf(terms), heard.at(-1)]
    const onlyTalks = !action || is(action.verb, 'fetches')
    const answersOption = onlyTalks && previous?.isQuestion === true && previous.isOption
    const chatsOn =
      onlyTalks && previous?.utterance === utterance && previous.isChatter && !has(terms, 'subject')
    const mentions = withNeighbours(mentionsIn(clause, language), terms)
    const disowns = cues.disowning.test(text)
    if (disowns && mentions.length === 0 && previous?.mentions.length) previous.isOption = true
    heard.push({
      ...clause,
      text,
      mentions,
      part: announcedPart(clause),
      isOption: cues.option.test(text) || answersOption || disowns,
      isChatter: (cues.chatter.test(text) || chatsOn) && !has(terms, 'number'),
      isStory: previous?.utterance === utterance ? previous.isStory : isStory(utterance, language),
    })
  }
  // "That makes thirty" and "it serves two" measure no food.
  applyLaterRemarks(heard.filter(({ text }) => !cues.makes.test(text) && !cues.serves.test(text)))
  markLaterNames(heard, language)
  return { lang: transcript.lang, language, heard }
}

/** Past "when they're soft," or "meanwhile". */
function endOfPreface(terms: Term[]): number {
  const start = skip(terms, 0, ...JOINERS)
  if (is(terms[start], 'meanwhile')) return start + 1
  if (!is(terms[start], 'condition') || is(terms[start + 1], 'subject')) return 0
  return terms.findIndex((term, index) => index > start && is(term, 'comma')) + 1
}

/** A remark that names foods and says nothing about them: "When it boils, salt, a little pepper." */
export function foodListIn({ terms, mentions, action }: Heard): FoodList | undefined {
  const prefaceEnd = endOfPreface(terms)
  const startOf = ({ phrase }: Mention): number => terms.indexOf(phrase[0] as Term)
  const first = mentions.find((mention) => startOf(mention) >= prefaceEnd)
  if (action || first?.stance !== 'plain') return undefined

  // With amounts, "then it's two eggs and the sugar" is a list too.
  const isMeasured = mentions.some(({ amount }) => is(amount?.terms[0], 'number'))
  const start = skip(terms, prefaceEnd, ...JOINERS, ...(isMeasured ? (['copula'] as const) : []))
  const opening = skip(terms, start, ...JOINERS, 'about', 'determiner', 'manner')
  const foods = terms.slice(start)
  if (
    has(foods, 'copula', 'teller', 'stop') ||
    startOf(first) > skip(terms, opening, 'part', 'of')
  ) {
    return undefined
  }
  return { preface: tidy(terms.slice(0, prefaceEnd)), foods: tidy(foods) }
}

export const isListOfFoods = (clause: Heard): boolean => foodListIn(clause) !== undefined
