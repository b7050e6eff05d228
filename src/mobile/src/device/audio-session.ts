import { AppRegistry, Platform } from 'react-native'
import { requestNotifications } from 'react-native-permissions'
import type { AudioSession, AudioSessionEvent } from '@/services/audio'
import type { Attention } from '@/services/system'
import NativeAudioSession, { type SessionChange } from './specs/NativeAudioSession'

function toEvent({ kind, inCall }: SessionChange, attention: Attention): AudioSessionEvent {
  if (kind !== 'began') return { kind }
  const recorder = Platform.OS === 'android' ? 'silenced' : 'stopped'
  if (inCall) return { kind, recorder, cause: 'call' }
  // Neither system says who took the microphone. With our keyboard open, it was the keyboard.
  const typing = attention.foreground && attention.keyboard
  return { kind, recorder, cause: typing ? 'dictation' : 'microphone' }
}

export function createAudioSession(attention: () => Attention): AudioSession {
  let open = false
  const tasks: (() => void)[] = []

  // RecordingService.kt starts this task. In the background, timers run only while it is pending.
  AppRegistry.registerHeadlessTask('Recording', () => async () => {
    if (open) await new Promise<void>((finish) => tasks.push(finish))
  })

  return {
    async begin({ title, text }) {
      // A refusal hides the notifications, and the recording goes ahead.
      if (attention().foreground) await requestNotifications(['alert', 'sound'])
      open = true
      await NativeAudioSession.begin(title, text)
    },
    async end() {
      open = false
      tasks.splice(0).forEach((finish) => finish())
      await NativeAudioSession.end()
    },
    isMicrophoneAvailable: () => NativeAudioSession.isMicrophoneAvailable(),
    async remind(notice) {
      if (notice) NativeAudioSession.showReminder(notice.title, notice.text)
      else NativeAudioSession.hideReminder()
    },
    subscribe(listener) {
      const subscription = NativeAudioSession.onEvent((change) =>
        listener(toEvent(change, attention()))
      )
      return () => subscription.remove()
    },
  }
}
