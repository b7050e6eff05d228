import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import { says } from '../clauses'
import type { Discussion } from '../discussion'
import type { Item } from '../items/item'
import type { Move } from '../moves/move'
import { chanceOf, inOneBreath, type Turn } from '../moves/turn'
import { changesBetween } from '../speech/values'
import type { Thing } from '../speech/things'
import { flawsIn } from './flaws'
import { asSentence, pointsBack, trimmed, withoutAside } from './line'

const REACH = 6
/** How likely each move is to bring up the subject of what follows. Other moves bring up none. */
const NAMING: Partial<Record<Move, number>> = {
  introduce: 2.5,
  need: 1.5,
  commit: 1,
  decide: 1,
  amend: 1,
  request: 1,
  ask: 1,
  propose: 0.8,
  talk: 0.8,
}
const FADING = 0.78
/** By how many things a line names itself. The more it does, the surer its context must be. */
const LEAST_FIT = [0.3, 0.5, 1.1]

/** A lone noun without an article, as in "good luck", is mostly part of a set phrase. */
function bringsUpThing(turn: Turn, discussion: Discussion): boolean {
  const things = discussion.thingsIn(turn)
  const isEnough = turn.move !== 'talk' || turn.subject.size > 2
  return things.some(({ article }) => isEnough || article)
}

/** The turn that most likely named what a line, made of a later turn, calls "it". */
export function contextOf(turn: Turn, line: string, discussion: Discussion): Turn | undefined {
  const naming = discussion
    .leadUpTo(turn)
    .slice(0, REACH)
    .filter(
      (earlier) =>
        bringsUpThing(earlier, discussion) &&
        !earlier.isCutOff &&
        !says(earlier, 'wait') &&
        changesBetween(earlier.values, discussion.valuesIn(line)).every(
          ({ to }) => to.kind === 'number'
        ) &&
        !pointsBack(earlier.core, discussion) &&
        discussion.after(earlier, 1)[0]?.move !== 'object' &&
        flawsIn(quoteOf(earlier, discussion), discussion) === 0
    )
  function fitOf(earlier: Turn): number {
    const things = discussion.thingsIn(earlier).filter(({ article }) => article)
    const isMereName = things[0]?.stems.length === earlier.subject.size
    const prominence = 0.7 + 0.3 * Number(things.length > 0) + 0.5 * Number(isMereName)
    const nearness = inOneBreath(earlier, turn)
      ? 1.5
      : FADING ** (turn.position - earlier.position - 1)
    return (
      (NAMING[earlier.move] ?? 0) * prominence * nearness * (earlier.cues.has('past') ? 0.8 : 1)
    )
  }
  const least = LEAST_FIT[discussion.nounsIn(line).length] ?? Infinity
  return bestOf(
    naming.filter((earlier) => fitOf(earlier) >= least),
    fitOf
  )
}

/** "Next, the car park", where nothing else has been settled since. */
export function headingOver(turn: Turn, discussion: Discussion): Turn | undefined {
  const leadUp = discussion.leadUpTo(turn)
  const heading = leadUp.at(-1)
  if (!heading || leadUp.some(({ move }) => move === 'decide')) return
  return subjectOpenedBy(heading, discussion) && heading
}

/** "The treatment of the new lease", from "Third, the treatment of the new lease." */
export function subjectOpenedBy(turn: Turn, discussion: Discussion): Thing | undefined {
  const isTopical = ({ stems }: Thing): boolean =>
    stems.some((stem) => discussion.keynessOf(stem) > 0)
  const [first, second] = discussion.thingsIn(turn).filter(isTopical)
  if (!first || chanceOf(turn, 'introduce') < 0.6 || turn.cues.has('chairing')) return
  if (!second) return first
  const { text } = turn.sentence
  const start = text.indexOf(first.name)
  const name = text.slice(start, text.indexOf(second.name, start) + second.name.length)
  const stems = [...first.stems, ...second.stems]
  const isOnePhrase =
    !name.includes(',') &&
    discussion.lexicon.contentStems(name).length === stems.length &&
    discussion.lexicon.words(name).length <= stems.length + 2
  return isOnePhrase ? { ...first, name, stems } : first
}

export function quoteOf({ core, asks }: Turn, discussion: Discussion): string {
  return asSentence(withoutAside(trimmed(core, discussion), discussion), asks, discussion)
}

/** Quotes, beside a line that names no subject, the words that did. Working them in could invent. */
export function withContext({ text, context, list }: Item, discussion: Discussion): string {
  if (!context) return text
  const { lang } = discussion.lexicon
  const heading = subjectOpenedBy(context, discussion)
  if (heading) return `${capitalise(heading.name, lang)}${lang === 'fr' ? ' ' : ''}: ${text}`
  const quote = quoteOf(context, discussion)
  if (list === 'followUps' || (list === 'decisions' && context.asks)) return `${quote} ${text}`
  return text.replace(/\.?$/, (mark) => ` (${quote.replace(/\.$/, '')})${mark}`)
}
