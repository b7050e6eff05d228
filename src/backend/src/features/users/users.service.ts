import {
  type Preferences,
  type SignIn,
  type SignUp,
  type User,
  userSchema,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import argon2 from 'argon2'
import { brokenConstraint } from '@/database/database'
import { Refusal } from '@/http/refusal'
import { UserEvents } from '@/realtime/user-events'
import { UsersRepository } from './users.repository'
import type { UserRow } from './users.table'

/** OWASP's recommended Argon2id cost. */
const HASH_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 }

const toUser = (row: UserRow): User =>
  userSchema.parse({ ...row, createdAt: row.createdAt.toISOString() })

@Injectable()
export class UsersService {
  constructor(
    private readonly users: UsersRepository,
    private readonly userEvents: UserEvents
  ) {}

  async create({ password, ...profile }: SignUp): Promise<User> {
    const passwordHash = await argon2.hash(password, HASH_COST)
    try {
      return toUser(await this.users.insert({ ...profile, passwordHash }))
    } catch (error) {
      const constraint = brokenConstraint(error)
      if (constraint === 'users_email_unique') throw new Refusal('email_taken')
      if (constraint === 'users_username_unique') throw new Refusal('username_taken')
      throw error
    }
  }

  async get(id: string): Promise<User> {
    const row = await this.users.findBy('id', id)
    if (!row) throw new Refusal('not_found')
    return toUser(row)
  }

  async getByCredentials({ email, password }: SignIn): Promise<User> {
    const row = await this.users.findBy('email', email)
    // An unknown address costs a hash too, so that timing does not tell who has an account.
    if (!row?.passwordHash) await argon2.hash(password, HASH_COST)
    else if (await argon2.verify(row.passwordHash, password)) return toUser(row)
    throw new Refusal('wrong_credentials')
  }

  async changePreferences(id: string, changes: Partial<Preferences>): Promise<User> {
    await this.users.update(id, changes)
    await this.userEvents.markStale(id, 'user')
    return this.get(id)
  }
}
