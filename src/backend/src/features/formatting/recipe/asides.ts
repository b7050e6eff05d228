import { capitalise, type Lang, type Line, type RecipeBody } from '@hearleaf/contracts'
import { sourcesOf } from '../transcript'
import { isListed, type Listed } from './ingredients/ingredient-list'
import type { Mention } from './ingredients/mentions'
import { JOINERS, tidy } from './speech/clause'
import { mayBeSame } from './speech/foods'
import { settingsIn } from './speech/quantities'
import { has, is, sentencesOf, skip, type Term, textOf } from './speech/term'
import type { Step } from './steps/steps'
import type { Heard, Telling } from './telling'

const TIP_TERMS = { fewest: 3, most: 36 }
const CONTEXT_TERMS = 10

type Suggestion = RecipeBody['suggestions'][number]

function quote(terms: readonly Term[], lang: Lang): Omit<Line, 'id'> {
  return { text: `${capitalise(textOf(terms), lang)}.`, sources: sourcesOf(sentencesOf(terms)) }
}

function isTip(clause: Heard, { language }: Telling): boolean {
  const { terms, text, mentions } = clause
  const opening = skip(terms, 0, ...JOINERS)
  const isWarning = is(terms[opening], 'negation') && language.cues.warning.test(text)
  const refusesFood =
    mentions.some(({ stance }) => stance === 'refused') && clause.action !== undefined
  return language.cues.tip.test(text) || isWarning || refusesFood
}

/** Advice that is no step, each with the rest of its thought: "because…", "or…". */
export function findTips(telling: Telling, steps: readonly Step[]): Line[] {
  const inSteps = new Set(
    steps.flatMap(({ instructions }) => instructions.flatMap(({ clauses }) => clauses))
  )
  const tips: Term[][] = []
  let open: Heard | undefined
  for (const clause of telling.heard) {
    const isFree = !inSteps.has(clause) && !clause.isQuestion && !clause.isChatter
    const last = tips.at(-1) ?? []
    const goesOn =
      open?.utterance === clause.utterance &&
      !has(clause.terms.slice(0, 2), 'then') &&
      last.length + clause.terms.length <= TIP_TERMS.most
    open = isFree && (goesOn || isTip(clause, telling)) ? clause : undefined
    if (open && goesOn) last.push(...clause.terms)
    else if (open) tips.push(clause.terms.slice(0, TIP_TERMS.most))
  }
  return tips
    .map(tidy)
    .filter((terms) => terms.length >= TIP_TERMS.fewest)
    .map((terms, place) => ({ id: `tip-${place}`, ...quote(terms, telling.lang) }))
}

/** "Also heard": each spoken time, heat and food that the card shows nowhere else. */
export function findUnplaced(
  { heard, lang }: Telling,
  listed: readonly Listed[],
  shown: readonly Line[]
): Suggestion[] {
  const texts = shown.map(({ text }) => text.toLowerCase())
  const isShown = (terms: readonly Term[]): boolean => {
    const said = textOf(terms).toLowerCase()
    return texts.some((text) => ` ${text}`.includes(` ${said}`))
  }
  const refused = heard.flatMap(({ mentions }) =>
    mentions.filter(({ stance }) => stance === 'refused')
  )
  const isLost = (mention: Mention): boolean =>
    mention.stance === 'plain' &&
    !isListed(mention, listed) &&
    !isShown(mention.terms.filter((term) => is(term, 'food'))) &&
    !refused.some((other) => mayBeSame(mention, other))

  const unplaced: Suggestion[] = []
  for (const { terms, mentions, isQuestion } of heard) {
    const setting = settingsIn(terms).find((quantity) => !isShown(quantity.terms))
    const lost = [
      ...(setting?.terms ?? []),
      ...mentions.filter(isLost).flatMap((food) => food.terms),
    ]
    if (lost.length === 0) continue
    const places = lost.map((term) => terms.indexOf(term))
    const context = terms.slice(
      Math.max(0, Math.min(...places) - CONTEXT_TERMS),
      Math.max(...places) + CONTEXT_TERMS
    )
    const line = quote(tidy(context), lang)
    const text = isQuestion ? line.text.replace(/\.$/, '?') : line.text
    unplaced.push({
      id: `heard-${unplaced.length}`,
      ...line,
      text,
      list: setting ? 'steps' : 'tips',
    })
    texts.push(text.toLowerCase())
  }
  return unplaced
}
