import { Injectable } from '@nestjs/common'
import { and, eq, gt, lt } from 'drizzle-orm'
import { Database } from '@/database/database'
import type { ProviderProfile } from '@/sign-in/sign-in-providers'
import {
  identities,
  type Identity,
  type SignInGrant,
  signInGrants,
  type SignInVisit,
  signInVisits,
} from './providers.table'

@Injectable()
export class ProvidersRepository {
  constructor(private readonly database: Database) {}

  async addVisit(visit: SignInVisit): Promise<void> {
    await this.database.orm.insert(signInVisits).values(visit)
  }

  async takeVisit(state: string): Promise<SignInVisit | undefined> {
    const [visit] = await this.database.orm
      .delete(signInVisits)
      .where(and(eq(signInVisits.state, state), gt(signInVisits.expiresAt, new Date())))
      .returning()
    return visit
  }

  async addGrant(grant: SignInGrant): Promise<void> {
    await this.database.orm.insert(signInGrants).values(grant)
  }

  async takeGrant(code: string): Promise<SignInGrant | undefined> {
    const [grant] = await this.database.orm
      .delete(signInGrants)
      .where(and(eq(signInGrants.code, code), gt(signInGrants.expiresAt, new Date())))
      .returning()
    return grant
  }

  async removeExpired(): Promise<void> {
    for (const table of [signInVisits, signInGrants]) {
      await this.database.orm.delete(table).where(lt(table.expiresAt, new Date()))
    }
  }

  async addIdentity(userId: string, { issuer, subject }: ProviderProfile): Promise<void> {
    await this.database.orm.insert(identities).values({ issuer, subject, userId })
  }

  async ownerOf({ issuer, subject }: ProviderProfile): Promise<string | undefined> {
    const [identity] = await this.database.orm
      .select()
      .from(identities)
      .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)))
    return identity?.userId
  }

  identitiesOf(userId: string): Promise<Identity[]> {
    return this.database.orm.select().from(identities).where(eq(identities.userId, userId))
  }
}
