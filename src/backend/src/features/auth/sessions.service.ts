import { createSecretKey, type KeyObject } from 'node:crypto'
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

  /** Gives the new session's token. */
  async begin(userId: string): Promise<string> {
    const { id } = await this.sessions.insert(userId)
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(AUDIENCE)
      .setJti(id)
      .sign(this.key)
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
}
