import { says } from '../clauses'
import type { Discussion } from '../discussion'
import { flawsIn } from '../lines/flaws'
import { chanceOf, inOneBreath } from '../moves/turn'
import { changesBetween, type Value } from '../speech/values'
import { either, type Item, turnsOf } from './item'

/** An item with all that comparing it takes. */
type Entry = {
  item: Item
  subject: Set<string>
  values: Value[]
  isNegated: boolean
  /** The thing in "Ana does the notes", which names a task only in passing. */
  onlyThing?: string
  said: string
  inRecap: boolean
  changesHands: boolean
}

const SAME_SUBJECT = { anywhere: 0.7, inRecap: 0.3 }
/** How many items back a repeat is looked for, so that the time stays linear. */
const MEMORY = 200

function toEntry(item: Item, discussion: Discussion): Entry {
  const { text, anchor, owner = '' } = item
  const [firstPart = ''] = text.replace(owner, '').split(', ')
  const things = discussion.nounsIn(firstPart)
  const before = discussion.before(anchor, 3)
  return {
    item,
    subject: discussion.subjectOf(text),
    values: discussion.valuesIn(text),
    isNegated: item.list === 'decisions' && discussion.lexicon.isNegated(text),
    onlyThing:
      things.length === 1 && !anchor.doer?.isFramed && anchor.move === 'commit'
        ? things[0]
        : undefined,
    said: turnsOf(item)
      .map((turn) => turn.text.toLowerCase())
      .join(' '),
    inRecap: [anchor, ...before].some((turn) => chanceOf(turn, 'recap') > 0.15),
    changesHands:
      anchor.cues.has('instead') ||
      anchor.leadInCues.has('wait') ||
      says(anchor, 'so') ||
      before.some(({ cues }) => cues.has('unable')),
  }
}

function sharesSubject(later: Entry, earlier: Entry, discussion: Discussion): boolean {
  const { owner } = later.item
  if (
    owner &&
    owner === earlier.item.owner &&
    later.onlyThing &&
    earlier.said.includes(later.onlyThing)
  )
    return true
  if (
    later.item.text === earlier.item.text &&
    later.item.list === 'decisions' &&
    !later.item.context
  )
    return true
  const covered = discussion.coverage(later.subject, earlier.subject)
  if (covered === 0) return false
  if (later.inRecap && covered >= SAME_SUBJECT.inRecap) return true
  if (owner && later.changesHands && covered >= SAME_SUBJECT.anywhere) return true
  const coverage = Math.max(covered, discussion.coverage(earlier.subject, later.subject))
  return (
    coverage >= SAME_SUBJECT.anywhere && Math.min(later.subject.size, earlier.subject.size) >= 2
  )
}

function differs(later: Entry, earlier: Entry): boolean {
  const [first, second] = [earlier.item.owner, later.item.owner]
  if (first && second && first !== second) return !later.changesHands
  return (
    later.isNegated !== earlier.isNegated || changesBetween(earlier.values, later.values).length > 0
  )
}

/** The more fluent or the surer lends its words. The later has the last word on who and when. */
function merged(first: Item, second: Item, discussion: Discussion): Item {
  const worthOf = ({ confidence, text }: Item): number =>
    confidence - 0.3 * flawsIn(text, discussion)
  const namesOldOwner =
    first.owner && second.owner && first.owner !== second.owner && first.text.includes(first.owner)
  const isBetter = namesOldOwner || worthOf(second) > worthOf(first) + 0.2
  const [main, other] = isBetter ? [second, first] : [first, second]
  return {
    ...main,
    support: [other.anchor, ...main.support, ...other.support],
    confidence: either([first.confidence, second.confidence]),
    owner: second.owner ?? first.owner,
    dueIn: second.dueIn ?? first.dueIn,
  }
}

/** "We swap the days. Beach first, then the house" is one decision in two sentences. */
function spellsOut(later: Item, earlier: Item): boolean {
  const { anchor } = later
  const goesOn =
    anchor.position === earlier.anchor.position + 1 &&
    anchor.text === anchor.core &&
    inOneBreath(earlier.anchor, anchor)
  const isLikely = ({ list, confidence }: Item): boolean => list === 'decisions' && confidence > 0.3
  return (
    goesOn &&
    isLikely(earlier) &&
    isLikely(later) &&
    !anchor.cues.has('settled') &&
    anchor.move !== 'amend'
  )
}

/** Lists each thing once, in the order in which they came up. */
export function withoutRepeats(items: readonly Item[], discussion: Discussion): Item[] {
  const entries: Entry[] = []
  for (const item of [...items].sort((a, b) => a.anchor.position - b.anchor.position)) {
    const entry = toEntry(item, discussion)
    const isSame = (other: Entry): boolean =>
      other.item.list === item.list &&
      sharesSubject(entry, other, discussion) &&
      !differs(entry, other)
    const earlier = entries.slice(-MEMORY).findLast(isSame)
    const previous = entries.at(-1)
    if (earlier) earlier.item = merged(earlier.item, item, discussion)
    else if (previous && spellsOut(item, previous.item)) {
      const { text, context } = previous.item
      previous.item = {
        ...merged(previous.item, item, discussion),
        text: `${text} ${item.text}`,
        context,
      }
    } else entries.push(entry)
  }
  return entries.map(({ item }) => item)
}
