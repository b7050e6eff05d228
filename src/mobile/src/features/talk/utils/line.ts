import type { Lang, Rendering } from '@hearleaf/contracts'
import type { Arrival } from '@/features/voice/store/auto-reader'
import type { Speech } from '@/features/voice/store/speaker'

/** A chat turn, a message or a room's utterance. */
export type Line = Rendering & { id: string; text: string; lang: Lang; targetLang: Lang }

export const originalSpeech = ({ id, text, lang }: Line, isOwn: boolean): Speech => ({
  key: id,
  text,
  lang,
  isOwn,
})

/** The line in its listener's language, where there is such a thing. */
export function listenerSpeech(line: Line, isOwn: boolean): Speech | null {
  const { id, translated, targetLang } = line
  if (line.lang === targetLang) return originalSpeech(line, isOwn)
  return translated === null ? null : { key: id, text: translated, lang: targetLang, isOwn }
}

export const arrivalOf = (line: Line, isOwn = false): Arrival => ({
  id: line.id,
  speech: listenerSpeech(line, isOwn),
})

/** Puts changed lines in the place of their older selves, and new ones in their order. */
export function mergeLines<Sent extends { index: number }>(
  lines: readonly Sent[],
  changed: readonly Sent[]
): Sent[] {
  const byIndex = new Map([...lines, ...changed].map((line) => [line.index, line]))
  return [...byIndex.values()].sort((a, b) => a.index - b.index)
}
