import type { Discussion } from '../discussion'
import { pointsBack } from '../lines/line'
import { chanceOf, distance, inOneBreath, subjectOfAll, type Turn } from '../moves/turn'
import { withoutName } from '../speech/people'

/** One piece of work that came up, and who ended up with it. */
export type Task = {
  state: 'wanted' | 'asked' | 'declined' | 'taken' | 'cancelled'
  /** All that was said to it, in order. */
  turns: Turn[]
  owner?: string
  dueIn?: Turn
}

/** For how many turns a task can still be answered. */
const REACH = 3

/** Follows each piece of work from the need for it, through requests and refusals, to its taker. */
export class TaskTracker {
  readonly tasks: Task[] = []

  constructor(private readonly discussion: Discussion) {
    for (const turn of discussion.turns) {
      if (turn.thanked) this.credit(turn)
      if (!this.cancels(turn)) this.hear(turn)
    }
  }

  private hear(turn: Turn): void {
    switch (turn.move) {
      case 'need':
        return turn.addressed ? this.request(turn) : this.note(turn, this.open(), 'wanted')
      case 'request':
        return this.request(turn)
      case 'commit':
      case 'accept':
        return this.take(turn)
      case 'agree':
        return this.answer(turn, 'taken')
      case 'decline':
      case 'object':
        return this.answer(turn, 'declined')
      case 'talk':
        return this.namesTaker(turn) ? this.take(turn) : this.addDeadline(turn)
    }
  }

  /** "Don't bother with the quote." */
  private cancels(turn: Turn): boolean {
    const { discussion } = this
    const release = discussion.phrasing.release.exec(turn.core)
    if (!release) return false
    const [named = ''] = turn.core.slice(release.index + release[0].length).split(',')
    const spared = discussion.subjectOf(named)
    const isMeant = ({ turns }: Task): boolean =>
      discussion.coverage(spared, subjectOfAll(turns)) > 0.6
    const task = spared.size === 0 ? this.latest(turn, 2) : this.tasks.findLast(isMeant)
    if (task) this.note(turn, task, 'cancelled')
    return task !== undefined
  }

  private latest(turn: Turn, reach = REACH): Task | undefined {
    const task = this.tasks.at(-1)
    if (task && task.state !== 'cancelled' && distance(task.turns, turn) <= reach) return task
  }

  private open(): Task {
    const task: Task = { state: 'wanted', turns: [] }
    this.tasks.push(task)
    return task
  }

  private note(turn: Turn, task: Task, state: Task['state']): void {
    task.turns.push(turn)
    task.state = state
    // "I'm away, could Ana take it?"
    if (state === 'declined') task.owner = turn.asks ? turn.doer?.name : undefined
    else if (turn.due) task.dueIn = turn
  }

  /** A turn's words without who and when. */
  private workIn({ core, addressed, doer, due = '' }: Turn): string {
    return withoutName(core, addressed ?? doer).replace(due, '')
  }

  /** Whether a turn speaks of the same work, by its name or by "it". */
  private refersTo(turn: Turn, task: Task): boolean {
    const { discussion } = this
    const work = this.workIn(turn)
    const subject = discussion.subjectOf(work)
    if (subject.size === 0 || (subject.size <= 3 && pointsBack(work, discussion))) return true
    return discussion.overlap(subject, subjectOfAll(task.turns)) >= 0.8
  }

  private request(turn: Turn): void {
    const latest = this.latest(turn)
    const isPassedOn = latest && this.isUpForTaking(latest, turn) && this.refersTo(turn, latest)
    const isFaint =
      chanceOf(turn, 'request', 'need') < 0.5 &&
      !turn.cues.has('request') &&
      !turn.cues.has('errand')
    if (isFaint && !isPassedOn && !turn.marked) return
    const task = isPassedOn ? latest : this.open()
    if (task.dueIn?.cues.has('promise')) task.dueIn = undefined
    task.owner = (turn.addressed ?? turn.doer)?.name ?? task.owner ?? this.stillAddressed(turn)
    this.note(turn, task, 'asked')
  }

  /** A task that has a taker goes to another only with a "then", after an excuse, or by "Ana, could you?" */
  private isUpForTaking(task: Task, request: Turn): boolean {
    const { addressed, doer, cues, subject } = request
    if (task.state !== 'taken') return true
    const isBare = cues.has('request') && subject.size <= 1
    const passesOn =
      isBare || cues.has('so') || cues.has('instead') || this.followsExcuse(request, task)
    return (addressed ?? doer) !== undefined && passesOn
  }

  /** "That's Ana's job", or "I'd rather Ana did it". */
  private namesTaker(turn: Turn): boolean {
    const task = turn.doer && this.latest(turn, 1)
    return task !== undefined && (task.state === 'wanted' || turn.cues.has('instead'))
  }

