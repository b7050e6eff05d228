import type { RecipeLanguage } from '../languages/types'
import {
  type Action,
  asCommand,
  beginsThought,
  type ClausePart,
  commaAfter,
  JOINERS,
  tidy,
  toRemarks,
} from './clause'
import { isInstruction, OBJECT } from './instruction-verbs'
import { timesIn } from './quantities'
import { has, is, type Role, skip, skipBack, type Term, termsBefore } from './term'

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
const LONGEST_PREFACE = 14
const LONGEST_PHRASE = 6
const NEGATION_REACH = 2

/** Where an instruction's parts begin: "once it boils" · "you're going to" · "add". */
type Head = { preface: number; lead: number; verb: number }

function leadStart(terms: readonly Term[], verb: number): number {
  const start = skipBack(terms, skipBack(terms, verb, ...LEAD), ...JOINERS, 'manner')
  // In "chop it finely, add the salt", "finely" belongs to the chopping.
  const afterManner = start === 0 ? 0 : skip(terms, start, 'manner')
  return skipBack(terms, afterManner, 'meanwhile')
}

/** "Once it boils" or "in a small bowl", said before the instruction that it belongs to. */
function prefaceStart(terms: readonly Term[], lead: number, verb: number, floor: number): number {
  if (has(terms.slice(lead, verb), 'and', 'opener')) return lead
  for (let index = lead - 2; index >= Math.max(floor, lead - LONGEST_PREFACE); index--) {
    const term = terms[index]
    const start = skipBack(terms, index, ...JOINERS, 'manner')
    const phrase = terms.slice(index, lead)
    const isShort = phrase.length <= LONGEST_PHRASE
    const isPlace = isShort && is(term, 'preposition') && is(phrase.at(-1), 'tool', 'component')
    const isTime = isShort && start === 0 && timesIn(phrase).some((time) => time.start <= 1)
    const opensClause = start === 0 || start < index
    if (is(term, 'moment') || isTime || (opensClause && (isPlace || is(term, 'condition')))) {
      return Math.max(floor, start)
    }
    if (is(term, 'stop', 'opener', 'then', 'until')) break
  }
  return lead
}

/** "I don't think you should add it" and "don't over mix it" must never become commands. */
function isUnderNegation(terms: readonly Term[], lead: number, verb: number): boolean {
  const words = terms.slice(lead, verb)
  if (has(words, 'and', 'then', 'opener', 'comma', 'negation')) return false
  if (has(words, 'subject') && !terms[verb]?.sentence.punctuated) return false
  const before = termsBefore(terms, lead, NEGATION_REACH)
  const negation = before.findLastIndex((term) => is(term, 'negation'))
  return negation >= 0 && !has(before.slice(negation), 'verb', 'food', 'comma')
}

function headsIn(terms: readonly Term[]): Head[] {
  const heads: Head[] = []
  terms.forEach((term, verb) => {
    if (!is(term, 'verb')) return
    const floor = (heads.at(-1)?.verb ?? -1) + 1
    const lead = Math.max(floor, leadStart(terms, verb))
    const onlyHelps = is(term, 'helper') && is(terms[skip(terms, verb + 1, ...LEAD)], 'verb')
    const isSecondOfPair = floor > 0 && verb === floor + 1 && is(terms[floor], 'and')
    const place = {
      verb: term,
      lead: terms.slice(lead, verb),
      before: terms[lead - 1],
      next: terms[skip(terms, verb + 1, 'filler')],
      measured: terms[skip(terms, verb + 1, 'number', 'size', 'measure', 'of')],
      previous: terms[floor - 1],
    }
    if (onlyHelps || isSecondOfPair || !isInstruction(place)) return
    if (isUnderNegation(terms, lead, verb)) return
    heads.push({ preface: prefaceStart(terms, lead, verb, floor), lead, verb })
  })
  return heads
}

/** Where the subject of a verb at `index` begins, as in "add the butter · it should be soft". */
function subjectStart(terms: readonly Term[], index: number, floor: number): number {
  if (is(terms[index], 'thing')) return index
  for (let start = index - 1; start > Math.max(floor, index - LONGEST_PHRASE); start--) {
    if (is(terms[start], 'thing', 'determiner', 'and', 'comma')) return start
  }
  return index - 1 > floor && !is(terms[index - 2], 'number') ? index - 1 : index
}

