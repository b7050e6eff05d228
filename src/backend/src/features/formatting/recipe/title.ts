import type { Action } from './speech/clause'
import { has, is, type Role, skip, skipBack, type Term, textOf } from './speech/term'
import type { Heard, Telling } from './telling'

const DESCRIBING: Role[] = ['food', 'sort', 'style', 'dish', 'part', 'form']
const LONGEST_TITLE = 5
const OPENING_CLAUSES = 6
const POINTS = { dish: 3, named: 3, early: 2, withFood: 1, inStep: -2 }
/** A dish that came up once, in passing, has fewer. */
const FEWEST_POINTS = 4

type Candidate = { terms: Term[]; points: number }

/** "Lemon olive oil cake", "tortilla de patatas", "chicken with mushrooms". */
function nameAround(
  terms: readonly Term[],
  index: number,
  { language }: Telling
): [number, number] {
  const isNounFirst = language.nounPlace === 'first'
  const start = Math.max(skipBack(terms, index, ...DESCRIBING), index - LONGEST_TITLE + 2)
  const end = isNounFirst ? skip(terms, index + 1, 'sort', 'style') : index + 1
  const isLinked = is(terms[end], 'with') || (isNounFirst && is(terms[end], 'of'))
  if (!isLinked || !is(terms[end + 1], 'food')) return [start, end]
  return [start, Math.min(skip(terms, end + 1, ...DESCRIBING), start + LONGEST_TITLE)]
}

/** "We're making a pie" and "I'm cooking a pie" only announce it. */
const instructs = (action?: Action): boolean =>
  action !== undefined && !is(action.verb, 'makes', 'ongoing')

function endsName(terms: readonly Term[], index: number): boolean {
  const [before, term, next] = [terms[index - 1], terms[index], terms[index + 1]]
  if (is(next, 'dish', 'tool', 'form')) return false
  // "Tomato sauce".
  if (is(term, 'component') && is(before, 'food', 'dish')) return true
  return is(term, 'dish') || (is(term, 'food') && !is(term, 'generic') && !is(next, 'food'))
}

function candidatesIn({ terms, action }: Heard, place: number, telling: Telling): Candidate[] {
  const isEarly = place < OPENING_CLAUSES
  const isInStep = instructs(action)

  return terms.flatMap((term, index) => {
    if (!endsName(terms, index) || term === action?.verb) return []
    const [start, end] = nameAround(terms, index, telling)
    const name = terms.slice(start, end)
    const before = terms[skipBack(terms, start, 'of', 'article') - 1]
    // "My spring roll video" was about another dish.
    const isElsewhere = telling.language.cues.chatter.test(terms[end]?.text ?? '')
    if (isElsewhere || is(before, 'number', 'measure', 'shape', 'like', 'with')) return []

    const isNamed = telling.language.cues.naming.test(textOf(terms.slice(0, start)))
    const isDish = is(term, 'dish') && (isNamed || isEarly || !is(term, 'food', 'verb'))
    const isAnnounced =
      !isInStep &&
      ((isNamed && (isEarly || has(name, 'style'))) ||
        (place === 0 && (start <= 1 || (start === 2 && is(before, 'comma')))))
    if (!isDish && !isAnnounced) return []
    const points =
      (isDish ? POINTS.dish : 0) +
      (isNamed || isAnnounced ? POINTS.named : 0) +
      (isEarly ? POINTS.early : 0) +
      (name.length > 1 && has(name, 'food') && !has(name, 'unsure') ? POINTS.withFood : 0) +
      (isInStep ? POINTS.inStep : 0)
    return { terms: name, points }
  })
}

/** The dish's name, made of known words only, so that a misheard word never becomes a title. */
export function findTitle(telling: Telling): Term[] {
  const candidates = telling.heard.flatMap((clause, place) => candidatesIn(clause, place, telling))
  const names = candidates.map(({ terms }) => textOf(terms))
  const [best] = candidates
    .map(({ terms, points }, place) => {
      const timesSaid = names.filter((name) => name === names[place]).length
      return { terms, points: points + Math.log2(timesSaid) }
    })
    .sort((a, b) => b.points - a.points)
  return best && best.points >= FEWEST_POINTS ? best.terms : []
}

/** The title itself lists nothing, but a food that the dish is named after is surely in it. */
export function markTitleFoods({ heard }: Telling, title: readonly Term[]): void {
  const names = title.flatMap((term) => (is(term, 'food') ? (term.name ?? []) : []))
  const isOwnDish = title.length === 1 && is(title[0], 'dish')
  const heads = heard.flatMap(({ mentions }) => mentions.map(({ head }) => head))
  // After "Baked potato", the cook may say only "it".
  const firstObject = heard.find(({ action }) => action)?.action?.words[1]
  const isCalledIt = is(firstObject, 'pronoun') && !has(title, 'dish', 'component')
  const isSaidOnce = (head: string): boolean =>
    isCalledIt && heads.indexOf(head) === heads.lastIndexOf(head)
  for (const { mentions, action } of heard) {
    for (const mention of mentions.filter(({ amount, head }) => !amount && names.includes(head))) {
      const isTheTitle = isOwnDish || mention.terms.some((term) => title.includes(term))
      if (isTheTitle && !instructs(action) && !isSaidOnce(mention.head)) mention.stance = 'aside'
      else mention.isInTitle = true
    }
  }
}
