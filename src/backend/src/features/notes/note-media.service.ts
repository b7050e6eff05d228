import { Readable } from 'node:stream'
import { idSchema } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { Refusal } from '@/http/refusal'
import { type Job, Jobs } from '@/jobs/jobs'
import { type ByteRange, MediaStore } from '@/media/media-store'
import { mediaPrefixOf, type NoteKey, type NoteRecord } from './note-record'
import { NoteRecords } from './note-records'

const REMOVE_MEDIA: Job<NoteKey> = {
  name: 'remove-note-media',
  payload: z.object({ id: idSchema, userId: idSchema }),
  maxAttempts: 25,
}

/** By then no upload that began before a Delete can still be writing. */
const SECOND_SWEEP_MS = 15 * 60_000

/** A note's files. None outlives the note, however late it was written. */
@Injectable()
export class NoteMediaService implements OnModuleInit {
  constructor(
    private readonly media: MediaStore,
    private readonly records: NoteRecords,
    private readonly jobs: Jobs
  ) {}

  onModuleInit(): void {
    this.jobs.handle(REMOVE_MEDIA, (note) => this.removeNow(note))
  }

  read(note: NoteKey, name: string, range?: ByteRange): Promise<Readable> {
    return this.media.read(`${mediaPrefixOf(note)}/${name}`, range)
  }

  /** Stores a file, and only then runs `register` under the note's lock, so no row names a missing file. */
  async add<T>(
    note: NoteKey,
    file: { name: string; bytes: Uint8Array | Readable },
    register: (record: NoteRecord) => Promise<T>
  ): Promise<T> {
    try {
      await this.media.put(`${mediaPrefixOf(note)}/${file.name}`, file.bytes)
      return await this.records.changeOwned(note.userId, note.id, register)
    } catch (error) {
      if (file.bytes instanceof Readable) file.bytes.destroy()
      if (await this.records.find(note.id)) throw error
      await this.removeNow(note)
      throw new Refusal('not_found')
    }
  }

  removeFolder(note: NoteKey, folder: string): Promise<void> {
    return this.media.removeUnder(`${mediaPrefixOf(note)}/${folder}`)
  }

  removeNow(note: NoteKey): Promise<void> {
    return this.media.removeUnder(mediaPrefixOf(note))
  }

  /** Commits with the Delete, so the files go even if the store is away or this server dies. */
  removeLater({ id, userId }: NoteKey): Promise<void> {
    return this.jobs.add(REMOVE_MEDIA, { id, userId }, { key: id, delayMs: SECOND_SWEEP_MS })
  }
}
