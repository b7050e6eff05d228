import type { Lang } from '@hearleaf/contracts'
import type { Lexicon } from '@/features/formatting/text/lexicon'

/** Ways to say a time, where `#` is the hour, with the minutes that each adds to it. */
const SPOKEN_TIMES: Partial<Record<Lang, Record<string, number>>> = {
  de: { 'halb #': -30, 'viertel nach #': 15, 'viertel vor #': -15 },
  en: { 'half past #': 30, '(?:a )?quarter past #': 15, '(?<=at )(?:a )?quarter to #': -15 },
  es: { '(?<=las )# y media': 30, '(?<=las )# y cuarto': 15, '(?<=las )# menos cuarto': -15 },
  fr: { '(?<=à )# heures et demie': 30, '# heures et quart': 15, '# heures moins le quart': -15 },
  it: { '(?<=le )# e mezz[ao]': 30, '(?<=le )# e un quarto': 15 },
  pt: { '(?<=às )# e meia': 30 },
}

/** Writes spoken times in figures. Word for word, "halb acht" would be an hour late. */
export function withClockTimes(sentence: string, lexicon: Lexicon): string {
  let text = sentence
  for (const [phrase, minutes] of Object.entries(SPOKEN_TIMES[lexicon.lang] ?? {})) {
    const pattern = new RegExp(
      `(?<!\\p{L})${phrase.replace('#', '([\\p{L}\\d]+)')}(?!\\p{L})`,
      'giu'
    )
    text = text.replace(pattern, (spoken, word: string) => {
      const [hour] = lexicon.numbers(word)
      if (!hour || hour > 12) return spoken
      return minutes > 0 ? `${hour}:${minutes}` : `${hour - 1 || 12}:${60 + minutes}`
    })
  }
  return text
}
