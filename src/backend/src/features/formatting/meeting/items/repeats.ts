import type { Discussion } from '../discussion'
import { chanceOf } from '../moves/turn'
import { either, type Item, turnsOf } from './item'
import { changesBetween } from '../values'

type Entry = { item: Item; subject: Set<string> }

const SAME_SUBJECT = 0.7

function handsOver({ anchor }: Item, discussion: Discussion): boolean {
  const hasChanged = anchor.cues.has('instead') || anchor.leadInCues.has('wait')
  return hasChanged || discussion.before(anchor, 3).some(({ cues }) => cues.has('unable'))
}

function differ(first: Item, second: Item, discussion: Discussion): boolean {
  const haveOwnOwners = first.owner && second.owner && first.owner !== second.owner
  if (haveOwnOwners) return !handsOver(second, discussion)
  const { lexicon } = discussion
  if (
    first.list === 'decisions' &&
    lexicon.isNegated(first.text) !== lexicon.isNegated(second.text)
  )
    return true
  return (
    changesBetween(discussion.valuesIn(first.text), discussion.valuesIn(second.text)).length > 0
  )
}

/** "Ana does the notes", after Ana took on the release notes. */
function isShorthand(later: Item, earlier: Item, discussion: Discussion): boolean {
  const owner = discussion.subjectOf(later.owner ?? '')
  const [ownPart = ''] = later.text.split(', ')
  const things = discussion.nounsIn(ownPart).filter((noun) => !owner.has(noun))
  const said = turnsOf(earlier)
    .map(({ text }) => text.toLowerCase())
    .join(' ')
  return things.length === 1 && things.every((thing) => said.includes(thing))
}

function repeats(later: Entry, earlier: Entry, discussion: Discussion): boolean {
  const [first, second] = [earlier.item, later.item]
  const overlap = discussion.overlap(later.subject, earlier.subject)
  if (first.owner && first.owner === second.owner && isShorthand(second, first, discussion))
    return true
  if (overlap === 0 || first.list !== second.list || differ(first, second, discussion)) return false
  const inRecap = [second.anchor, ...discussion.before(second.anchor, 2)].some(
    (turn) => chanceOf(turn, 'recap') > 0.15
  )
  const covered = discussion.coverage(later.subject, earlier.subject)
  if (inRecap && covered >= 0.3) return true
  if (second.owner && handsOver(second, discussion) && covered >= SAME_SUBJECT) return true
  const coverage = Math.max(covered, discussion.coverage(earlier.subject, later.subject))
  return coverage >= SAME_SUBJECT && Math.min(later.subject.size, earlier.subject.size) >= 2
}

/** The surer of the two lends its words. The later has the last word on who and when. */
function merged(first: Item, second: Item): Item {
  const [main, other] =
    second.confidence > first.confidence + 0.2 ? [second, first] : [first, second]
  return {
    ...main,
    support: [other.anchor, ...main.support, ...other.support],
    confidence: either([first.confidence, second.confidence]),
    owner: second.owner ?? first.owner,
    dueIn: second.dueIn ?? first.dueIn,
  }
}

/** Lists each thing once, in the order in which they came up. */
export function withoutRepeats(items: readonly Item[], discussion: Discussion): Item[] {
  const entries: Entry[] = []
  for (const item of [...items].sort((a, b) => a.anchor.position - b.anchor.position)) {
    const entry = { item, subject: discussion.subjectOf(item.text) }
    const earlier = entries.findLast((other) => repeats(entry, other, discussion))
    if (earlier) earlier.item = merged(earlier.item, item)
    else entries.push(entry)
  }
  return entries.map(({ item }) => item)
}
