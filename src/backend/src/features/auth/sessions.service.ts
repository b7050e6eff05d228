import { createSecretKey, type KeyObject } from 'node:crypto'
import type { SignedIn, User } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { jwtVerify, SignJWT } from 'jose'
import { Settings } from '@/config/settings'
import type { Session, TokenReader } from '@/http/access'
import { Jobs } from '@/jobs/jobs'
import { UserEvents } from '@/realtime/user-events'
import { SessionsRepository } from './sessions.repository'

const AUDIENCE = 'session'
const DAY_MS = 24 * 60 * 60 * 1000
const UNUSED_DAYS = 180

@Injectable()
export class SessionsService implements TokenReader, OnModuleInit {
  private readonly key: KeyObject

  constructor(
    private readonly sessions: SessionsRepository,
    private readonly userEvents: UserEvents,
    private readonly jobs: Jobs,
    settings: Settings
  ) {
    this.key = createSecretKey(settings.sessionSecret, 'utf8')
  }

  onModuleInit(): void {
    this.jobs.every(DAY_MS, () =>
      this.sessions.removeUnusedSince(new Date(Date.now() - UNUSED_DAYS * DAY_MS))
    )
  }

  /** Begins a session. */
  async admit(user: User): Promise<SignedIn> {
    const { id } = await this.sessions.insert(user.id)
    const token = await new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(AUDIENCE)
      .setJti(id)
      .sign(this.key)
    return { token, user }
  }

  async readToken(token: string): Promise<Session | null> {
    const verified = await jwtVerify(token, this.key, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
    }).catch(() => null)
    const row = verified?.payload.jti && (await this.sessions.find(verified.payload.jti))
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
