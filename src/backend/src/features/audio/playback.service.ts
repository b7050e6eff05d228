import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import path from 'node:path'
import type { Readable } from 'node:stream'
import { isDeepStrictEqual } from 'node:util'
import { idSchema, SAMPLE_RATE } from '@hearleaf/contracts'
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common'
import pLimit from 'p-limit'
import * as z from 'zod'
import { NoteMediaService } from '@/features/notes/note-media.service'
import type { NoteKey, NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { Refusal } from '@/http/refusal'
import { type Job, Jobs } from '@/jobs/jobs'
import { encodePcm, repackAdts } from '@/media/m4a'
import type { ByteRange } from '@/media/media-store'
import { inScratchFolder } from '@/media/scratch-folder'
import { AudioRepository, type PlacedChunk } from './audio.repository'
import type { PlaybackFile } from './audio.table'
import { TimelineService } from './timeline.service'

const PREPARE_PLAYBACK: Job<{ noteId: string }> = {
  name: 'prepare-playback',
  payload: z.object({ noteId: idSchema }),
  maxAttempts: 5,
}

/** A shorter note's file takes about a second, so it is made only if someone asks for it. */
const PREPARED_FROM_SAMPLES = 10 * 60 * SAMPLE_RATE
const BUSY_DELAY_MS = 10_000
const READ_SAMPLES = 2 * 60 * SAMPLE_RATE

export type Playable = { id: string; size: number; open(range?: ByteRange): Promise<Readable> }

const folderOf = ({ id }: PlaybackFile): string => `playback/${id}`
const nameOf = (file: PlaybackFile): string => `${folderOf(file)}/audio.m4a`

@Injectable()
export class PlaybackService implements OnModuleInit, OnApplicationShutdown {
  private readonly underWay = new Map<string, Promise<PlaybackFile>>()
  private readonly leaving = new AbortController()
  /** Short notes have places of their own, so that none waits for a long one. */
  private readonly encoders = { short: pLimit(2), long: pLimit(2) }

  constructor(
    private readonly audio: AudioRepository,
    private readonly timeline: TimelineService,
    private readonly records: NoteRecords,
    private readonly media: NoteMediaService,
    private readonly jobs: Jobs
  ) {}

  onModuleInit(): void {
    this.jobs.handle(PREPARE_PLAYBACK, async ({ noteId }, { signal }) => {
      // Lectures end together, and their files must not take the cores from those that go on.
      if (this.underWay.size > 0) return this.order(noteId, BUSY_DELAY_MS)
      const record = await this.records.find(noteId)
      if (!record) return
      await this.fileOf(record, signal).catch(async (error: unknown) => {
        if (await this.records.find(noteId)) throw error
      })
    })
  }

  onApplicationShutdown(): void {
    this.leaving.abort()
  }

  /** Call once a note has all its audio. */
  async prepare({ id, samplesPlaced }: NoteRecord): Promise<void> {
    if (samplesPlaced >= PREPARED_FROM_SAMPLES) await this.order(id)
  }

  async get(note: NoteKey): Promise<Playable> {
    const record = await this.records.owned(note.userId, note.id)
    if (record.samplesPlaced === 0) throw new Refusal('no_audio')
    const file = await this.fileOf(record, this.leaving.signal)
    return { ...file, open: (range) => this.media.read(note, nameOf(file), range) }
  }

  private order(noteId: string, delayMs = 0): Promise<void> {
    return this.jobs.add(PREPARE_PLAYBACK, { noteId }, { key: noteId, delayMs })
  }

  private async fileOf(record: NoteRecord, signal: AbortSignal): Promise<PlaybackFile> {
    const stored = await this.audio.findPlaybackFile(record.id)
    if (stored && stored.samples >= record.samplesPlaced) return stored
    const key = `${record.id}:${record.samplesPlaced}`
    const inTurn = this.encoders[record.samplesPlaced < PREPARED_FROM_SAMPLES ? 'short' : 'long']
    const making =
      this.underWay.get(key) ??
      inTurn(() => this.make(record, signal)).finally(() => this.underWay.delete(key))
    this.underWay.set(key, making)
    return making
  }

  private make(record: NoteRecord, signal: AbortSignal): Promise<PlaybackFile> {
    const { id: noteId, samplesPlaced: samples } = record
    return inScratchFolder(async (folder) => {
      const output = path.join(folder, 'audio.m4a')
      const chunks = await this.audio.chunksIn(noteId, { from: 0, to: samples })
      const isOneAacStream = chunks.every(
        ({ format }) => format.encoding === 'aac' && isDeepStrictEqual(format, chunks[0]!.format)
      )
      const isRepacked =
        isOneAacStream && (await repackAdts(this.frames(record, chunks), output, signal))
      if (!isRepacked) await encodePcm(this.pcm(record), output, signal)
      const file = { noteId, id: randomUUID(), samples, size: (await stat(output)).size }
      return this.store(record, file, createReadStream(output))
    })
  }

  /** Another server may have made a file meanwhile. The longer one stays, or else the earlier. */
  private async store(note: NoteKey, file: PlaybackFile, bytes: Readable): Promise<PlaybackFile> {
    const { kept, spare } = await this.media.add(note, { name: nameOf(file), bytes }, async () => {
      const stored = await this.audio.findPlaybackFile(note.id)
      if (stored && stored.samples >= file.samples) return { kept: stored, spare: file }
      await this.audio.savePlaybackFile(file)
      return { kept: file, spare: stored }
    })
    if (spare) await this.media.removeFolder(note, folderOf(spare))
    return kept
  }

  private async *frames(note: NoteKey, chunks: PlacedChunk[]): AsyncGenerator<Buffer> {
    for (const chunk of chunks) yield this.timeline.readChunk(note, chunk)
  }

  private async *pcm(record: NoteRecord): AsyncGenerator<Buffer> {
    for (let from = 0; from < record.samplesPlaced; from += READ_SAMPLES) {
      yield this.timeline.readPcm(record, {
        from,
        to: Math.min(from + READ_SAMPLES, record.samplesPlaced),
      })
    }
  }
}
