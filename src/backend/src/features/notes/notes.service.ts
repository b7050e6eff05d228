import { LIMITS, type Note, type NoteInput, type SyncPage } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Log } from '@/config/log'
import { Refusal } from '@/http/refusal'
import { NoteHooks } from './note-hooks'
import { NoteMediaService } from './note-media.service'
import { hasAudio, lacksConsent, type NoteRecord } from './note-record'
import { NoteRecords } from './note-records'
import { settingChanges } from './note-settings'
import { NotesRepository } from './notes.repository'

const SYNC_PAGE = 200

@Injectable()
export class NotesService {
  constructor(
    private readonly notes: NotesRepository,
    private readonly records: NoteRecords,
    private readonly media: NoteMediaService,
    private readonly hooks: NoteHooks,
    private readonly log: Log
  ) {}

  async get(userId: string, id: string): Promise<Note> {
    return this.records.present(await this.records.owned(userId, id))
  }

  async find(id: string): Promise<Note | undefined> {
    const record = await this.records.find(id)
    return record && this.records.present(record)
  }

  /** Opens a transaction under the note's lock, which comes before every other. Skips a deleted note. */
  withLock<T>(id: string, work: (note: Note) => Promise<T>): Promise<T | undefined> {
    return this.records.change(id, (record) => work(this.records.present(record)))
  }

  put(userId: string, id: string, input: NoteInput): Promise<Note> {
    return this.records.withOwnerLock(userId, async () => {
      const record = await this.records.find(id)
      if (record?.userId === userId) await this.applySettings(record, input)
      else await this.create(userId, id, input)
      return this.get(userId, id)
    })
  }

  patch(userId: string, id: string, input: Partial<NoteInput>): Promise<Note> {
    return this.records.changeOwned(userId, id, async (record) => {
      await this.applySettings(record, input)
      return this.get(userId, id)
    })
  }

  async remove(userId: string, id: string): Promise<void> {
    const wasThere = await this.records.withOwnerLock(userId, async () => {
      const record = await this.records.find(id)
      if (record?.userId === userId) {
        await this.hooks.run('delete', this.records.present(record))
        await this.media.removeLater(record)
        await this.records.announce(record)
      }
      return this.notes.remove({ userId, id })
    })
    if (!wasThere) throw new Refusal('not_found')
    await this.media.removeNow({ userId, id }).catch((err: unknown) => {
      this.log.warn({ err }, "A deleted note's audio will be removed later")
    })
  }

  /** Tells phones that the document or a translation changed, and gives the new version. */
  async raise(id: string, version: 'documentVersion' | 'translationVersion'): Promise<number> {
    const saved = await this.records.change(id, (record) =>
      this.records.save(record, { [version]: record[version] + 1 })
    )
    if (!saved) throw new Refusal('not_found')
    return saved[version]
  }

  async nameIfUnnamed(id: string, name: string): Promise<void> {
    const title = Array.from(name).slice(0, LIMITS.titleCodePoints).join('')
    await this.records.change(id, async (record) => {
      if (record.title === '') await this.records.save(record, { title })
    })
  }

  async changesSince(userId: string, since: number): Promise<SyncPage> {
    const found = await this.notes.changesSince(userId, since, SYNC_PAGE + 1)
    const page = found.slice(0, SYNC_PAGE)
    const changedIds = page.filter(({ isDeletion }) => !isDeletion).map(({ id }) => id)
    const records = changedIds.length > 0 ? await this.notes.findAll(changedIds) : []
    return {
      notes: records.map((record) => this.records.present(record)),
      deletedIds: page.filter(({ isDeletion }) => isDeletion).map(({ id }) => id),
      cursor: String(page.at(-1)?.change ?? since),
      more: found.length > SYNC_PAGE,
    }
  }

  private async create(userId: string, id: string, input: NoteInput): Promise<void> {
    if (await this.notes.wasDeleted({ userId, id })) throw new Refusal('note_deleted')
    const { title, docType, sourceLang, targetLang } = input
    const required = { id, userId, title, docType, sourceLang, targetLang }
    const record = await this.notes.insert({
      translate: sourceLang !== targetLang,
      ...settingChanges(input),
      ...required,
    })
    if (!record) throw new Refusal('not_found')
    await this.records.announce(record)
    await this.hooks.run('settings', this.records.present(record), null)
  }

  private async applySettings(record: NoteRecord, input: Partial<NoteInput>): Promise<void> {
    const changes = settingChanges(input, record)
    if (Object.keys(changes).length === 0) return
    if (hasAudio(record) && lacksConsent({ ...record, ...changes }))
      throw new Refusal('consent_required')
    const saved = changes.state
      ? await this.records.saveAndWake(record, { ...changes, audioDueAt: null })
      : await this.records.save(record, changes)
    await this.hooks.run('settings', this.records.present(saved), this.records.present(record))
  }
}
