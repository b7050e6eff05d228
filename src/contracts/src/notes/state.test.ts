import { expect, test } from 'vitest'
import { nextNoteState } from './state'

test.each([
  [['interrupt', 'regain'], 'recording'],
  [['pause', 'interrupt', 'regain'], 'paused'],
  [['interrupt', 'pause', 'regain'], 'paused'],
  [['pause', 'resume'], 'recording'],
  [['interrupt', 'stop', 'regain', 'resume'], 'stopped'],
])('%j leaves a recording %s', (actions, state) => {
  expect(actions.reduce(nextNoteState, 'recording')).toBe(state)
})
