import { joinSentences } from '../languages'
import type { SocketEvent } from '../socket'
import type { LiveStatus, NoteProgress, ResumePoint } from './events'
import type { Draft, Segment } from './segment'

/** Final text keeps the translation of the drafts that it replaced, to show until its own comes. */
type LiveSegment = Segment & { draftTranslation?: string }

export const shownTranslation = (line: LiveSegment | Draft): string | null =>
  line.translated ?? (line.final ? (line.draftTranslation ?? null) : null)

/** One note as a live reader sees it. Rows that did not change keep their identity. */
export type LiveTranscript = {
  revision: number
  translationVersion: number
  transcribedMs: number
  segments: readonly LiveSegment[]
  drafts: readonly Draft[]
  note: NoteProgress | null
  status: LiveStatus | null
}

export const EMPTY_TRANSCRIPT: LiveTranscript = {
  revision: 0,
  translationVersion: 0,
  transcribedMs: 0,
  segments: [],
  drafts: [],
  note: null,
  status: null,
}

export function resumePointOf(transcript: LiveTranscript): ResumePoint {
  const { revision, translationVersion, segments } = transcript
  return { revision, translationVersion, after: segments[segments.length - 1]?.index ?? -1 }
}

/** Drafts and final text pad their speech differently, so a draft's middle decides. */
export const draftsAhead = (drafts: readonly Draft[], transcribedMs: number): Draft[] =>
  drafts.filter((draft) => (draft.startMs + draft.endMs) / 2 >= transcribedMs)

export function withDraft(drafts: readonly Draft[], draft: Draft): Draft[] {
  const others = drafts.filter(({ startMs }) => startMs !== draft.startMs)
  return draft.text ? [...others, draft].sort((a, b) => a.startMs - b.startMs) : others
}

function withSegment(segments: readonly Segment[], segment: Segment): Segment[] {
  let place = segments.length
  while (place > 0 && segments[place - 1]!.index >= segment.index) place -= 1
  const changed = segments.slice()
  changed.splice(place, segments[place]?.index === segment.index ? 1 : 0, segment)
  return changed
}

function atRevision(transcript: LiveTranscript, revision: number): LiveTranscript {
  if (revision === transcript.revision) return transcript
  return { ...EMPTY_TRANSCRIPT, revision, note: transcript.note, status: transcript.status }
}

function advancedTo(transcript: LiveTranscript, ms: number): LiveTranscript {
  const transcribedMs = Math.max(transcript.transcribedMs, ms)
  return { ...transcript, transcribedMs, drafts: draftsAhead(transcript.drafts, transcribedMs) }
}

function replacingDrafts(segment: Segment, { drafts, note }: LiveTranscript): LiveSegment {
  const ahead = draftsAhead(drafts, segment.endMs)
  const texts = drafts.flatMap((draft) => (ahead.includes(draft) ? [] : (draft.translated ?? [])))
  if (!note || segment.kind !== 'speech' || texts.length === 0) return segment
  return { ...segment, draftTranslation: joinSentences(texts, note.targetLang) }
}

export function withText(transcript: LiveTranscript, text: Segment | Draft): LiveTranscript {
  const { segments, drafts, transcribedMs } = transcript
  return text.final
    ? advancedTo(
        { ...transcript, segments: withSegment(segments, replacingDrafts(text, transcript)) },
        text.endMs
      )
    : { ...transcript, drafts: draftsAhead(withDraft(drafts, text), transcribedMs) }
}

/** Applies an event about this transcript's note. Repeats are harmless, and other kinds are ignored. */
export function applyNoteEvent(transcript: LiveTranscript, event: SocketEvent): LiveTranscript {
  switch (event.kind) {
    case 'segment':
      if (event.revision < transcript.revision) return transcript
      return withText(atRevision(transcript, event.revision), event.segment)
    case 'progress': {
      const { note } = event
      if (note.revision < transcript.revision) return transcript
      const current = advancedTo(atRevision(transcript, note.revision), note.transcribedMs)
      const drafts = note.transcription === 'pending' ? current.drafts : []
      return { ...current, note, drafts, translationVersion: note.translationVersion }
    }
    case 'recording':
    case 'paused':
      return { ...transcript, status: event }
    case 'ended':
      return { ...(event.cause === 'deleted' ? EMPTY_TRANSCRIPT : transcript), status: event }
    default:
      return transcript
  }
}
