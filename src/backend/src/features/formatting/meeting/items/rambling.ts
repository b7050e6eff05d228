import type { MeetingList } from '@hearleaf/contracts'
import { sumOf } from '../../text/ranking'
import { concludes, namesDay } from '../clauses'
import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { lacksSubject, standsAlone } from '../lines/line'
import type { Turn } from '../moves/turn'
import type { Item } from './item'

type Sign =
  | Cue
  | 'concludes'
  | 'asks'
  | 'central'
  | 'thin'
  | 'vague'
  | 'early'
  | 'late'
  | 'crisp'
  | 'owner'
  | 'due'
  | 'unframed'

type Worth = Partial<Record<Sign, number>>

/** What each sign adds to the log-odds that an item belongs in the minutes. */
const IN_ANY_LIST: Worth = {
  crisp: 2.2,
  central: 0.8,
  early: -0.9,
  thin: -0.9,
  vague: -0.8,
  chairing: -1,
  agenda: -1.5,
  condition: -0.4,
}
const WORTH: Record<MeetingList, Worth> = {
  decisions: {
    ...IN_ANY_LIST,
    declared: 2,
    settled: 2.4,
    plan: 0.9,
    suggest: 0.9,
    rule: 1,
    future: 0.5,
    change: 0.3,
    concludes: 0.6,
    due: 1,
    late: 0.3,
    asks: -1.2,
    unframed: -1.3,
    hedge: -0.2,
    past: -0.6,
    unknown: -1.5,
  },
  actions: {
    ...IN_ANY_LIST,
    owner: 1.8,
    due: 1.5,
    late: 1.4,
    errand: 0.6,
    future: 0.4,
    agenda: -0.5,
    hedge: -0.4,
    unable: -1,
    unframed: -2.2,
    suggest: -1.5,
    asks: -0.5,
  },
  followUps: { ...IN_ANY_LIST, postpone: 1.3, later: 0.8, asks: 0.2, drawback: 0.4 },
}
/** The words with which each kind of item is said outright. */
const FRAMES: Record<MeetingList, Cue[]> = {
  decisions: ['settled', 'declared', 'plan', 'suggest', 'future', 'rule', 'instead', 'cancel'],
  actions: ['promise', 'request', 'future'],
  followUps: [],
}
const FIRM: Cue[] = ['settled', 'declared', 'plan', 'future', 'rule', 'instead', 'promise']
const WAVERING: Cue[] = ['hedge', 'filler', 'agenda', 'opinion', 'condition']
/** Too little for a list. */
const MOST_IF_UNCLEAR = 0.3
const BASE = { odds: -4.2, perConfidence: 3 }

/** The share of murmured or groping turns in plain speech, and in a meeting that thinks aloud. */
const LOOSE_SHARE = { plain: 0.15, rambling: 0.3 }
const FEWEST_TURNS = 80
const CRISP_WORDS = 16
const CENTRAL_USES = 5

/** From 0, for people who say what they mean and move on, to 1. */
export function ramblingOf({ turns }: Discussion): number {
  const loose = turns.filter(({ core, cues }) => !core || cues.has('filler') || cues.has('hedge'))
  const share = loose.length / Math.max(FEWEST_TURNS, turns.length)
  const { plain, rambling } = LOOSE_SHARE
  return Math.min(1, Math.max(0, (share - plain) / (rambling - plain)))
}

/** A short, whole sentence that goes straight to its point stands out amid the groping. */
function isCrisp(turn: Turn, discussion: Discussion): boolean {
  const { text, core, sentence, move, cues, subject } = turn
  const isWhole = text === sentence.text && text === core && sentence.size <= CRISP_WORDS
  const isOutright =
    ['decide', 'amend', 'commit'].includes(move) && FIRM.some((cue) => cues.has(cue))
  const isNamed = namesDay(turn)
    ? subject.size >= 2
    : subject.size >= 3 && standsAlone(core, discussion)
  return isWhole && isOutright && isNamed && !WAVERING.some((cue) => cues.has(cue))
}

function signsOf(
  { list, anchor, support, owner, dueIn, text }: Item,
  discussion: Discussion
): Sign[] {
  const progress = anchor.position / discussion.turns.length
  const centralNouns = discussion
    .nounsIn(text)
    .filter((noun) => discussion.usesOf(noun) >= CENTRAL_USES)
  const shown: [Sign, unknown][] = [
    ['concludes', concludes(anchor)],
    ['asks', anchor.asks || anchor.cues.has('question')],
    ['central', centralNouns.length >= 2],
    ['thin', discussion.subjectOf(text).size < 3 && !anchor.due],
    ['early', progress < 0.25],
    ['late', progress > 0.8],
    ['unframed', !owner && !FRAMES[list].some((cue) => anchor.cues.has(cue))],
    ['crisp', [anchor, ...support].some((turn) => isCrisp(turn, discussion))],
    ['owner', owner],
    ['vague', lacksSubject(text, discussion) && !anchor.due],
    ['due', dueIn ?? anchor.due],
  ]
  return [...anchor.cues, ...shown.flatMap(([sign, isShown]) => (isShown ? sign : []))]
}

/**
 * Where people think aloud, every idea gets a "yeah", so the course of the talk proves little.
 * What counts then is how outright a thing was said, and whether it is what the meeting is about.
 */
export function confidenceAmidRambling(item: Item, discussion: Discussion): number {
  const signs = signsOf(item, discussion)
  const worth = sumOf(signs.map((sign) => WORTH[item.list][sign] ?? 0))
  const confidence = 1 / (1 + Math.exp(-(BASE.odds + BASE.perConfidence * item.confidence + worth)))
  const isUnassigned =
    item.list === 'actions' && !item.owner && !item.dueIn && !signs.includes('crisp')
  return isUnassigned || signs.includes('vague')
    ? Math.min(MOST_IF_UNCLEAR, confidence)
    : confidence
}
