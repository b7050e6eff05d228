import type { Draft, Segment } from '@hearleaf/contracts'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '../store/local-note'

export type TranscriptLine = Segment | Draft

export type Transcript = {
  segments: readonly Segment[]
  /** The segments, then the drafts. A line that did not change keeps its identity. */
  lines: readonly TranscriptLine[]
}

export const NO_TEXT: Transcript = { segments: [], lines: [] }

export const keyOfLine = (line: TranscriptLine): string =>
  line.final ? `segment-${line.index}` : `draft-${line.startMs}`

/** A note's text, kept live. Undefined for the moment that it takes to read it from the database. */
export function useTranscript(note: LocalNote): Transcript | undefined {
  const { transcripts } = useAccount()
  const { id, isClearing } = note
  useEffect(() => transcripts.watch(id), [transcripts, id])
  const segments = useStore(transcripts.store, (open) => open[id]?.segments)
  const drafts = useStore(transcripts.store, (open) =>
    note.transcription === 'pending' || open[id]?.note?.transcription === 'pending'
      ? open[id]?.drafts
      : undefined
  )
  return useMemo(() => {
    if (isClearing) return NO_TEXT
    return segments && { segments, lines: [...segments, ...(drafts ?? [])] }
  }, [isClearing, segments, drafts])
}
