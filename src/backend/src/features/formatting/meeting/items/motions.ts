import { concludes, says } from '../clauses'
import type { Discussion } from '../discussion'
import { lacksSubject } from '../lines/line'
import { chanceOf, distance, subjectOfAll, type Turn } from '../moves/turn'
import { changesBetween } from '../speech/values'
import { assentIn } from './assent'
import { changeOfMindIn, wasReopened } from './change-of-mind'
import { isDropped, isStated, type Motion } from './motion'
import { closes, defeats, onlyComments, remarkMeantBy, revives, turnsDown } from './replies'
import { Reversals } from './reversals'

/** For how many turns a motion can still be answered, or be named or voted on. */
const REACH = { open: 5, settled: 3, named: 10 }
const LEAST_ASSENT = 0.25

const mayCancel = (turn: Turn): boolean =>
  (turn.cues.has('cancel') ||
    turn.dropped.length > 0 ||
    (says(turn, 'so') && turn.values.length > 0)) &&
  chanceOf(turn, 'withdraw', 'amend', 'decide', 'object') > 0.1

const isVerdict = ({ cues }: Turn): boolean => cues.has('adopt') || cues.has('defeated')

/** Follows each subject from its proposal, through objections, to its settlement or reversal. */
export class MotionTracker {
  readonly motions: Motion[] = []
  /** The motion that a bare "yes" or "no" would answer. */
  private onTable?: Motion
  private lastReversed?: Motion
  private readonly reversals: Reversals

  constructor(private readonly discussion: Discussion) {
    this.reversals = new Reversals(discussion)
    for (const turn of discussion.turns) this.hear(turn)
    this.minuteWithdrawals()
  }

  private hear(turn: Turn): void {
    for (const motion of this.reversals.unsettledBy(turn, this.motions)) motion.isChallenged = true
    if (turn.cues.has('poll') && turn.asks) this.putToVote(turn)
    if (this.namesReplacement(turn)) return this.decide(turn)
    switch (turn.move) {
      case 'propose':
        return this.propose(turn)
      case 'decide':
      case 'amend':
        return this.decide(turn)
      case 'agree':
        return this.agree(turn)
      case 'object':
      case 'withdraw':
        return this.object(turn)
      case 'accept':
        return turn.cues.has('promise') ? undefined : this.agree(turn)
      case 'defer':
        return this.defer(turn)
      case 'talk':
        if (mayCancel(turn)) this.overturn(turn)
        return
      case 'ask':
        if (this.onTable?.state === 'settled' && turn.subject.size > 1) this.onTable = undefined
        return
      case 'introduce':
      case 'leaveOpen':
      case 'request':
      case 'commit':
        this.onTable = undefined
    }
  }

  /** "Let's do Wednesday", just after "Monday won't work". */
  private namesReplacement(turn: Turn): boolean {
    const isFirm = (turn.cues.has('plan') || concludes(turn)) && !turn.asks && !turn.doer
    if (!isFirm || turn.values.length === 0 || turn.subject.size > 2) return false
    const given = this.justWithdrawn(turn)?.statements.flatMap(({ values }) => values) ?? []
    return changesBetween(given, turn.values).length > 0 && !turn.cues.has('promise')
  }

  private answeredBy(turn: Turn): Motion | undefined {
    const motion = this.onTable
    if (!motion) return
    const usual = motion.state === 'settled' ? REACH.settled : REACH.open
    return distance(motion.turns, turn) <= (isVerdict(turn) ? REACH.named : usual)
      ? motion
      : undefined
  }

  private namedBy(turn: Turn): Motion | undefined {
    const { discussion } = this
    return this.motions.findLast((motion) => {
      const reach = motion.state === 'open' ? REACH.named : REACH.open
      if (isDropped(motion) || distance(motion.turns, turn) > reach) return false
      const subject = subjectOfAll(motion.statements)
      // "The party is on Friday" and "the party costs ten pounds" are two decisions.
      const saysMore =
        isStated(motion) &&
        subject.size > 1 &&
        turn.move !== 'agree' &&
        discussion.coverage(turn.subject, subject) < 0.6
      return discussion.overlap(turn.subject, subject) >= 0.8 && !saysMore
    })
  }

  private open(turn: Turn): Motion {
    const motion: Motion = { state: 'open', turns: [turn], statements: [turn] }
    this.motions.push(motion)
    this.onTable = motion
    return motion
  }

  private propose(turn: Turn): void {
    const motion = this.answeredBy(turn)
    const isComment = motion && onlyComments(turn, motion, this.discussion)
    if (!isComment && turn.subject.size > 0) this.open(turn)
  }

