import type { NoteState } from './note'

/** `resume` is the user's tap, and `regain` the microphone coming back by itself. */
export type NoteAction = 'pause' | 'resume' | 'interrupt' | 'regain' | 'stop'

const TRANSITIONS: Record<NoteState, Partial<Record<NoteAction, NoteState>>> = {
  recording: { pause: 'paused', interrupt: 'interrupted', stop: 'stopped' },
  paused: { resume: 'recording', stop: 'stopped' },
  interrupted: { regain: 'recording', resume: 'recording', pause: 'paused', stop: 'stopped' },
  stopped: {},
}

/** An action that does not apply leaves the state as it is. */
export const nextNoteState = (state: NoteState, action: NoteAction): NoteState =>
  TRANSITIONS[state][action] ?? state
