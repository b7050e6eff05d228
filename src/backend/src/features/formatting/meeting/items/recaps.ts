import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { asSentence, trimmed } from '../lines/line'
import { chanceOf, subjectOfAll, type Turn } from '../moves/turn'
import { either, type Item, turnsOf } from './item'

const CONFIRMATION = 0.5

type Subjects = ReadonlyMap<Item, ReadonlySet<string>>

function confirm(recap: Turn, subjects: Subjects, discussion: Discussion): boolean {
  const earlier = [...subjects].filter(([{ anchor }]) => anchor.position < recap.position)
  const named = recap.core.split(', ').flatMap((part) => {
    const recapped = discussion.subjectOf(part)
    const fits = earlier.map(([item, subject]) => ({
      item,
      fit: discussion.coverage(recapped, subject),
    }))
    return (
      bestOf(
        fits.filter(({ fit }) => fit >= 0.5),
        ({ item, fit }) => fit + item.confidence
      )?.item ?? []
    )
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
  const subjects = new Map(items.map((item) => [item, subjectOfAll(turnsOf(item))]))
  const unmatched = recaps.filter((recap) => !confirm(recap, subjects, discussion))
  const own = unmatched.map((anchor): Item => ({
    list: 'decisions',
    anchor,
    support: [],
    text: asSentence(trimmed(anchor.core, discussion), false, discussion),
    confidence: chanceOf(anchor, 'decide') + 0.45 * chanceOf(anchor, 'recap'),
  }))
  return [...items, ...own]
}
