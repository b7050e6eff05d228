import { randomInt } from 'node:crypto'
import {
  emailSchema,
  type ProviderGrant,
  type ProviderSignedIn,
  type ProviderSignIn,
  type User,
  usernameSchema,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Database } from '@/database/database'
import { UsersService } from '@/features/users/users.service'
import { Refusal } from '@/http/refusal'
import type { ProviderProfile } from '@/sign-in/sign-in-providers'
import { SessionsService } from '../sessions.service'
import { ProviderVisitsService } from './provider-visits.service'
import { ProvidersRepository } from './providers.repository'
import type { Identity } from './providers.table'

const PLAIN_USERNAME = 'listener'

@Injectable()
export class IdentitiesService {
  constructor(
    private readonly stored: ProvidersRepository,
    private readonly visits: ProviderVisitsService,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly database: Database
  ) {}

  async signIn(signIn: ProviderSignIn): Promise<ProviderSignedIn> {
    const { profile } = await this.visits.collect(signIn)
    const ownerId = await this.stored.ownerOf(profile)
    const user = await (ownerId ? this.users.get(ownerId) : this.createUser(profile, signIn))
    return { ...(await this.sessions.admit(user)), isNew: !ownerId }
  }

  async requireProof(userId: string, grant: ProviderGrant): Promise<void> {
    const { profile, isProof } = await this.visits.collect(grant)
    if (!isProof) throw new Refusal('provider_failed')
    if ((await this.stored.ownerOf(profile)) !== userId) throw new Refusal('provider_other_account')
  }

  of(userId: string): Promise<Identity[]> {
    return this.stored.identitiesOf(userId)
  }

  /**
   * An address that has an account is refused, never linked. Sign-up does not verify addresses,
   * so that account may be a stranger's, made to lie in wait for this person's notes.
   */
  private async createUser(
    profile: ProviderProfile,
    { nativeLang, uiLang }: ProviderSignIn
  ): Promise<User> {
    const { data: email } = emailSchema.safeParse(profile.email)
    // Normalising can turn the address that was verified into somebody else's.
    const isLookAlike = profile.email !== profile.email?.normalize('NFKC')
    if (!email || isLookAlike) throw new Refusal('provider_email_unverified')
    const username = await this.freeUsername((profile.name ?? email).replace(/@.*/, ''))
    return this.database.transaction(async () => {
      const user = await this.users.create({ email, username, password: null, nativeLang, uiLang })
      await this.stored.addIdentity(user.id, profile)
      return user
    })
  }

  private async freeUsername(wish: string): Promise<string> {
    const username = usernameSchema.catch(PLAIN_USERNAME).parse(wish)
    const isTaken = await this.users.findBy('username', username)
    return isTaken ? this.freeUsername(`${username}${randomInt(100)}`) : username
  }
}
