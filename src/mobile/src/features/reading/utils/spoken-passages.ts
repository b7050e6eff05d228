import { type Lang, type Segment, type Sentence, toCleanNotes } from '@hearleaf/contracts'
import type { TranscriptLine } from '@/features/notes/hooks/useTranscript'
import type { Passage, Wording } from './passage'

export type SegmentPassage = Passage & { kind: 'segment'; line: TranscriptLine }
export type ParagraphPassage = Passage & { kind: 'paragraph'; sentences: Sentence[] }

export const segmentKey = (index: number): string => `segment-${index}`

function markerText(line: TranscriptLine, { t, format }: Wording): string {
  if (line.kind !== 'gap') return t('notes.unclear')
  return t(`notes.gap.${line.cause}`, { length: format.duration(Math.max(line.lengthMs, 1000)) })
}

export function segmentPassage(line: TranscriptLine, lang: Lang, wording: Wording): SegmentPassage {
  const isSpeech = line.kind === 'speech'
  return {
    kind: 'segment',
    role: 'speech',
    key: line.final ? segmentKey(line.index) : `draft-${line.startMs}`,
    text: isSpeech ? line.text : markerText(line, wording),
    lang: isSpeech ? lang : wording.lang,
    sources: line.final ? [line.index] : [],
    startMs: line.startMs,
    endMs: line.endMs,
    isAside: !line.final,
    line,
  }
}

export function translatedSegment(passage: SegmentPassage, lang: Lang | null): SegmentPassage {
  const { kind, translated } = passage.line
  if (kind !== 'speech') return passage
  if (!lang || !translated) return { ...passage, isUntranslated: true }
  return { ...passage, text: translated, lang, original: passage.text }
}

export function cleanPassages(
  segments: readonly Segment[],
  lang: Lang,
  wording: Wording
): (ParagraphPassage | SegmentPassage)[] {
  return toCleanNotes(segments, lang).map((block) =>
    block.kind === 'paragraph'
      ? { ...block, key: block.id, role: 'speech', lang }
      : segmentPassage(block, lang, wording)
  )
}
