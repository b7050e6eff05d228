import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { asSentence, trimmed } from '../lines/line'
import { chanceOf, subjectOfAll, type Turn } from '../moves/turn'
import { either, type Item, turnsOf } from './item'

const CONFIRMATION = 0.5

function confirm(recap: Turn, items: readonly Item[], discussion: Discussion): boolean {
  const earlier = items.filter(({ anchor }) => anchor.position < recap.position)
  const named = recap.core.split(', ').flatMap((part) => {
    const subject = discussion.subjectOf(part)
    const fitOf = (item: Item): number => discussion.coverage(subject, subjectOfAll(turnsOf(item)))
    const fitting = earlier.filter((item) => fitOf(item) >= 0.5)
    return bestOf(fitting, (item) => fitOf(item) + item.confidence) ?? []
  })
  for (const item of new Set(named)) {
    item.support.push(recap)
    item.confidence = either([item.confidence, CONFIRMATION])
  }
  return named.length > 0
}

/** A recap confirms the items that it names. One that names none is all there is of them. */
export function withRecaps(items: readonly Item[], discussion: Discussion): Item[] {
  const recaps = discussion.turns.filter(({ move }) => move === 'recap')
  const unmatched = recaps.filter((recap) => !confirm(recap, items, discussion))
  const own = unmatched.map((anchor): Item => ({
    list: 'decisions',
    anchor,
    support: [],
    text: asSentence(trimmed(anchor.core, discussion), false, discussion),
    confidence: chanceOf(anchor, 'decide') + 0.45 * chanceOf(anchor, 'recap'),
  }))
  return [...items, ...own]
}
