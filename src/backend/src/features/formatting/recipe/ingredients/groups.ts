import { JOINERS } from '../speech/clause'
import { is, skip, skipBack, type Term } from '../speech/term'
import type { Heard, Telling } from '../telling'

/** "For the dough", "now the filling". Not "wait for the dough". */
function announcedPart({ terms, isQuestion }: Heard): Term | undefined {
  if (isQuestion) return undefined
  return terms.find((term, index) => {
    if (!is(term, 'component')) return false
    const lead = skipBack(terms, index, 'determiner') - 1
    const opening = skip(terms, 0, ...JOINERS, 'subject', 'helper', 'preposition', 'manner')
    return is(terms[lead], 'groupLead') && lead < index - 1 && lead <= opening
  })
}

/** The part of the dish that each clause is about. A part lasts until the parts come together. */
export function groupsOf({ heard, language }: Telling): Map<Heard, string> {
  const groups = new Map<Heard, string>()
  const announced = new Set<string>()
  let current: string | undefined
  for (const clause of heard) {
    const part = announcedPart(clause)?.text
    const usesAnotherPart = clause.action?.words.some(
      ({ text }) => text !== current && announced.has(text)
    )
    if (part) announced.add(part)
    if (part || usesAnotherPart || language.cues.assembly.test(clause.text)) current = part
    if (current) groups.set(clause, current)
  }
  return groups
}
