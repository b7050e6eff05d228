import { Injectable } from '@nestjs/common'
import { eq, inArray } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type NewUser, type UserRow, users } from './users.table'

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async insert(user: NewUser): Promise<UserRow> {
    const [row] = await this.database.orm.insert(users).values(user).returning()
    return row!
  }

  async findBy(field: 'id' | 'email' | 'username', value: string): Promise<UserRow | undefined> {
    const [row] = await this.database.orm.select().from(users).where(eq(users[field], value))
    return row
  }

  async lock(id: string): Promise<UserRow | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(users)
      .where(eq(users.id, id))
      .for('no key update')
    return row
  }

  findAll(ids: string[]): Promise<UserRow[]> {
    return this.database.orm.select().from(users).where(inArray(users.id, ids))
  }

  async remove(id: string): Promise<void> {
    await this.database.orm.delete(users).where(eq(users.id, id))
  }

  async update(id: string, changes: Partial<NewUser>): Promise<void> {
    await this.database.orm
      .update(users)
      .set({ ...changes, id })
      .where(eq(users.id, id))
  }
}
