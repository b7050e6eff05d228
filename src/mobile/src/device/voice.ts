import { Platform } from 'react-native'
import Tts, { type Voice } from 'react-native-tts'
import type { Lang } from '@hearleaf/contracts'
import type { DeviceVoice } from '@/services/audio'
import { chooseVoice } from './choose-voice'

const IS_ANDROID = Platform.OS === 'android'

async function utter(text: string, stopped: AbortSignal): Promise<void> {
  const subscriptions: { remove(): void }[] = []
  const on = (event: string, listener: () => void) =>
    subscriptions.push(Tts.addListener(event, () => listener()))

  try {
    await new Promise<void>((resolve, reject) => {
      stopped.addEventListener('abort', () => resolve())
      // An end that comes before our start belongs to the utterance that this one replaced.
      on('tts-start', () => {
        on('tts-finish', resolve)
        on('tts-cancel', resolve)
      })
      if (IS_ANDROID) on('tts-error', () => reject(new Error('The device voice failed')))
      // The library's types leave out that this is a promise.
      Promise.resolve(Tts.speak(text)).catch(reject)
    })
  } finally {
    subscriptions.forEach((subscription) => subscription.remove())
  }
}

export function createVoice(userTags: () => string[], isRecording: () => boolean): DeviceVoice {
  let speaking: AbortController | undefined

  async function findVoice(lang: Lang): Promise<Voice | undefined> {
    // Rejects on an Android phone that has no speech engine.
    const hasEngine = await Tts.getInitStatus().catch(() => false)
    return hasEngine ? chooseVoice(await Tts.voices(), lang, userTags()) : undefined
  }

  async function stop(): Promise<void> {
    speaking?.abort()
    // Android rejects until its engine is ready, when nothing can be speaking either.
    await Tts.stop(false).catch(() => false)
  }

  async function speak(text: string, lang: Lang): Promise<void> {
    const silenced = stop()
    speaking = new AbortController()
    const { signal } = speaking
    await silenced

    const voice = await findVoice(lang)
    if (signal.aborted || !text.trim()) return
    if (!voice) throw new Error('The device has no voice for this language')
    // iOS also lists novelty voices, so there the system picks among those of the accent.
    await (IS_ANDROID ? Tts.setDefaultVoice(voice.id) : Tts.setDefaultLanguage(voice.language))
    // Ignoring the switch changes the iOS session's category, which would silence a recording.
    await Tts.setIgnoreSilentSwitch(isRecording() ? 'inherit' : 'ignore')
    if (!signal.aborted) await utter(text, signal)
  }

  return { canSpeak: async (lang) => (await findVoice(lang)) !== undefined, speak, stop }
}
