import type { RecipeLanguage } from '../languages/types'
import { type Clause, JOINERS } from '../speech/clause'
import { is, skip, skipBack, textOf } from '../speech/term'

/** "For the dough", "now the filling". Not "wait for the dough". */
export function announcedPart({ terms, isQuestion }: Clause): string | undefined {
  if (isQuestion) return undefined
  return terms.find((term, index) => {
    if (!is(term, 'component') || is(terms[index + 1], 'goesIn', 'passive')) return false
    const lead = skipBack(terms, index, 'determiner') - 1
    const opening = skip(terms, 0, ...JOINERS, 'subject', 'helper', 'preposition', 'manner')
    return is(terms[lead], 'groupLead') && lead < index - 1 && lead <= opening
  })?.text
}

/** The part of the dish that each clause is about. A part lasts until the parts come together. */
export function groupsOf(
  clauses: readonly Clause[],
  { cues }: RecipeLanguage
): (string | undefined)[] {
  let current: string | undefined
  return clauses.map((clause) => {
    const part = announcedPart(clause)
    const usesAnotherPart = clause.action?.words.some(
      (term, index, words) =>
        is(term, 'component') && term.text !== current && is(words[index - 1], 'determiner')
    )
    if (part || usesAnotherPart || cues.assembly.test(textOf(clause.terms))) current = part
    return current
  })
}
