import { clockTime, type Draft, type LiveTranscript, type Segment } from '@hearleaf/contracts'
import type { i18n as I18n } from 'i18next'

function spokenLength(ms: number, lang: string): string {
  const seconds = Math.max(1, Math.round(ms / 1000))
  const [amount, unit] = seconds < 120 ? [seconds, 'second'] : [Math.round(seconds / 60), 'minute']
  return amount.toLocaleString(lang, { style: 'unit', unit })
}

/** What stands in a line's place: its words, or ours for a gap or unclear speech. */
export function wordingOf(line: Segment | Draft, { t, language }: I18n): string {
  if (line.kind === 'speech') return line.text
  if (line.kind === 'unclear') return t('transcript.unclear')
  return t(`transcript.gap.${line.cause}`, { length: spokenLength(line.lengthMs, language) })
}

export const noticesOf = (note: LiveTranscript['note'], { t }: I18n): string[] =>
  note?.docType === 'medical' ? [t('medical.draft'), t('medical.noRecord')] : []

export function transcriptAsText({ note, segments, drafts }: LiveTranscript, i18n: I18n): string {
  const lines = [...segments, ...drafts].map((line) => [
    `[${clockTime(line.startMs)}] ${wordingOf(line, i18n)}`,
    line.translated,
  ])
  return [[note?.title], noticesOf(note, i18n), ...lines]
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')
}
