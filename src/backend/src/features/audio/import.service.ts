import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { type Note, PLAIN_PCM } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import pLimit from 'p-limit'
import { NoteMediaService } from '@/features/notes/note-media.service'
import { hasAudio, type NoteKey, type NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { Refusal } from '@/http/refusal'
import { BYTES_PER_SAMPLE } from '@/media/encoded-audio'
import { inScratchFolder } from '@/media/scratch-folder'
import { extractSoundTrack } from '@/media/sound-track'
import { AudioGate } from './audio-gate'
import { AudioRepository } from './audio.repository'
import type { Chunk } from './audio.table'
import { chunkName } from './chunk-name'
import { ChunksService } from './chunks.service'

async function saveAndHash(body: AsyncIterable<Buffer>, file: string): Promise<string> {
  const hash = createHash('sha256')
  async function* hashed(): AsyncGenerator<Buffer> {
    for await (const part of body) {
      hash.update(part)
      yield part
    }
  }
  await writeFile(file, hashed())
  return hash.digest('hex')
}

@Injectable()
export class ImportService {
  /** Half the cores stay free for live text. */
  private readonly conversions = pLimit(Math.ceil(availableParallelism() / 2))

  constructor(
    private readonly audio: AudioRepository,
    private readonly gate: AudioGate,
    private readonly chunks: ChunksService,
    private readonly records: NoteRecords,
    private readonly media: NoteMediaService
  ) {}

  /** Keeps a file's sound as the note's only chunk. A file that is refused leaves the note as it was. */
  async receive(note: NoteKey, body: AsyncIterable<Buffer>): Promise<Note> {
    const record = await this.records.owned(note.userId, note.id)
    await this.gate.requireOpen(record)
    await inScratchFolder(async (folder) => {
      const upload = path.join(folder, 'upload')
      const sound = path.join(folder, 'sound')
      const sha256 = await saveAndHash(body, upload)
      if (!(await this.isNew(record, sha256))) return
      const samples = await this.conversions(() => extractSoundTrack(upload, sound))
      const layout = {
        format: PLAIN_PCM,
        dataOffset: 0,
        dataBytes: samples * BYTES_PER_SAMPLE,
        samples,
      }
      await this.store(
        note,
        { ...layout, noteId: note.id, n: 0, sha256, start: null, gap: null },
        sound
      )
    })
    return this.records.present(await this.records.owned(note.userId, note.id))
  }

  private store(note: NoteKey, chunk: Chunk, sound: string): Promise<void> {
    const file = { name: chunkName(chunk), bytes: createReadStream(sound) }
    return this.media.add(note, file, async (record) => {
      if (!(await this.isNew(record, chunk.sha256))) return
      await this.chunks.add(record, chunk)
      await this.chunks.stop(note, 1)
    })
  }

  private async isNew(record: NoteRecord, sha256: string): Promise<boolean> {
    if ((await this.audio.findChunk(record.id, 0))?.sha256 === sha256) return false
    if (hasAudio(record)) throw new Refusal('note_has_audio')
    await this.gate.requireOpen(record)
    return true
  }
}
