import { type Lang, matchLanguage } from '@hearleaf/contracts'
import type { Voice } from 'react-native-tts'

/** Where the usual region is not the language's own code, as it is in de-DE. */
const USUAL_TAGS: Partial<Record<Lang, string>> = {
  en: 'en-US',
  pt: 'pt-BR',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
}

/** Prefers the user's own accent. Never picks an online voice, which would send the text away. */
export function chooseVoice(voices: Voice[], lang: Lang, userTags: string[]): Voice | undefined {
  const usable = voices.filter(
    (voice) =>
      matchLanguage(voice.language) === lang &&
      !voice.notInstalled &&
      !voice.networkConnectionRequired
  )
  const wantedTags = [...userTags, USUAL_TAGS[lang] ?? `${lang}-${lang.toUpperCase()}`]
  const wanted = wantedTags.flatMap((tag) => usable.filter((voice) => voice.language === tag))
  return wanted[0] ?? usable[0]
}
