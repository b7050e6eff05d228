import { asCommand, beginsThought, type ClausePart, JOINERS, tidy, toRemarks } from './clause'
import { timesIn } from './quantities'
import { has, is, type Role, skip, skipBack, type Term } from './term'

const LEAD: Role[] = [
  'subject',
  'teller',
  'helper',
  'may',
  'negation',
  'filler',
  'manner',
  'clitic',
]
const OBJECT: Role[] = ['determiner', 'pronoun', 'article', 'number', 'vague', 'pair']
const OTHER_MEANINGS: Role[] = ['nounish', 'food', 'tool', 'measure', 'shape', 'sort', 'dish']
const LONGEST_PREFACE = 14

/** Where an instruction's parts begin: "once it boils" · "you're going to" · "add". */
type Head = { preface: number; lead: number; verb: number }

function leadStart(terms: readonly Term[], verb: number, floor: number): number {
  const inner = skipBack(terms, verb, ...LEAD)
  const start = skipBack(terms, inner, ...JOINERS, 'manner')
  // In "chop it finely, add the salt", "finely" belongs to the chopping.
  return Math.max(floor, start === 0 ? 0 : skip(terms, start, 'manner', 'clitic'))
}

function isInCommandForm(
  verb: Term,
  lead: Term[],
  previous: Term | undefined,
  next?: Term
): boolean {
  const hasPerson = has(lead, 'subject', 'teller')
  const continues = (form: Role): boolean =>
    is(previous, form) && has(lead, 'and', 'then', 'comma') && is(next, ...OBJECT, 'particle')
  if (is(verb, 'command')) return true
  if (is(verb, 'infinitive')) return lead.length === 0 || has(lead, 'helper', 'may', ...JOINERS)
  if (is(verb, 'third')) return has(lead, 'teller') || continues('third')
  if (is(verb, 'ongoing')) return hasPerson || has(lead, 'helper') || continues('ongoing')
  const isAdjective = is(verb, 'state', 'sort', 'style') || is(next, 'food')
  return hasPerson || continues('past') || (!isAdjective && has(lead, 'then', 'clitic'))
}

/** Whether the verb at `index` says what the cook does, and is no noun or part of a description. */
function isInstruction(
  terms: readonly Term[],
  start: number,
  index: number,
  previous?: Term
): boolean {
  const [verb, next] = terms.slice(index, index + 2)
  const lead = terms.slice(skipBack(terms, start, 'clitic'), index)
  if (!verb || !isInCommandForm(verb, lead, previous, next)) return false

  const before = terms[skipBack(terms, start, 'clitic') - 1]
  const opensClause = start === 0 || has(lead, 'and', 'then', 'opener', 'comma', 'forgot')
  if (!opensClause && is(before, 'condition', 'until', 'stop', 'like')) return false
  if (has(lead, 'subject', 'teller')) return true
  if (has(lead, 'helper', 'may', 'negation')) {
    const hasThing = is(before, 'thing', 'copula') || is(lead[0], 'copula', 'may')
    return opensClause || !hasThing
  }

  const hasObject = is(next, ...OBJECT)
  if (is(next, 'copula') || (is(next, 'of') && is(verb, ...OTHER_MEANINGS))) return false
  if (is(verb, 'food', 'sort', 'state'))
    return opensClause && is(next, 'determiner', 'pronoun', 'number')
  const isNoun = is(verb, ...OTHER_MEANINGS) && is(terms[index - 1], 'determiner')
  if (opensClause) return !isNoun
  if (is(terms[index - 1], 'clitic')) return !isNoun && !is(verb, 'infinitive')

  // Without punctuation, an instruction may follow the last word of another.
  const isGoverned =
    is(before, 'verb', 'copula', 'article', 'size', 'or', 'of') &&
    !is(before, 'food', 'tool', 'state')
  const isInPhrase = is(before, 'determiner', 'preposition') && !is(before, 'particle', 'pronoun')
  const isLetBe =
    is(previous, 'general') &&
    is(verb, 'heats', 'rests', 'bakes') &&
    !is(next, 'pronoun', 'determiner')
  const isPlain = !is(verb, ...OTHER_MEANINGS, 'general', 'makes')
  const takesObject =
    hasObject || (isPlain && is(next, 'food', 'preposition')) || next?.text === 'in'
  return !isGoverned && !isInPhrase && !isLetBe && !is(verb, 'infinitive') && takesObject
}

