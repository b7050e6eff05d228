import { bestOf, countBy } from '../../text/ranking'
import type { Discussion } from '../discussion'
import type { Findings } from '../items/findings'
import type { Item } from '../items/item'
import { subjectOpenedBy } from '../lines/context'
import { subjectOfAll } from '../moves/turn'
import type { Thing } from '../speech/things'

type Subject = Thing & { weight: number }

const MOST_SUBJECTS = 5
const WEIGHT = { heading: 3, decisions: 0.8, followUps: 0.4, actions: 0, least: 1.3 }
const LEAD_UP = 6
const RECURRING = 3

/** A thing weighs more when it is named in full, in rare words, early in a sentence, and often. */
function weighed(thing: Thing, bonus: number, discussion: Discussion): Subject {
  const { stems, article, place } = thing
  const uses = Math.max(...stems.map((stem) => discussion.usesOf(stem)))
  const rarity = Math.max(...stems.map((stem) => discussion.keynessOf(stem)))
  const form =
    0.7 * Number(stems.length > 1) + 0.6 * Number(Boolean(article)) + 0.5 * Number(place <= 3)
  return { ...thing, weight: rarity > 0 ? bonus + form + 0.6 * Math.log2(uses) + 0.5 * rarity : 0 }
}

/** The things that an item names, and those that the talk before it kept coming back to. */
function thingsOf({ anchor, context, text }: Item, discussion: Discussion): Thing[] {
  const said = discussion.subjectOf(`${text} ${context?.core ?? ''}`)
  const matters = (stem: string): boolean => said.has(stem) || discussion.usesOf(stem) > 1
  const leadUp = discussion
    .leadUpTo(anchor)
    .slice(0, LEAD_UP)
    .filter(({ move }) => move === 'talk')
  return [anchor, context ?? anchor, ...leadUp]
    .flatMap((turn) => discussion.thingsIn(turn))
    .filter(({ stems }) => matters(stems.at(-1) ?? ''))
}

function recurringIn(discussion: Discussion): Subject[] {
  const keyOf = ({ stems }: Thing): string => stems.join(' ')
  const things = discussion.turns.flatMap((turn) => discussion.thingsIn(turn))
  const counts = countBy(things, keyOf)
  return things.flatMap((thing) => {
    const count = counts.get(keyOf(thing)) ?? 0
    return count >= RECURRING ? weighed(thing, Math.log2(count / RECURRING) - 1, discussion) : []
  })
}

/** What was announced as a subject, what the items name, and what kept coming up, the weightiest first. */
export function subjectsOf({ sure, dropped }: Findings, discussion: Discussion): Subject[] {
  const announced = discussion.turns
    .flatMap((turn) => subjectOpenedBy(turn, discussion) ?? [])
    .map((thing) => weighed(thing, WEIGHT.heading, discussion))
  const minuted = sure.flatMap((item) => {
    const named = thingsOf(item, discussion).map((thing) =>
      weighed(thing, WEIGHT[item.list], discussion)
    )
    return bestOf(named, ({ weight }) => weight) ?? []
  })

  const people = discussion.subjectOf(discussion.turns.map(({ doer }) => doer?.words).join(' '))
  const [refused, listed] = [subjectOfAll(dropped), subjectOfAll(sure.map(({ anchor }) => anchor))]
  const isBeside = (stem: string): boolean =>
    people.has(stem) || (refused.has(stem) && !listed.has(stem))
  const candidates = [...announced, ...minuted, ...recurringIn(discussion)].filter(
    (subject) => announced.includes(subject) || !subject.stems.every(isBeside)
  )

  const subjects: Subject[] = []
  for (const subject of candidates.sort((a, b) => b.weight - a.weight)) {
    const isNew = !subjects.some(({ stems }) => stems.some((stem) => subject.stems.includes(stem)))
    if (isNew && subject.weight >= WEIGHT.least) subjects.push(subject)
  }
  return subjects.slice(0, MOST_SUBJECTS)
}
