import { matchLanguage } from '@hearleaf/contracts'
import type { DeviceVoice } from '@/services/audio'
import type { Controls } from '../controls/controls'

const ANDROID_LIMIT = 3900
const UNVOICED_MS = 600

/** The browser's voices. Where it has none for a language, the text only shows in the controls. */
export function createVoice(controls: Controls): DeviceVoice {
  const speaking = new Set<() => void>()
  // The first call only starts loading the list.
  speechSynthesis.getVoices()

  return {
    canSpeak: async () => !controls.state.noVoices,

    async speak(text, lang) {
      if (text.length > ANDROID_LIMIT) throw new Error('The text is too long to speak')
      controls.report({ kind: 'spoken', text, detail: lang })
      const voice = speechSynthesis
        .getVoices()
        .find((offered) => offered.localService && matchLanguage(offered.lang) === lang)
      await new Promise<void>((resolve) => {
        function finish(): void {
          speaking.delete(finish)
          resolve()
        }
        speaking.add(finish)
        if (voice) {
          const utterance = new SpeechSynthesisUtterance(text)
          speechSynthesis.speak(Object.assign(utterance, { voice, onend: finish, onerror: finish }))
        } else {
          setTimeout(finish, UNVOICED_MS)
        }
      })
    },

    async stop() {
      speechSynthesis.cancel()
      speaking.forEach((finish) => finish())
    },
  }
}
