import { says } from '../clauses'
import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { chanceOf, type Turn } from '../moves/turn'

/** A turn, as far as it may take back an earlier decision. */
export type ChangeOfMind = {
  turn: Turn
  /** From 0 to 1: how much it sounds like one. */
  strength: number
  /** What led up to it, back to the last thing that was proposed or decided. */
  news: Turn[]
  /** Whether any of that news was bad. */
  followsTrouble: boolean
  /** Its subject without its days and numbers. */
  words: Set<string>
}

const TROUBLE: Cue[] = ['wait', 'drawback', 'but', 'cancel', 'unable']
const CHANCE = { faintest: 0.2, perHint: 0.33, sure: 0.44 }

function newsBefore(turn: Turn, discussion: Discussion): Turn[] {
  const leadUp = discussion.leadUpTo(turn)
  const end = leadUp.findIndex((other) => chanceOf(other, 'decide', 'propose') > 0.5)
  return end < 0 ? leadUp : leadUp.slice(0, end)
}

/** "Hang on" or "I've just heard" came shortly before a decision. */
export function wasReopened(turn: Turn, discussion: Discussion): boolean {
  const reopens = (said: Turn): boolean => says(said, 'wait') || said.leadInCues.has('instead')
  return turn.move !== 'object' && [turn, ...newsBefore(turn, discussion)].some(reopens)
}

export function changeOfMindIn(turn: Turn, discussion: Discussion): ChangeOfMind {
  const { core, values, cues, leadInCues } = turn
  const words = discussion.subjectOf(
    values.reduce((text, value) => text.replace(value.words, ''), core)
  )
  // "Thirty-nine, then", where no question asked for a number.
  const isAsked = discussion.before(turn, 3).some(({ move }) => move === 'ask')
  const isBareValue = values.length > 0 && words.size === 0 && !isAsked
  // Any proposal may be "instead of" how things were before the meeting.
  const isContrary = turn.move !== 'propose' && (says(turn, 'instead') || cues.has('keep'))
  const isHinted = isContrary || isBareValue || wasReopened(turn, discussion)
  const hints = Number(isHinted) + Number(leadInCues.has('instead'))
  const chance = chanceOf(turn, 'amend', 'withdraw') + hints * CHANCE.perHint
  const scaled = (chance - CHANCE.faintest) / (CHANCE.sure - CHANCE.faintest)
  const earnestness = 1.4 * (1 - chanceOf(turn, 'talk'))
  const strength = Math.max(0, Math.min(1, scaled, earnestness))
  const news = newsBefore(turn, discussion)
  const isTrouble = (said: Turn): boolean =>
    TROUBLE.some((cue) => says(said, cue)) || discussion.lexicon.isNegated(said.text)
  return { turn, strength, words, news, followsTrouble: news.some(isTrouble) }
}
