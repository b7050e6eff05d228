import { randomUUID } from 'node:crypto'
import { type DeletionStatus, type IdentityProof, idSchema } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { Log } from '@/config/log'
import { AuthService } from '@/features/auth/auth.service'
import { SessionsService } from '@/features/auth/sessions.service'
import { NoteRecords } from '@/features/notes/note-records'
import { NoteSignals } from '@/features/notes/note-signals'
import { NotesService } from '@/features/notes/notes.service'
import { UsersService } from '@/features/users/users.service'
import { type Job, Jobs } from '@/jobs/jobs'
import { MediaStore } from '@/media/media-store'
import { allNotesOf } from './all-notes'
import { DeletedAccountsRepository } from './deleted-accounts.repository'

const REMOVE_MEDIA: Job<{ userId: string }> = {
  name: 'remove-account-media',
  payload: z.object({ userId: idSchema }),
  maxAttempts: 25,
}

@Injectable()
export class DeletionService implements OnModuleInit {
  constructor(
    private readonly deleted: DeletedAccountsRepository,
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
    private readonly notes: NotesService,
    private readonly records: NoteRecords,
    private readonly signals: NoteSignals,
    private readonly media: MediaStore,
    private readonly jobs: Jobs,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    this.jobs.handle(REMOVE_MEDIA, ({ userId }) => this.media.removeUnder(userId))
  }

  async statusOf(userId: string): Promise<DeletionStatus> {
    return { isDeleted: await this.deleted.has(userId) }
  }

  async deleteAccount(userId: string, proof: IdentityProof): Promise<void> {
    await this.auth.requireProof(userId, proof)
    await this.records.withOwnerLock(userId, async () => {
      const { notes, deletedIds } = await allNotesOf(this.notes, userId)
      const noteIds = notes.map(({ id }) => id)
      for (const id of noteIds) await this.signals.publish(id, { kind: 'changed' })
      await this.sessions.endAllOf(userId)
      await this.users.remove(userId)
      await this.deleted.add(userId)
      await this.jobs.remove([...noteIds, ...deletedIds])
      // It commits with the rows, so the files go even if their store is away or this server dies.
      // A job's key stays in the database for a while, so it is not the user's id.
      await this.jobs.add(REMOVE_MEDIA, { userId }, { key: randomUUID() })
    })
    await this.media.removeUnder(userId).catch((err: unknown) => {
      this.log.warn({ err }, "A deleted account's audio will be removed later")
    })
  }
}
