import { namesDay, says } from '../clauses'
import type { Discussion } from '../discussion'
import { distance, subjectOfAll, type Turn } from '../moves/turn'
import { changesBetween } from '../speech/values'
import { standingOf } from './assent'
import type { ChangeOfMind } from './change-of-mind'
import type { Motion } from './motion'
import { ramblingOf } from './rambling'

export type Challenge = { motion: Motion; isCertain: boolean }

/** A standing decision, with all that comparing it takes. */
type Profile = {
  motion: Motion
  /** How many turns the motion had when this was made. */
  turnCount: number
  /** What it stands for, without what it turned down. */
  choice: Set<string>
  leadUp: Set<string>
  standing: number
}

/** For how many turns a decision is still fresh in mind. */
const RECENT = 6
/** How many turns before a motion may have named its subject. */
const LEAD_UP = 5
const RARE_USES = 3
const EVIDENCE = { toDoubt: 0.6, comingBack: 0.9, toReverse: 1, outright: 2 }
/** How many decisions back a reversal is looked for, so that the time stays linear. */
const MEMORY = 60

const standingAmong = (motions: readonly Motion[]): Motion[] =>
  motions.filter(({ state }) => state === 'settled').slice(-MEMORY)

/** From 0 to 1: whether a turn has another day or number than the motion. Numbers are common. */
function newValueIn(turn: Turn, { statements }: Motion): number {
  if (turn.values.length === 0) return 0
  const changes = changesBetween(
    statements.flatMap(({ values }) => values),
    turn.values
  )
  // "The fourteenth" may become "Saturday".
  const areDays = turn.move === 'amend' && namesDay(turn) && statements.some(namesDay)
  return Math.max(areDays ? 0.7 : 0, ...changes.map(({ to }) => (to.kind === 'number' ? 0.7 : 1)))
}

/** Works out which standing decision a change of mind is about. */
export class Reversals {
  private readonly profiles = new Map<Motion, Profile>()
  /** Where people think aloud, "actually" and "sorry" take nothing back. */
  private readonly isRambling: boolean

  constructor(private readonly discussion: Discussion) {
    this.isRambling = ramblingOf(discussion) > 0.5
  }

  /** The likeliest, and the next if it is nearly as likely. */
  challengesBy(change: ChangeOfMind, motions: readonly Motion[]): Challenge[] {
    const { strength, turn, followsTrouble } = change
    if (strength === 0 && !followsTrouble && turn.dropped.length + turn.values.length === 0)
      return []
    const [first, second] = standingAmong(motions)
      .reverse()
      .map((motion) => ({ motion, evidence: this.evidenceAgainst(this.profileOf(motion), change) }))
      .sort((a, b) => b.evidence - a.evidence)
    if (!first || first.evidence < EVIDENCE.toDoubt) return []
    const likeliest = { motion: first.motion, isCertain: first.evidence >= EVIDENCE.toReverse }
    const isClose = second && second.evidence >= Math.max(EVIDENCE.toReverse, 0.75 * first.evidence)
    return isClose ? [likeliest, { motion: second.motion, isCertain: false }] : [likeliest]
  }

  /** "Wait, the sponsor has paid for the newsletter" unsettles what it names, whatever follows. */
  unsettledBy(turn: Turn, motions: readonly Motion[]): Motion[] {
    const statesCourse = ['decide', 'amend', 'propose'].includes(turn.move)
    if (!says(turn, 'wait') && (statesCourse || !says(turn, 'instead'))) return []
    if (this.isRambling) return []
    return standingAmong(motions).filter(
      ({ turns, statements }) =>
        distance(turns, turn) > 1 &&
        this.discussion.overlap(turn.subject, subjectOfAll(statements)) >= 1
    )
  }

  private profileOf(motion: Motion): Profile {
    const { turns, statements } = motion
    const known = this.profiles.get(motion)
    if (known?.turnCount === turns.length) return known
    const isRefused = (stem: string): boolean =>
      statements.some(({ dropped }) => dropped.some((subject) => subject.has(stem)))
    const leadUp = turns.slice(0, 1).flatMap((first) => this.discussion.leadUpTo(first))
    const profile = {
      motion,
      turnCount: turns.length,
      choice: new Set([...subjectOfAll(turns)].filter((stem) => !isRefused(stem))),
      leadUp: subjectOfAll(leadUp.slice(0, LEAD_UP)),
      standing: Math.max(...statements.map((said) => standingOf(said, motion, this.discussion))),
    }
    this.profiles.set(motion, profile)
    return profile
  }

