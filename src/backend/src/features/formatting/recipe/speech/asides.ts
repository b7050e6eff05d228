import { has, is, type Role, skip, type Term } from './term'

const LONGEST_ASIDE = 12
const OPENS_ITEM: Role[] = ['about', 'number', 'article', 'pair', 'vague', 'determiner']
const IN_ITEM: Role[] = ['size', 'measure', 'of', 'state', 'sort']

function isAside(words: readonly Term[]): boolean {
  const instructs = words.some((term) => is(term, 'verb') && !is(term, 'fetches', 'makes', 'food'))
  return (
    words.length <= LONGEST_ASIDE &&
    is(words[0], 'subject', 'teller', 'thing', 'stop') &&
    !instructs &&
    !is(words[1], 'food') &&
    !has(words, 'number', 'measure', 'goesIn', 'negation', 'toTaste')
  )
}

/**
 * Lets a list of foods go on past a remark: "add the cream, that was her secret, and a cup of water".
 * Gives the utterance without its asides, and then each of them.
 */
export function withAsidesLast(terms: Term[]): Term[][] {
  const [main, asides]: [Term[], Term[][]] = [[], []]
  for (let index = 0; index < terms.length; index++) {
    const followsFood =
      is(terms[index], 'comma') && is(main.at(-1), 'food', 'part', 'form', 'state')
    const end = followsFood ? terms.findIndex((term, at) => at > index && is(term, 'comma')) : -1
    const words = terms.slice(index + 1, Math.max(end, 0))
    if (
      isAside(words) &&
      is(terms[skip(terms, end + 1, 'and', ...OPENS_ITEM, ...IN_ITEM)], 'food')
    ) {
      asides.push(words)
      index = end - 1
    } else main.push(terms[index] as Term)
  }
  return [main, ...asides]
}
