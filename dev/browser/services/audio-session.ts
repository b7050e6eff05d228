import type { AudioSession, AudioSessionEvent, Notice } from '@/services/audio'
import type { Controls } from '../controls/controls'

/** A call stops the recorder, as on iOS. Dictation silences it, as on Android. */
export function createAudioSession(controls: Controls): AudioSession {
  const listeners = new Set<(event: AudioSessionEvent) => void>()
  let active = false

  function currentEvent(): AudioSessionEvent {
    if (controls.state.call) return { kind: 'began', cause: 'call', recorder: 'stopped' }
    if (controls.state.dictation) return { kind: 'began', cause: 'dictation', recorder: 'silenced' }
    return { kind: 'ended' }
  }

  function emit(): void {
    if (active) listeners.forEach((listener) => listener(currentEvent()))
  }

  function notify({ title, text }: Notice): void {
    controls.report({ kind: 'notified', detail: title, text })
  }

  controls.onChange('call', emit)
  controls.onChange('dictation', emit)

  return {
    async begin(ongoing) {
      if (!active) notify(ongoing)
      active = true
    },
    async end() {
      active = false
    },
    // A tab runs on in the background unasked.
    beginUploads: async () => undefined,
    endUploads: () => undefined,
    isMicrophoneAvailable: async () => currentEvent().kind === 'ended',
    async remind(notice) {
      if (notice) notify(notice)
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
