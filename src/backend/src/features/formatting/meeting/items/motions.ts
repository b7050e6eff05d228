import { concludes } from '../clauses'
import type { Discussion } from '../discussion'
import { lacksSubject } from '../lines/line'
import { chanceOf, distance, subjectOfAll, type Turn } from '../moves/turn'
import { isDropped, isOutright, type Motion } from './motion'
import { overturnedBy } from './reversals'

/** For how many turns a motion can still be answered, or be taken up again by name. */
const REACH = { open: 4, settled: 2, named: 10 }

const isStated = ({ statements }: Motion): boolean =>
  statements.some(({ move }) => move === 'decide' || move === 'amend')

const mayCancel = (turn: Turn): boolean =>
  turn.cues.has('cancel') && chanceOf(turn, 'withdraw', 'amend', 'decide') > 0.1

/** Follows each subject from its proposal, through objections, to its settlement or reversal. */
export class MotionTracker {
  readonly motions: Motion[] = []
  /** The motion that a bare "yes" or "no" would answer. */
  private onTable?: Motion

  constructor(private readonly discussion: Discussion) {
    for (const turn of discussion.turns) this.hear(turn)
  }

  private hear(turn: Turn): void {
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
      case 'leaveOpen':
      case 'request':
      case 'commit':
        this.onTable = undefined
    }
  }

  private answeredBy(turn: Turn): Motion | undefined {
    const motion = this.onTable
    if (!motion) return
    const reach = motion.state === 'settled' ? REACH.settled : REACH.open
    return distance(motion.turns, turn) <= reach ? motion : undefined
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
    const [proposal] = this.answeredBy(turn)?.statements ?? []
    const isFaint = !isOutright(turn) && chanceOf(turn, 'propose') < 0.75
    const isArgument =
      proposal &&
      isFaint &&
      this.onTable?.state === 'open' &&
      chanceOf(turn, 'propose') < chanceOf(proposal, 'propose')
    if (!isArgument && turn.subject.size > 0) this.open(turn)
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
    if (this.turnsDown(turn)) return this.object(turn)

    const answered = this.answeredBy(turn)
    const replaced = this.overturn(turn)
    const named = this.namedBy(turn)
    const continued = named ?? (answered && this.closes(turn, answered) ? answered : undefined)
    continued?.turns.push(turn)
    continued?.statements.push(turn)
    const motion = continued ?? this.open(turn)
    motion.state = 'settled'
    motion.replaces ??= replaced ?? this.justWithdrawn(turn)
    this.onTable = motion
  }

  /** "No video, then" only repeats a proposal to refuse it. */
  private turnsDown(turn: Turn): boolean {
    const motion = this.answeredBy(turn)
    if (!motion || motion.state === 'settled' || turn.marked) return false
    const isNegated = ({ core }: Turn): boolean => this.discussion.lexicon.isNegated(core)
    // To a proposal to stop something, "no more of it" is a yes.
    const isToStop = (statement: Turn): boolean =>
      isNegated(statement) || (motion.state === 'open' && statement.cues.has('change'))
    const repeatsIt = this.discussion.coverage(turn.subject, subjectOfAll(motion.statements)) >= 0.6
    return repeatsIt && isNegated(turn) && !motion.statements.some(isToStop)
  }

  /** Whether a decision in other words is the outcome of the motion on the table. */
  private closes(turn: Turn, motion: Motion): boolean {
    if (turn.cues.has('declared') && turn.subject.size >= 2) return false
    if (motion.state === 'open') return concludes(turn) || chanceOf(turn, 'decide', 'amend') > 0.6
    return (
      motion.state === 'settled' &&
      (turn.subject.size === 0 || (concludes(turn) && !isStated(motion)))
    )
  }

  private agree(turn: Turn): void {
    if (this.turnsDown(turn)) return this.object(turn)
    const motion = this.namedBy(turn) ?? this.answeredBy(turn) ?? this.implied(turn)
    // "Okay, the 26th then" has nothing to agree with, and is the decision itself.
    if (!motion && turn.move === 'agree' && turn.values.length > 0 && turn.cues.has('so'))
      return this.decide(turn)
    if (!motion || isDropped(motion)) return
    const [proposal] = motion.statements
    if (proposal && motion.state === 'open') {
      motion.replaces = this.overturn(proposal) ?? this.justWithdrawn(proposal)
    }
    motion.state = 'settled'
    motion.turns.push(turn)
    if (turn.subject.size >= 2 && chanceOf(turn, 'decide') > 0.15) motion.statements.push(turn)
  }

  /** An assent shows that a remark just before it was meant as a proposal. */
  private implied(assent: Turn): Motion | undefined {
    const mayPropose = (turn: Turn): boolean =>
      ['talk', 'ask', 'need'].includes(turn.move) &&
      turn.subject.size + turn.values.length >= 2 &&
      (turn.cues.has('poll') || chanceOf(turn, 'propose', 'decide', 'amend') > 0.1)
    const remark = assent.move === 'agree' && this.discussion.before(assent, 2).find(mayPropose)
    return remark ? this.open(remark) : undefined
  }

  private object(turn: Turn): void {
    const motion = this.answeredBy(turn)
    const isUnanswered =
      motion?.state === 'settled' && motion.turns.length === 1 && distance(motion.turns, turn) === 1
    if (motion && (motion.state === 'open' || isUnanswered)) motion.state = 'rejected'
    else if (motion?.state !== 'rejected') this.overturn(turn)
    if (motion?.state === 'rejected') motion.turns.push(turn)
  }

  private overturn(turn: Turn): Motion | undefined {
    const standing = this.motions.filter(({ state }) => state === 'settled')
    const motion = overturnedBy(turn, standing, this.discussion, Boolean(this.justWithdrawn(turn)))
    if (!motion) return
    motion.state = 'reversed'
    motion.turns.push(turn)
    return motion
  }

  /** A decision that was given up a moment ago, and has nothing in its place yet. */
  private justWithdrawn(turn: Turn): Motion | undefined {
    return this.motions.findLast(
      (motion) =>
        motion.state === 'reversed' &&
        distance(motion.turns, turn) <= REACH.open &&
        !this.motions.some(({ replaces }) => replaces === motion)
    )
  }
}