/** "Once it boils" or "in a small bowl", said before the instruction that it belongs to. */
function prefaceStart(terms: readonly Term[], lead: number, verb: number, floor: number): number {
  if (has(terms.slice(lead, verb), 'and', 'opener')) return lead
  for (let index = lead - 2; index >= Math.max(floor, lead - LONGEST_PREFACE); index--) {
    const start = skipBack(terms, index, ...JOINERS, 'manner')
    const opensClause = start === 0 || start < index
    const rest = terms.slice(index, lead)
    const isPlace = is(terms[index], 'preposition') && rest.length <= 6 && is(rest.at(-1), 'tool')
    const isMoment = start === 0 && timesIn(rest)[0]?.start === 0 && rest.length <= 6
    const isCondition =
      is(terms[index], 'condition') && (opensClause || !terms[index]?.sentence.punctuated)
    if (isCondition || isMoment || (opensClause && isPlace)) return Math.max(floor, start)
    if (is(terms[index], 'stop', 'opener', 'then', 'until')) break
  }
  return lead
}

function headsIn(terms: readonly Term[]): Head[] {
  const heads: Head[] = []
  terms.forEach((term, verb) => {
    if (!is(term, 'verb')) return
    const last = heads.at(-1)?.verb ?? -1
    const lead = leadStart(terms, verb, last + 1)
    const onlyHelps = is(term, 'helper') && is(terms[skip(terms, verb + 1, ...LEAD)], 'verb')
    if (onlyHelps || !isInstruction(terms, lead, verb, terms[last])) return
    heads.push({ preface: prefaceStart(terms, lead, verb, last + 1), lead, verb })
  })
  return heads
}

/** Where the subject of a verb at `index` begins, as in "add the butter · it should be soft". */
function subjectStart(terms: readonly Term[], index: number, floor: number): number {
  if (is(terms[index], 'thing')) return index
  for (let start = index - 1; start > Math.max(floor, index - 6); start--) {
    if (is(terms[start], 'thing', 'determiner', 'and', 'comma')) return start
  }
  return Math.max(floor, index - 1)
}

function instructionEnd(terms: readonly Term[], verb: number, limit: number): number {
  let isSubordinate = false
  for (let index = verb + 1; index < limit; index++) {
    const term = terms[index]
    if (beginsThought(terms, index, verb)) {
      return Math.max(verb + 1, skipBack(terms, index, 'and', 'comma'))
    }
    if (is(term, 'until', 'condition')) isSubordinate = true
    else if (is(term, 'comma')) isSubordinate = false
    else if (is(term, 'copula') && !isSubordinate) return subjectStart(terms, index, verb + 1)
  }
  return limit
}

/** "The potatoes, about a kilo, I parboil" names its object first. */
function frontedObject(before: Term[], lead: Term[], rest: Term[]): Term[] {
  const object = tidy(before)
  const isNounPhrase =
    is(object[0], ...OBJECT) && has(object, 'food') && !has(object, 'copula', 'subject', 'supply')
  const lacksObject =
    has(lead, 'subject', 'teller') &&
    !has(lead, 'and', 'then', 'opener') &&
    !is(rest[0], ...OBJECT) &&
    !has(rest.slice(0, 3), 'food', 'number')
  return isNounPhrase && lacksObject ? [...object, ...lead.filter((term) => is(term, 'comma'))] : []
}

/** Reads a language whose instructions begin with their verb. */
export function readVerbFirst(terms: Term[]): ClausePart[] {
  const heads = headsIn(terms)
  const clauses: ClausePart[] = []
  let position = 0
  heads.forEach((head, place) => {
    const verb = terms[head.verb] as Term
    const end = instructionEnd(terms, head.verb, heads[place + 1]?.preface ?? terms.length)
    const before = terms.slice(position, head.preface)
    const preface = tidy(terms.slice(head.preface, head.lead))
    const lead = terms.slice(head.lead, head.verb)
    const rest = terms.slice(skip(terms, head.verb + 1, 'comma'), end)
    const object = position === 0 ? frontedObject(before, lead, rest) : []
    const comma: Term = { ...verb, roles: new Set(['comma']), text: ',', gap: '' }
    const words = [
      ...(preface.length > 0 ? [...preface, comma] : []),
      ...lead.filter((term) => is(term, 'manner', 'negation')),
      ...tidy([asCommand(verb), ...object, ...rest]),
    ]
    if (object.length === 0) clauses.push(...toRemarks(before))
    const start = object.length > 0 ? position : head.preface
    clauses.push({ terms: terms.slice(start, end), action: { verb, words, lead } })
    position = end
  })
  return [...clauses, ...toRemarks(terms.slice(position))]
}