  /** A seconded motion is in doubt until the vote's result is heard. */
  private putToVote(turn: Turn): void {
    const motion = this.answeredBy(turn)
    if (motion?.state === 'settled' && !isStated(motion)) motion.isChallenged = true
  }

  private defer(turn: Turn): void {
    const motion = this.answeredBy(turn)
    const wasOnlyPraised =
      motion?.state === 'settled' &&
      !isStated(motion) &&
      distance(motion.turns, turn) === 1 &&
      lacksSubject(turn.core, this.discussion)
    if (motion?.state === 'open' || wasOnlyPraised) motion.state = 'deferred'
    this.onTable = undefined
  }

  private decide(turn: Turn): void {
    if (!turn.marked && this.discussion.phrasing.purpose.test(turn.core)) return
    if (turnsDown(turn, this.answeredBy(turn), this.discussion)) return this.object(turn)

    const answered = this.answeredBy(turn)
    const replaced = this.overturn(turn)
    const onlyDrops = turn.dropped.some(
      (subject) => this.discussion.coverage(turn.subject, subject) >= 0.5
    )
    if (replaced && onlyDrops && turn.values.length <= 1 && turn.subject.size <= 2) return
    // What changes one decision is no more of another.
    const isOutcome =
      answered && closes(turn, answered) && !(replaced && answered.state === 'settled')
    const continued = this.namedBy(turn) ?? (isOutcome ? answered : undefined)
    continued?.turns.push(turn)
    continued?.statements.push(turn)
    const motion = continued ?? this.open(turn)
    motion.state = 'settled'
    motion.isChallenged = false
    motion.replaces ??= replaced ?? this.justWithdrawn(turn)
    this.onTable = motion
  }

  private agree(turn: Turn): void {
    if (turnsDown(turn, this.answeredBy(turn), this.discussion)) return this.object(turn)
    const motion = this.namedBy(turn) ?? this.answeredBy(turn) ?? this.implied(turn)
    if (!motion || (isDropped(motion) && !revives(turn, motion, this.discussion))) return
    const [proposal] = motion.statements
    if (proposal && motion.state !== 'settled') {
      if (assentIn(turn, proposal, this.discussion) < LEAST_ASSENT) return
      motion.replaces = this.overturn(proposal) ?? this.justWithdrawn(proposal)
    }
    motion.state = 'settled'
    if (motion === this.answeredBy(turn)) motion.isChallenged = false
    motion.turns.push(turn)
  }

  private implied(assent: Turn): Motion | undefined {
    const remark = remarkMeantBy(assent, this.discussion)
    return remark && this.open(remark)
  }

  private object(turn: Turn): void {
    const motion = this.answeredBy(turn)
    const takesBack = turn.subject.size > 0 && (turn.move === 'withdraw' || turn.cues.has('cancel'))
    if (takesBack && this.overturn(turn)) return
    if (motion && defeats(turn, motion)) motion.state = 'rejected'
    else if (motion?.state !== 'rejected' && !takesBack) this.overturn(turn)
    if (motion?.state === 'rejected') motion.turns.push(turn)
  }

  private overturn(turn: Turn): Motion | undefined {
    const change = changeOfMindIn(turn, this.discussion)
    const followsNo =
      this.answeredBy(turn)?.state === 'rejected' && !wasReopened(turn, this.discussion)
    // What fills the gap that a no left takes back only what it names.
    if (followsNo || distance(this.lastReversed?.turns ?? [], turn) <= REACH.settled)
      change.strength = 0
    const challenges = this.reversals.challengesBy(change, this.motions)
    for (const { motion } of challenges) motion.isChallenged = true
    const reversed = challenges.find(({ isCertain }) => isCertain)?.motion
    if (!reversed) return
    reversed.state = 'reversed'
    reversed.turns.push(turn)
    this.lastReversed = reversed
    return reversed
  }

  private isReplaced(motion: Motion): boolean {
    return this.motions.some(({ replaces }) => replaces === motion)
  }

  /** A decision that was given up a moment ago, and has nothing in its place yet. */
  private justWithdrawn(turn: Turn): Motion | undefined {
    const motion = this.lastReversed
    if (motion && distance(motion.turns, turn) <= REACH.open && !this.isReplaced(motion))
      return motion
  }

  /** Where nothing took a decision's place, "the raffle's off" is how it ended. */
  private minuteWithdrawals(): void {
    const withdrawn = this.motions.filter(
      (motion) => motion.state === 'reversed' && !this.isReplaced(motion)
    )
    for (const replaces of withdrawn) {
      const said = replaces.turns.slice(-1).filter(({ move }) => move !== 'object')
      this.motions.push({ state: 'settled', turns: said, statements: said, replaces })
    }
  }
}
