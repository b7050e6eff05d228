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

/** KeepAliveService.kt starts the task. In the background, timers run only while one is pending. */
function registerTask(name: string): { open(): void; close(): void } {
  let isOpen = false
  const pending: (() => void)[] = []
  AppRegistry.registerHeadlessTask(name, () => async () => {
    if (isOpen) await new Promise<void>((finish) => pending.push(finish))
  })
  return {
    open: () => (isOpen = true),
    close() {
      isOpen = false
      pending.splice(0).forEach((finish) => finish())
    },
  }
}

export function createAudioSession(attention: () => Attention): AudioSession {
  const recording = registerTask('Recording')
  const uploads = registerTask('Uploads')

  return {
    async begin({ title, text }) {
      // A refusal hides the notifications, and the recording goes ahead.
      if (attention().foreground) await requestNotifications(['alert', 'sound'])
      recording.open()
      await NativeAudioSession.begin(title, text)
    },
    async end() {
      recording.close()
      await NativeAudioSession.end()
    },
    async beginUploads({ title, text }) {
      uploads.open()
      await NativeAudioSession.beginUploads(title, text)
    },
    endUploads() {
      uploads.close()
      NativeAudioSession.endUploads()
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
