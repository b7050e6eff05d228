import type { Kitchen } from './kitchen'

const LONGEST_IN_WORDS = 7
const tables = new WeakMap<Kitchen, Map<string, number>>()

const keyOf = (words: string): string => words.toLowerCase().replace(/-/g, ' ')

/**
 * The library spells numbers, and this table reads them back. It starts at two, since "one" is
 * often an article or a pronoun.
 */
function tableOf(kitchen: Kitchen): Map<string, number> {
  let table = tables.get(kitchen)
  if (!table) {
    table = new Map()
    for (let value = 2; value <= 5000; value += value < 1000 ? 1 : 25) {
      for (const spelling of kitchen.words.spell(value)) table.set(keyOf(spelling), value)
    }
    tables.set(kitchen, table)
  }
  return table
}

/** "Two hundred and fifty" becomes 250, and "two four hundred" becomes 2 400. */
export function writeWholeNumbers(text: string, kitchen: Kitchen): string {
  const table = tableOf(kitchen)
  // Words are at the odd places, and what separates them is at the even ones.
  const pieces = text.split(kitchen.pattern('(<word>)'))
  for (let first = 1; first < pieces.length; first += 2) {
    let key = ''
    let longest: { last: number; value: number } | undefined
    for (let last = first; last < first + 2 * LONGEST_IN_WORDS; last += 2) {
      key += keyOf(`${last > first ? ' ' : ''}${pieces[last]}`)
      const value = table.get(key)
      if (value) longest = { last, value }
      if (pieces[last + 1] !== ' ' && pieces[last + 1] !== '-') break
    }
    if (longest) pieces.splice(first, longest.last - first + 1, String(longest.value))
  }
  return pieces.join('')
}
