import {
  idSchema,
  type PasswordChange,
  type PasswordReset,
  RESET_CODE,
  type SignedIn,
} from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { addMinutes } from 'date-fns/addMinutes'
import * as z from 'zod'
import { Signer } from '@/config/signer'
import { Database } from '@/database/database'
import { AttemptsService, emailLimits } from '@/features/attempts/attempts.service'
import { drawCode } from '@/features/attempts/draw-code'
import { UsersService } from '@/features/users/users.service'
import type { Session } from '@/http/access'
import { Refusal } from '@/http/refusal'
import { type Job, Jobs } from '@/jobs/jobs'
import { Mailer } from '@/mail/mailer'
import { SessionsService } from '../sessions.service'
import { ResetCodesRepository } from './reset-codes.repository'
import { resetMail } from './reset-mail'

const MAIL_RESET_CODE: Job<{ userId?: string }> = {
  name: 'mail-reset-code',
  payload: z.object({ userId: idSchema.optional() }),
  maxAttempts: 7,
}

const MOST_MAILS = 3
const MOST_WRONG_PASSWORDS = 10

@Injectable()
export class PasswordsService implements OnModuleInit {
  constructor(
    private readonly codes: ResetCodesRepository,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
    private readonly mailer: Mailer,
    private readonly jobs: Jobs,
    private readonly database: Database,
    private readonly signer: Signer
  ) {}

  onModuleInit(): void {
    this.jobs.handle(MAIL_RESET_CODE, ({ userId }) => this.mailCode(userId))
  }

  withProof(userId: string, password: string, work: () => Promise<void>): Promise<void> {
    return this.attempts.limitFailures({ [`password of ${userId}`]: MOST_WRONG_PASSWORDS }, () =>
      this.users.withPassword('id', userId, password, work)
    )
  }

  change({ id, userId }: Session, { password, newPassword }: PasswordChange): Promise<void> {
    return this.withProof(userId, password, async () => {
      await this.users.setPassword(userId, newPassword)
      await this.sessions.endAllOf(userId, { except: id })
    })
  }

  /** An unknown address gets a job too, so that neither the answer nor its timing tells. */
  async requestReset(email: string, address: string): Promise<void> {
    if (!this.mailer.isAvailable) throw new Refusal('unavailable', 'This server sends no mail.')
    await this.attempts.count(emailLimits('reset mail', email, address, MOST_MAILS))
    const userId = (await this.users.findBy('email', email))?.id
    await this.jobs.add(MAIL_RESET_CODE, { userId }, { key: this.digestOf(email) })
  }

  reset({ email, code, newPassword }: PasswordReset, address: string): Promise<SignedIn> {
    return this.attempts.limitFailures(emailLimits('reset', email, address), () =>
      this.database.transaction(async () => {
        const userId = (await this.codes.take(this.digestOf(email, code)))?.userId
        if (!userId) throw new Refusal('reset_code_wrong')
        await this.users.setPassword(userId, newPassword)
        await this.sessions.endAllOf(userId)
        return this.sessions.admit(await this.users.get(userId))
      })
    )
  }

  private async mailCode(userId?: string): Promise<void> {
    const user = userId && (await this.users.findBy('id', userId))
    if (!user) return
    const code = drawCode(RESET_CODE.length)
    await this.codes.save({
      userId,
      digest: this.digestOf(user.email, code),
      expiresAt: addMinutes(new Date(), RESET_CODE.minutes),
    })
    await this.mailer.send(resetMail(user.email, user.uiLang, code))
  }

  private digestOf(email: string, code = ''): string {
    return this.signer.digestOf(`reset code of ${email} ${code}`)
  }
}
