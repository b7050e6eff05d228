import { createHash } from 'node:crypto'
import { Readable } from 'node:stream'
import { type Gap, LIMITS, type Note, samplesToMs } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { NoteMediaService } from '@/features/notes/note-media.service'
import { hasAllAudio, type NoteKey, type NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { Refusal } from '@/http/refusal'
import { inspectAudio } from '@/media/encoded-audio'
import { AudioGate } from './audio-gate'
import { AudioRepository } from './audio.repository'
import type { Chunk } from './audio.table'
import { chunkName } from './chunk-name'
import { PlaybackService } from './playback.service'

/** A phone that sends no live audio is still online while its chunks come this often. */
const CHUNK_DUE_MS = 45_000

export type ChunkUpload = { n: number; gap: Gap | null; body: AsyncIterable<Buffer> }

/** Whatever follows a chunk's audio is not kept. */
const storedBytesOf = ({ dataOffset, dataBytes }: Chunk): number => dataOffset + dataBytes

@Injectable()
export class ChunksService {
  constructor(
    private readonly audio: AudioRepository,
    private readonly gate: AudioGate,
    private readonly records: NoteRecords,
    private readonly media: NoteMediaService,
    private readonly transcript: TranscriptService,
    private readonly playback: PlaybackService
  ) {}

  /** Gives the chunk's hash once it is safely stored. */
  async receive(note: NoteKey, { n, gap, body }: ChunkUpload): Promise<string> {
    const bytes = Buffer.concat(await Readable.from(body).toArray())
    const record = await this.records.owned(note.userId, note.id)
    const sha256 = createHash('sha256').update(bytes).digest('hex')
    const chunk: Chunk = { ...inspectAudio(bytes), noteId: note.id, n, sha256, gap, start: null }
    if (await this.isNew(record, chunk)) {
      const file = { name: chunkName(chunk), bytes: bytes.subarray(0, storedBytesOf(chunk)) }
      await this.media.add(note, file, async (locked) => {
        if (await this.isNew(locked, chunk)) await this.add(locked, chunk)
      })
    }
    return sha256
  }

  /** The count may exceed the chunks received: the rest can follow. */
  stop({ userId, id }: NoteKey, chunkCount: number): Promise<Note> {
    return this.records.changeOwned(userId, id, async (record) => {
      if (chunkCount < record.chunksSeen) {
        throw new Refusal(
          'chunk_count_conflict',
          `Chunk ${record.chunksSeen - 1} is already stored.`
        )
      }
      if (chunkCount === record.chunkCount) return this.records.present(record)
      const stoppedAt = record.stoppedAt ?? new Date()
      return this.records.present(
        await this.extend(record, { state: 'stopped', chunkCount, stoppedAt })
      )
    })
  }

  /** Registers a stored chunk. Call under the note's lock. */
  async add(record: NoteRecord, chunk: Chunk): Promise<void> {
    await this.audio.insertChunk(chunk)
    await this.extend(record, {
      chunksSeen: Math.max(record.chunksSeen, chunk.n + 1),
      samplesSeen: record.samplesSeen + chunk.samples,
      bytesSeen: record.bytesSeen + storedBytesOf(chunk),
      ...(await this.placeWaitingChunks(record)),
    })
  }

  /** False for a harmless repeat. Refuses a chunk that the note cannot take. */
  private async isNew(record: NoteRecord, { n, sha256, samples }: Chunk): Promise<boolean> {
    const stored = await this.audio.findChunk(record.id, n)
    if (stored?.sha256 === sha256) return false
    if (stored) throw new Refusal('chunk_conflict')
    await this.gate.requireOpen(record)
    if (record.chunkCount !== null && n >= record.chunkCount) {
      throw new Refusal(
        'chunk_count_conflict',
        `The note stopped after ${record.chunkCount} chunks.`
      )
    }
    if (samplesToMs(record.samplesSeen + samples) > LIMITS.noteMs)
      throw new Refusal('note_too_long')
    return true
  }

  private async placeWaitingChunks(record: NoteRecord): Promise<Partial<NoteRecord>> {
    let { chunksPlaced, samplesPlaced, transcribedMs } = record
    let chunk = await this.audio.findChunk(record.id, chunksPlaced)
    while (chunk) {
      const isCleared = chunk.n < record.chunksCleared
      await this.audio.placeChunk(chunk, samplesPlaced)
      if (chunk.gap) {
        await this.transcript.addGap(
          record.id,
          { ...chunk.gap, atMs: samplesToMs(samplesPlaced) },
          isCleared
        )
      }
      chunksPlaced += 1
      samplesPlaced += chunk.samples
      if (isCleared) transcribedMs = Math.max(transcribedMs, samplesToMs(samplesPlaced))
      chunk = await this.audio.findChunk(record.id, chunksPlaced)
    }
    return { chunksPlaced, samplesPlaced, transcribedMs }
  }

  /** Chunks are the record: they replace the live audio that they cover, and at the end all of it. */
  private async extend(record: NoteRecord, changes: Partial<NoteRecord>): Promise<NoteRecord> {
    const next = { ...record, ...changes }
    const { samplesPlaced, samplesHeard } = next
    if (!hasAllAudio(next) && samplesHeard >= samplesPlaced) {
      await this.audio.removeLivePieces(record.id, samplesPlaced)
      return this.records.saveAndWake(record, changes)
    }
    await this.audio.removeLivePieces(record.id, samplesHeard)
    if (hasAllAudio(next)) await this.playback.prepare(next)
    const audioDueAt = new Date(Date.now() + CHUNK_DUE_MS)
    return this.records.saveAndWake(record, { ...changes, samplesHeard: samplesPlaced, audioDueAt })
  }
}
