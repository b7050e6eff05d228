import { type Preferences, type SignUp, type User, userSchema } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import argon2 from 'argon2'
import { Database, databaseErrorOf } from '@/database/database'
import { Refusal } from '@/http/refusal'
import { UserEvents } from '@/realtime/user-events'
import { UsersRepository } from './users.repository'
import type { UserRow } from './users.table'

/** OWASP's recommended Argon2id cost. */
const HASH_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 }

async function matches(password: string, hash: string | null | undefined): Promise<boolean> {
  if (hash) return argon2.verify(hash, password)
  // An unknown address costs a hash too, so that timing does not tell who has an account.
  await argon2.hash(password, HASH_COST)
  return false
}

const toUser = (row: UserRow): User =>
  userSchema.parse({
    ...row,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt.toISOString(),
  })

type NewAccount = Omit<SignUp, 'password'> & { password: string | null }
type RemovalHook = (userId: string) => Promise<unknown>

@Injectable()
export class UsersService {
  private readonly removalHooks: RemovalHook[] = []

  constructor(
    private readonly users: UsersRepository,
    private readonly database: Database,
    private readonly userEvents: UserEvents
  ) {}

  async create({ password, ...profile }: NewAccount): Promise<User> {
    const passwordHash = password === null ? null : await argon2.hash(password, HASH_COST)
    try {
      return toUser(await this.users.insert({ ...profile, passwordHash }))
    } catch (error) {
      const constraint = databaseErrorOf(error)?.constraint
      if (constraint === 'users_email_unique') throw new Refusal('email_taken')
      if (constraint === 'users_username_unique') throw new Refusal('username_taken')
      throw error
    }
  }

  async get(id: string): Promise<User> {
    const user = await this.findBy('id', id)
    if (!user) throw new Refusal('not_found')
    return user
  }

  async getMany(ids: string[]): Promise<User[]> {
    return (await this.users.findAll(ids)).map(toUser)
  }

  async findBy(field: 'id' | 'email' | 'username', value: string): Promise<User | undefined> {
    const row = await this.users.findBy(field, value)
    return row && toUser(row)
  }

  /**
   * Runs `work` in a transaction during which this is the account's password. Checking takes a
   * while, and whoever knew the old one must not slip in behind a reset.
   */
  async withPassword<T>(
    field: 'id' | 'email',
    value: string,
    password: string,
    work: (user: User) => Promise<T>
  ): Promise<T> {
    const wrong = field === 'email' ? 'wrong_credentials' : 'wrong_password'
    const checked = await this.users.findBy(field, value)
    if (!(await matches(password, checked?.passwordHash)) || !checked) throw new Refusal(wrong)
    return this.database.transaction(async () => {
      const row = await this.users.lock(checked.id)
      if (row?.passwordHash !== checked.passwordHash) throw new Refusal(wrong)
      return work(toUser(row))
    })
  }

  async changePreferences(id: string, changes: Partial<Preferences>): Promise<User> {
    await this.users.update(id, changes)
    await this.userEvents.markStale(id, 'user')
    return this.get(id)
  }

  async setPassword(id: string, password: string): Promise<void> {
    await this.users.update(id, { passwordHash: await argon2.hash(password, HASH_COST) })
  }

  /** Call in `onModuleInit`. The hook runs in the deleting transaction, while the rows are there. */
  beforeRemoval(hook: RemovalHook): void {
    this.removalHooks.push(hook)
  }

  /** Every other row of the account goes with this one. Call inside a transaction. */
  async remove(id: string): Promise<void> {
    for (const hook of this.removalHooks) await hook(id)
    await this.users.remove(id)
  }
}
