import { isDeepStrictEqual } from 'node:util'
import { LIMITS, type LiveFrame, PLAIN_PCM, samplesToMs } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { hasAllAudio, type NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { Refusal } from '@/http/refusal'
import { adtsLayout, BYTES_PER_SAMPLE } from '@/media/encoded-audio'
import { AudioGate } from './audio-gate'
import { AudioRepository } from './audio.repository'
import { cutExcerpt, type Excerpt } from './excerpt'
import { PHONE_AAC } from './warm-decoders'

/** Live audio waits in the database, so it may get only this far ahead of the chunks. */
const MAX_LEAD_MS = 10 * 60_000
const FRAME_DUE_MS = 6000

function excerptOf({ format, position: start, audio }: LiveFrame): Excerpt {
  const bytes = Buffer.from(audio)
  if (format === 'pcm' && bytes.length % BYTES_PER_SAMPLE === 0) {
    return { start, samples: bytes.length / BYTES_PER_SAMPLE, format: PLAIN_PCM, bytes }
  }
  const layout = format === 'aac' ? adtsLayout(bytes) : null
  if (layout?.dataBytes !== bytes.length || !isDeepStrictEqual(layout.format, PHONE_AAC)) {
    throw new Refusal(
      'audio_unreadable',
      'Live audio must be whole samples or frames of 16 kHz mono.'
    )
  }
  return { start, samples: layout.samples, format: PHONE_AAC, bytes }
}

function extendsTimeline(record: NoteRecord, { start, samples }: Excerpt): boolean {
  const end = start + samples
  const limitMs = Math.min(LIMITS.noteMs, samplesToMs(record.samplesPlaced) + MAX_LEAD_MS)
  const joinsOn = start <= record.samplesHeard && end > record.samplesHeard
  return joinsOn && samplesToMs(end) <= limitMs && !hasAllAudio(record)
}

@Injectable()
export class LiveAudioService {
  constructor(
    private readonly audio: AudioRepository,
    private readonly gate: AudioGate,
    private readonly records: NoteRecords,
    private readonly transcript: TranscriptService
  ) {}

  /** Keeps what is new in a frame, and gives the position where the timeline now ends. */
  async receive(userId: string, frame: LiveFrame): Promise<number> {
    const { noteId, gap } = frame
    if (frame.audio.length === 0) return (await this.records.owned(userId, noteId)).samplesHeard
    const excerpt = excerptOf(frame)
    return this.records.changeOwned(userId, noteId, async (record) => {
      const from = record.samplesHeard
      // Later frames cannot get far ahead of the chunks, which pass the whole gate.
      if (from === 0) await this.gate.requireOpen(record)
      else this.gate.requireConsent(record)
      if (!extendsTimeline(record, excerpt)) return from
      const to = excerpt.start + excerpt.samples
      const piece = cutExcerpt(excerpt, { from, to })
      if (piece.start !== from) {
        throw new Refusal(
          'invalid_request',
          'The frames do not line up with the audio before them.'
        )
      }
      await this.audio.insertLivePiece(noteId, piece)
      if (gap && excerpt.start === from) {
        await this.transcript.addGap(noteId, { ...gap, atMs: samplesToMs(from) })
      }
      await this.records.saveHeard(record, to, new Date(Date.now() + FRAME_DUE_MS))
      return to
    })
  }
}