  private evidenceAgainst(profile: Profile, change: ChangeOfMind): number {
    const { motion, standing } = profile
    const { turn, strength } = change
    const since = distance(motion.turns, turn)
    const onlyGoesOn = motion.replaces
      ? since <= 3 && newValueIn(turn, motion) === 0
      : since <= 1 && strength < 1
    if (onlyGoesOn) return 0

    const isStray = !['decide', 'amend', 'withdraw'].includes(turn.move) && since > RECENT
    const contradiction = isStray ? 0.8 * EVIDENCE.toReverse : EVIDENCE.outright
    const evidence =
      (this.contradicts(profile, change) ? contradiction : 0) +
      (strength > 0 ? strength * this.likeness(profile, change) : 0) +
      (this.returnsTo(profile, change) ? EVIDENCE.comingBack : 0)
    // What was hardly decided must not draw a reversal away from what was.
    const weight = Math.max(0.35, Math.min(1, 1.7 * standing) ** 2)
    return evidence * weight
  }

  /** "Not Tuesday", or the same decision again with another day in it. */
  private contradicts({ motion, choice }: Profile, { turn, words }: ChangeOfMind): boolean {
    const { discussion } = this
    const isChoice = (subject: Set<string>): boolean =>
      discussion.overlap(subject, choice) > 0.5 && discussion.coverage(subject, choice) > 0.6
    if (turn.dropped.some(isChoice)) return true
    if (newValueIn(turn, motion) === 0) return false
    const restates = ({ subject }: Turn): boolean => discussion.coverage(subject, words) >= 0.4
    return discussion.coverage(words, choice) > 0.7 && motion.statements.some(restates)
  }

  /** After other business, bad news names the very thing that was chosen, and a decision follows. */
  private returnsTo(
    { motion, choice }: Profile,
    { turn, news, followsTrouble }: ChangeOfMind
  ): boolean {
    const { discussion } = this
    const isAfterOtherBusiness = distance(motion.turns, turn) > news.length + 2
    if (!followsTrouble || !isAfterOtherBusiness || turn.move === 'object' || turn.move === 'talk')
      return false
    const isChosen = (noun: string): boolean =>
      choice.has(noun) && discussion.usesOf(noun) <= RARE_USES
    return news.some(({ core }) => discussion.nounsIn(core).some(isChosen))
  }

  /** How much a change of mind and the news before it speak of the same matter as a motion. */
  private likeness(profile: Profile, change: ChangeOfMind): number {
    const { motion, choice, leadUp } = profile
    const { discussion } = this
    const { turn, words } = change
    const news = subjectOfAll(change.news.filter((other) => distance(motion.turns, other) > 0))
    const sharedWords =
      1.3 * discussion.overlap(turn.subject, choice) +
      Math.min(1.2, 0.9 * discussion.overlap(news, choice)) +
      Math.min(
        0.8,
        0.4 * (discussion.overlap(news, leadUp) + discussion.overlap(turn.subject, leadUp))
      )
    const isBareDay = namesDay(turn) && words.size === 0
    const likeness =
      sharedWords + newValueIn(turn, motion) * (isBareDay ? 2 : 1) + this.freshness(profile, change)
    const dropsAnother =
      turn.dropped.length > 0 &&
      turn.dropped.every((subject) => discussion.overlap(subject, choice) === 0)
    return dropsAnother ? 0.45 * likeness : likeness
  }

  /** From 0 to 1. Once another subject has been opened, a motion is no longer in the air, until someone goes back to it. */
  private freshness({ motion, choice, leadUp }: Profile, { turn, news }: ChangeOfMind): number {
    const { turns, statements } = motion
    const reopened = news.find(({ cues }) => cues.has('backTo'))?.subject
    if (reopened)
      return Math.min(1, this.discussion.overlap(reopened, new Set([...choice, ...leadUp])))
    // A new day cannot take the place of a decision that had none.
    if (namesDay(turn) && !statements.some(namesDay)) return 0
    const since = distance(turns, turn)
    const between = this.discussion.before(turn, Math.min(3 * RECENT, since - 1))
    const others = between.filter(({ move }) => move === 'introduce' || move === 'propose')
    return Math.min(1, RECENT / since) * 0.5 ** others.length
  }
}
