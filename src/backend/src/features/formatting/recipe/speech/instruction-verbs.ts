import { JOINERS } from './clause'
import { has, is, type Role, type Term } from './term'

export const OBJECT: Role[] = ['determiner', 'pronoun', 'article', 'number', 'vague', 'pair']
const OTHER_MEANINGS: Role[] = ['nounish', 'food', 'tool', 'measure', 'shape', 'sort', 'dish']
const COMPLEMENTS: Role[] = ['food', 'tool', 'preposition', 'particle', 'manner', 'until', 'and']

/** A word that may be a verb, with what stands around it. */
export type VerbPlace = {
  verb: Term
  /** The subject, helpers and joining words just before it. */
  lead: Term[]
  /** The word before those. None at the start of an utterance. */
  before?: Term
  next?: Term
  /** What an amount after it measures. */
  measured?: Term
  /** The verb of the last instruction in this utterance. */
  previous?: Term
}

/** "Chopped" is a verb in "she chopped", and none in "and chopped onions". */
function hasInstructingForm({ verb, lead, before, next, previous }: VerbPlace): boolean {
  const hasPerson = has(lead, 'subject', 'teller')
  const continues = (form: Role): boolean =>
    is(previous, form) &&
    has(lead, 'and', 'then', 'comma') &&
    is(next, ...OBJECT, 'particle', 'preposition')

  if (is(verb, 'command')) return true
  if (is(verb, 'infinitive')) return lead.length === 0 || has(lead, 'helper', 'may', ...JOINERS)
  if (is(verb, 'participle')) return false
  if (is(verb, 'third')) return has(lead, 'teller') || continues('third')
  if (is(verb, 'ongoing')) return hasPerson || has(lead, 'helper', 'then') || continues('ongoing')
  if (hasPerson || has(lead, 'clitic') || continues('past')) return true
  // Its cook has a name that we do not know, or goes unsaid: "Rosa rolled the dough".
  const mayFollowCook = lead.length === 0 && (!before || before.roles.size === 0)
  if (mayFollowCook && is(next, 'determiner', 'number') && !is(verb, 'fetches', 'makes'))
    return true
  return has(lead, 'then') && !is(verb, 'state', 'sort', 'style') && !is(next, 'food')
}

function instructsAtOpening({ verb, lead, before, next, measured }: VerbPlace): boolean {
  // A list would have a comma after the cream in "Cream butter and sugar".
  const takesFood =
    !is(before, 'food', 'part', 'form') && verb.sentence.punctuated && is(next, 'food')
  const takesParticle = is(next, 'particle') && !is(next, 'preposition') && !is(before, 'food')
  if (is(verb, 'mixes') && (takesFood || takesParticle || (!before && is(next, 'number'))))
    return true
  // "Butter 2 slices of bread", but not "butter 50 grams".
  const countsOther =
    !is(verb, 'food') || (!before && verb.sentence.punctuated && is(measured, 'food', 'tool'))
  if (is(verb, 'food', 'sort', 'state'))
    return is(next, 'determiner', 'pronoun') || (is(next, 'number') && countsOther)
  if (!is(verb, ...OTHER_MEANINGS)) return true
  if (is(lead.at(-1), 'determiner')) return is(next, 'with')
  return is(next, ...OBJECT, ...COMPLEMENTS, 'about', 'dish', 'component', 'oven', 'measure')
}

/** Without punctuation, an instruction may follow the last word of another. */
function instructsInRunOn({ verb, before, next, previous }: VerbPlace): boolean {
  const isGoverned = before === previous || is(before, 'copula', 'article', 'size', 'or', 'of')
  const isInPhrase =
    is(before, 'determiner', 'preposition', 'thing') && !is(before, 'particle', 'pronoun')
  const isPartOfFood =
    is(before, 'food') && is(verb, 'part', 'form', 'measure', 'state') && !is(next, 'pronoun')
  const isLetBe =
    is(previous, 'general') &&
    verb.text === verb.command &&
    is(verb, 'heats', 'rests', 'bakes') &&
    !is(next, 'pronoun', 'determiner')
  if (isGoverned || isInPhrase || isPartOfFood || isLetBe || is(verb, 'infinitive')) return false

  if (is(verb, 'makes') && is(next, 'shape')) return true
  if (is(next, ...OBJECT, 'infinitive')) return !is(verb, 'food') || is(next, 'pronoun')
  if (is(verb, ...OTHER_MEANINGS)) {
    const endsOther = is(before, 'food', 'tool') || (is(verb, 'adds') && !is(before, 'number'))
    return is(next, 'particle') && endsOther && !is(verb, 'food')
  }
  // "Or the clams turn to rubber".
  const isDoneByFood =
    verb.sentence.punctuated && is(before, 'food') && is(verb, 'general') && !is(verb, 'adds')
  if (isDoneByFood && !is(next, 'particle')) return false
  return is(next, ...COMPLEMENTS, 'shape') && !is(verb, 'fetches', 'makes', 'past')
}

/** Whether the verb says what the cook does, and is no noun or part of a description. */
export function isInstruction(place: VerbPlace): boolean {
  const { verb, lead, before, next } = place
  if (is(verb, 'meanwhile') || !hasInstructingForm(place)) return false

  const opensClause = !before || has(lead, 'and', 'then', 'opener', 'comma', 'forgot')
  if (!opensClause && is(before, 'condition', 'until', 'stop', 'like')) return false
  // "Two sausages that I diced" only describes them.
  const isRelative = !opensClause && is(before, 'relative')

  if (isRelative && !is(verb, 'command', 'ongoing') && !is(next, ...OBJECT)) return false
  // "They chopped the greens" are cooks, and "they simmer" are foods.
  if (has(lead, 'thing')) return is(verb, 'past') && is(next, ...OBJECT)
  if (has(lead, 'subject', 'teller')) return true
  // "Never cream."
  if (has(lead, 'negation') && is(verb, 'food') && (!next || is(next, 'comma'))) return false
  if (has(lead, 'helper', 'may', 'negation')) {
    const isAboutThing = is(before, 'thing', 'copula') || is(lead[0], 'copula', 'may')
    return opensClause || !isAboutThing
  }
  if (is(next, 'copula') || (is(next, 'of') && is(verb, ...OTHER_MEANINGS))) return false
  return opensClause || has(lead, 'clitic') ? instructsAtOpening(place) : instructsInRunOn(place)
}
