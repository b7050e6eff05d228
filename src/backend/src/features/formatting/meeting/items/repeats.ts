import type { Discussion } from '../discussion'
import { chanceOf } from '../moves/turn'
import { either, type Item } from './item'

type Entry = { item: Item; subject: Set<string> }

const SAME_SUBJECT = 0.65

function repeats(later: Entry, earlier: Entry, discussion: Discussion): boolean {
  const [first, second] = [earlier.item, later.item]
  const inRecap = chanceOf(second.anchor, 'recap') > 0.15
  if (first.list !== second.list && !inRecap) return false
  if (
    first.owner &&
    second.owner &&
    first.owner !== second.owner &&
    !second.anchor.cues.has('instead')
  )
    return false
  const overlap = discussion.overlap(later.subject, earlier.subject)
  if (
    overlap >= 1 &&
    (inRecap || (first.owner && first.owner === second.owner && later.subject.size <= 3))
  )
    return true
  const coverage = Math.max(
    discussion.coverage(later.subject, earlier.subject),
    discussion.coverage(earlier.subject, later.subject)
  )
  return coverage >= SAME_SUBJECT && overlap >= Math.min(1.5, later.subject.size)
}

function absorb(item: Item, repeat: Item): void {
  item.support.push(repeat.anchor, ...repeat.support)
  item.confidence = either([item.confidence, repeat.confidence])
  if (item.list !== 'actions') return
  item.owner = repeat.owner ?? item.owner
  item.dueIn = repeat.dueIn ?? item.dueIn
}

/** Lists each thing once. What is said later, such as in a recap, adds to it. */
export function withoutRepeats(items: readonly Item[], discussion: Discussion): Item[] {
  const entries: Entry[] = []
  for (const item of [...items].sort((a, b) => a.anchor.position - b.anchor.position)) {
    const entry = { item, subject: discussion.subjectOf(item.text) }
    const earlier = entries.findLast((other) => repeats(entry, other, discussion))
    if (earlier) absorb(earlier.item, item)
    else entries.push(entry)
  }
  return entries.map(({ item }) => item)
}
