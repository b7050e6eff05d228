import type { SignedIn, User } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { Signer } from '@/config/signer'
import type { Session, TokenReader } from '@/http/access'
import { Jobs } from '@/jobs/jobs'
import { UserEvents } from '@/realtime/user-events'
import { SessionsRepository } from './sessions.repository'

const DAY_MS = 24 * 60 * 60 * 1000
const UNUSED_DAYS = 180

@Injectable()
export class SessionsService implements TokenReader, OnModuleInit {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly userEvents: UserEvents,
    private readonly jobs: Jobs,
    private readonly signer: Signer
  ) {}

  onModuleInit(): void {
    this.jobs.every(DAY_MS, () =>
      this.sessions.removeUnusedSince(new Date(Date.now() - UNUSED_DAYS * DAY_MS))
    )
  }

  /** Begins a session. */
  async admit(user: User): Promise<SignedIn> {
    const { id } = await this.sessions.insert(user.id)
    return { token: await this.signer.tokenFor('session', id), user }
  }

  async readToken(token: string): Promise<Session | null> {
    const id = await this.signer.idIn('session', token)
    const row = id && (await this.sessions.find(id))
    if (!row) return null
    if (Date.now() - row.usedAt.getTime() > DAY_MS) await this.sessions.markUsed(row.id)
    return { id: row.id, userId: row.userId }
  }

  async end(sessionId: string): Promise<void> {
    await this.sessions.remove(sessionId)
    await this.userEvents.disconnect(sessionId)
  }

  async endAllOf(userId: string, { except }: { except?: string } = {}): Promise<void> {
    for (const { id } of await this.sessions.ofUser(userId)) {
      if (id !== except) await this.end(id)
    }
  }
}
