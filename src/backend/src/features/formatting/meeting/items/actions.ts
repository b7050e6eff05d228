import type { Discussion } from '../discussion'
import { taskLine } from '../lines/task-line'
import { chanceOf, type Turn } from '../moves/turn'
import { either, type Item } from './item'
import { type Task, TaskTracker } from './tasks'

/** "The courier will come on Monday" is news of an outsider, though it has the form of a task. */
const isForecast = ({ doer, cues }: Turn): boolean =>
  doer !== undefined && cues.has('future') && (cues.has('arrival') || cues.has('hedge'))

function confidenceIn({ state, turns, owner, dueIn }: Task): number {
  const raised = either(
    turns.map(
      (turn) =>
        chanceOf(turn, 'request', 'commit', 'need', 'accept') +
        (turn.doer ? chanceOf(turn, 'decide', 'amend') : 0)
    )
  )
  const isUnsure =
    turns.slice(0, 1).some(isForecast) || turns.every(({ cues }) => cues.has('proviso'))
  if (isUnsure) return raised * 0.4
  if (state === 'taken') return raised
  if (state === 'asked') return raised * (owner || dueIn ? 0.8 : 0.5)
  return raised * 0.4
}

export function findActions(discussion: Discussion): Item[] {
  const { tasks } = new TaskTracker(discussion)
  return tasks.flatMap((task) => {
    const { turns, owner, dueIn } = task
    const line = task.state !== 'cancelled' && taskLine(turns, discussion)
    if (!line) return []
    const support = turns.filter(({ move }) => move !== 'decline').reverse()
    return { ...line, list: 'actions', support, owner, dueIn, confidence: confidenceIn(task) }
  })
}