  /** "Ana, you know the landlord. Would you ask him?" */
  private stillAddressed(request: Turn): string | undefined {
    const earlier = this.discussion.leadUpTo(request).slice(0, 2)
    const opening = earlier.find(({ addressed, cues }) => addressed && cues.has('you'))
    return request.cues.has('someone') ? undefined : opening?.addressed?.name
  }

  private take(turn: Turn): void {
    const latest = this.latest(turn)
    const isReply = latest && this.repliesTo(turn, latest)
    if (!isReply && turn.move === 'accept' && !turn.cues.has('promise'))
      return this.addDeadline(turn)
    const task = isReply ? latest : this.open()
    if (isReply && this.followsExcuse(turn, task)) task.owner = undefined
    task.owner = turn.doer?.name ?? task.owner ?? this.spokenTo(turn)
    this.note(turn, task, 'taken')
  }

  /** After an excuse, the voice that takes a task is likely another than the one that was asked. */
  private followsExcuse(turn: Turn, { turns }: Task): boolean {
    const isApart = (excuse: Turn): boolean =>
      !inOneBreath(excuse, turn) && !turns.some((asked) => inOneBreath(asked, excuse))
    const between = this.discussion.before(turn, distance(turns, turn) - 1)
    return between
      .filter(isApart)
      .some((other) => chanceOf(other, 'decline') > 0.15 || other.cues.has('unable'))
  }

  private repliesTo(turn: Turn, task: Task): boolean {
    // "Can you check it, and I'll ring them" is one voice, and two tasks.
    if (
      turn.sentence.punctuated &&
      task.turns.at(-1)?.sentence === turn.sentence &&
      task.state === 'asked'
    )
      return false
    if (task.state !== 'taken') return turn.move === 'accept' || this.refersTo(turn, task)
    const takesOver = turn.cues.has('instead') || turn.cues.has('so') || turn.subject.size <= 1
    if (turn.doer && takesOver) return this.refersTo(turn, task)
    // After "Ana will ring him", "I'll write to the others" is more work, and no answer.
    const isAnnounced = task.turns.every(({ move, doer }) => move === 'commit' && doer)
    const sharesWords = this.discussion.overlap(turn.subject, subjectOfAll(task.turns)) > 0
    if (isAnnounced && this.discussion.subjectOf(this.workIn(turn)).size > 1 && !sharesWords)
      return false
    // "Of course. I will write to them tomorrow."
    const spellsOut =
      turn.text === turn.core &&
      task.turns.at(-1)?.move !== 'commit' &&
      !turn.doer &&
      this.refersTo(turn, task)
    const namesNothing = !turn.doer && this.discussion.nounsIn(this.workIn(turn)).length === 0
    return distance(task.turns, turn) === 1 && (turn.move === 'accept' || namesNothing || spellsOut)
  }

  /** "You will" is said to its owner, and "I will" by whoever was just asked something by name. */
  private spokenTo(turn: Turn): string | undefined {
    if (!turn.cues.has('promise'))
      return turn.cues.has('request') ? turn.addressed?.name : undefined
    const previous = this.discussion
      .before(turn, 2)
      .find(({ move, asks }) => asks || move !== 'talk')
    return previous?.asks || previous?.move === 'ask' ? previous.addressed?.name : undefined
  }

  /** "Sure. The rota will be ready by Friday." */
  private addDeadline(turn: Turn): void {
    const task = this.latest(turn, 2)
    const isDeadline = this.discussion.deadlines.firm.test(turn.due ?? '')
    if (task?.state === 'taken' && isDeadline && this.refersTo(turn, task))
      this.note(turn, task, 'taken')
  }

  private answer(turn: Turn, state: Task['state']): void {
    const task = this.latest(turn, turn.move === 'decline' ? REACH : 1)
    const backsOut =
      turn.move === 'decline' && turn.cues.has('unable') && task && distance(task.turns, turn) === 1
    // "Could you ring them? I can't face it" is no refusal.
    const isAsker = task?.turns.some((asked) => inOneBreath(asked, turn)) && turn.text === turn.core
    if (task && (task.state === 'asked' || backsOut) && !isAsker) this.note(turn, task, state)
  }

  /** Where several people answered, thanks show which of them took it. */
  private credit(turn: Turn): void {
    const task = this.latest(turn, 1)
    if (task?.state !== 'taken') return
    const answers =
      distance(
        task.turns.filter(({ move }) => move === 'request'),
        turn
      ) - 1
    if (task.owner && (answers < 2 || task.turns.some(({ doer }) => doer))) return
    task.owner = turn.thanked?.name
    task.turns.push(turn)
  }
}
