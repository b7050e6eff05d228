import { has, is, skip, type Term } from '../speech/term'
import type { Mention } from './mentions'

/** The words that stand between two mentions. */
function jointOf(first: Mention, second: Mention, terms: Term[]): Term[] {
  const start = terms.indexOf(first.phrase.at(-1) as Term) + 1
  return terms.slice(start, terms.indexOf(second.phrase[0] as Term))
}

const isForEach = ({ amount }: Mention, terms: Term[]): boolean =>
  amount !== undefined && is(terms[skip(terms, amount.end, 'of')], 'each')

/** "A teaspoon each of salt and cumin" measures every food up to the one after "and". */
function shareForwards(mentions: Mention[], terms: Term[]): void {
  let isOpen = true
  mentions.forEach((mention, place) => {
    const previous = mentions[place - 1]
    if (mention.amount) isOpen = true
    else if (isOpen && previous && isForEach(previous, terms)) {
      mention.amount = previous.amount
      isOpen = !has(jointOf(previous, mention, terms), 'and')
    }
  })
}

/** "Salt and pepper to taste", "flour and butter, 50 grams each". */
function shareBackwards(mentions: Mention[], terms: Term[]): void {
  for (let place = mentions.length - 1; place > 0; place--) {
    const [mention, next] = mentions.slice(place - 1) as [Mention, Mention]
    const isJoined = jointOf(mention, next, terms).every((term) => is(term, 'and', 'comma'))
    if (mention.amount || !isJoined) continue
    if (has(next.note, 'toTaste') && has(mention.terms, 'potent')) mention.note = next.note
    const isMeasuredAfter = !next.phrase.includes(next.amount?.terms[0] as Term)
    if (isMeasuredAfter && isForEach(next, terms)) mention.amount = next.amount
  }
}

/** "A cup of almonds or pecans" is one line. */
function joinChoices(mentions: Mention[], terms: Term[]): void {
  for (let place = mentions.length - 1; place > 0; place--) {
    const [mention, choice] = mentions.slice(place - 1) as [Mention, Mention]
    const [or, ...others] = jointOf(mention, choice, terms).filter((term) => !is(term, 'comma'))
    const isOwnLine = is(choice.amount?.terms[0], 'number') || choice.stance !== 'plain'
    if (!or || !is(or, 'or') || others.length > 0 || isOwnLine) continue
    mention.choices = [or, ...choice.terms, ...(choice.choices ?? [])]
    choice.stance = 'aside'
  }
}

/** Applies what the cook says once of several foods in a row. */
export function withNeighbours(mentions: Mention[], terms: Term[]): Mention[] {
  shareForwards(mentions, terms)
  shareBackwards(mentions, terms)
  joinChoices(mentions, terms)
  return mentions
}