function instructionEnd(terms: readonly Term[], verb: number, limit: number): number {
  let awaitsVerb = false
  for (let index = verb + 1; index < limit; index++) {
    const term = terms[index]
    if (index === verb + 1 && is(term, 'pronoun')) continue
    if (beginsThought(terms, index, verb)) {
      return Math.max(verb + 1, skipBack(terms, index, 'and', 'comma'))
    }
    if (is(term, 'until', 'condition')) awaitsVerb = true
    else if (is(term, 'comma')) awaitsVerb = false
    else if (is(term, 'copula') && !awaitsVerb) return subjectStart(terms, index, verb + 1)
  }
  return limit
}

/** "The potatoes, about a kilo, I parboil" names its object first. */
function frontedObject(terms: Term[], head: Head, rest: Term[]): Term[] {
  const object = tidy(terms.slice(0, head.preface))
  const [lead, verb] = [terms.slice(head.lead, head.verb), terms[head.verb]]
  const isNounPhrase =
    is(object[0], ...OBJECT, 'food') &&
    has(object, 'food', 'tool', 'component') &&
    !has(object, 'copula', 'subject', 'supply')
  const followsAtOnce =
    (has(lead, 'subject', 'teller', 'clitic') || (is(lead[0], 'helper') && is(verb, 'rests'))) &&
    !has(lead, 'and', 'then', 'opener')
  const objectAt = skip(
    rest,
    0,
    ...(is(verb, 'adds') ? (['particle'] as const) : []),
    'manner',
    'state',
    'sort'
  )
  const lacksObject = !is(rest[objectAt], ...OBJECT, 'food')
  if (!isNounPhrase || !followsAtOnce || !lacksObject) return []
  return has(object, 'comma') ? commaAfter(object) : object
}

/** What follows the verb, with the second verb of "peeled and sliced" as a command too. */
function complementOf(terms: readonly Term[], verb: number, end: number): Term[] {
  const hasEnclitic = terms[verb + 1]?.gap === '-' && is(terms[verb + 1], 'clitic')
  const rest = terms.slice(
    skip(terms, skip(terms, verb + (hasEnclitic ? 2 : 1), 'negation'), 'comma'),
    end
  )
  const [first, second] = rest
  return is(first, 'and') && second && is(second, 'verb') ? rest.with(1, asCommand(second)) : rest
}

function toAction(terms: Term[], head: Head, object: Term[], rest: Term[], dont?: string): Action {
  const verb = terms[head.verb] as Term
  const lead = terms.slice(head.lead, head.verb)
  const opening = [
    ...commaAfter(tidy(terms.slice(head.preface, head.lead))),
    ...lead
      .filter((term) => is(term, 'manner', 'negation'))
      .map((term) => (dont && is(term, 'negation') ? { ...term, text: dont } : term)),
    // "Ne mets pas" is written "ne pas mettre".
    ...terms.slice(head.verb + 1, skip(terms, head.verb + 1, 'negation')),
  ]
  const words = [...opening, ...tidy([asCommand(verb), ...object, ...rest])]
  const objectAt = opening.length + 1
  const dropsObject = has(lead, 'clitic') && !is(words[objectAt], ...OBJECT, 'food', 'verb')
  return { verb, words, lead, objectAt: dropsObject ? objectAt : undefined }
}

/** Reads a language whose instructions begin with their verb. */
export function readVerbFirst(terms: Term[], { dont }: RecipeLanguage): ClausePart[] {
  const heads = headsIn(terms)
  const clauses: ClausePart[] = []
  let position = 0
  heads.forEach((head, place) => {
    const end = instructionEnd(terms, head.verb, heads[place + 1]?.preface ?? terms.length)
    const rest = complementOf(terms, head.verb, end)
    const object = place === 0 ? frontedObject(terms, head, rest) : []
    const start = object.length > 0 ? position : head.preface
    clauses.push(...toRemarks(terms.slice(position, start)))
    clauses.push({
      terms: terms.slice(start, end),
      action: toAction(terms, head, object, rest, dont),
    })
    position = end
  })
  return [...clauses, ...toRemarks(terms.slice(position))]
}
