import type { MeetingList } from '@hearleaf/contracts'
import { sumOf } from '../../text/ranking'
import { concludes } from '../clauses'
import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import type { Item } from './item'

type Sign =
  | Cue
  | 'concludes'
  | 'asks'
  | 'central'
  | 'thin'
  | 'early'
  | 'late'
  | 'owner'
  | 'due'
  | 'long'
  | 'unframed'

/** What each sign adds to the log-odds that an item belongs in the minutes. */
const WORTH: Record<MeetingList, Partial<Record<Sign, number>>> = {
  decisions: {
    settled: 2.6,
    plan: 0.9,
    suggest: 0.9,
    rule: 0.7,
    future: 0.7,
    instead: 0.6,
    change: 0.3,
    concludes: 0.6,
    central: 0.9,
    due: 1,
    late: 0.2,
    early: -1,
    thin: -1,
    asks: -0.8,
    chairing: -1.2,
    filler: -0.3,
    hedge: -0.2,
    past: -0.4,
    condition: -0.3,
    unknown: -0.8,
    long: -0.4,
    need: -0.3,
  },
  actions: {
    owner: 1.8,
    due: 1.8,
    late: 1.6,
    errand: 0.6,
    future: 0.4,
    central: 0.4,
    early: -0.6,
    thin: -1,
    chairing: -1,
    hedge: -0.4,
    unable: -1,
    unframed: -1.2,
    suggest: -1,
    asks: -0.5,
    condition: -0.4,
  },
  followUps: {
    postpone: 1.2,
    long: -0.6,
    later: 0.8,
    central: 1,
    asks: 0.4,
    drawback: 0.4,
    early: -0.8,
    thin: -1,
    chairing: -1,
  },
}
const BASE = { odds: -4.4, perConfidence: 3 }

/** The share of murmured or groping turns in plain speech, and in a meeting that thinks aloud. */
const LOOSE_SHARE = { plain: 0.15, rambling: 0.3 }
const FEWEST_TURNS = 80
const CENTRAL_USES = 5
const LONG_WORDS = 45

/** From 0, for people who say what they mean and move on, to 1. */
export function ramblingOf({ turns }: Discussion): number {
  const loose = turns.filter(({ core, cues }) => !core || cues.has('filler') || cues.has('hedge'))
  const share = loose.length / Math.max(FEWEST_TURNS, turns.length)
  const { plain, rambling } = LOOSE_SHARE
  return Math.min(1, Math.max(0, (share - plain) / (rambling - plain)))
}

function signsOf({ anchor, owner, dueIn }: Item, discussion: Discussion): Sign[] {
  const progress = anchor.position / discussion.turns.length
  const centralNouns = discussion
    .nounsIn(anchor.core)
    .filter((noun) => discussion.usesOf(noun) >= CENTRAL_USES)
  const shown: [Sign, unknown][] = [
    ['concludes', concludes(anchor)],
    ['asks', anchor.asks || anchor.cues.has('question')],
    ['central', centralNouns.length >= 2],
    ['thin', anchor.subject.size < 3 && !anchor.due],
    ['early', progress < 0.25],
    ['late', progress > 0.8],
    ['long', anchor.sentence.size > LONG_WORDS],
    ['unframed', !owner && !discussion.phrasing.taskFrame.test(anchor.core)],
    ['owner', owner],
    ['due', dueIn ?? anchor.due],
  ]
  return [...anchor.cues, ...shown.flatMap(([sign, isShown]) => (isShown ? sign : []))]
}

/**
 * Where people think aloud, every idea gets a "yeah", so the course of the talk proves little.
 * What counts then is how outright a thing was said, and whether it is what the meeting is about.
 */
export function confidenceAmidRambling(item: Item, discussion: Discussion): number {
  const worth = sumOf(signsOf(item, discussion).map((sign) => WORTH[item.list][sign] ?? 0))
  return 1 / (1 + Math.exp(-(BASE.odds + BASE.perConfidence * item.confidence + worth)))
}
