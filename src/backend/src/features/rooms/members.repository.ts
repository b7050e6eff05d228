import type { Lang } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, eq, inArray, lt, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type Member, roomMembers as members, type RoomRow } from './rooms.table'

export const IS_ABSENT = lt(members.seenAt, sql`now() - interval '15 minutes'`)

@Injectable()
export class MembersRepository {
  constructor(private readonly database: Database) {}

  async find(id: string): Promise<Member | undefined> {
    const [member] = await this.database.orm.select().from(members).where(eq(members.id, id))
    return member
  }

  of(roomId: string): Promise<Member[]> {
    return this.database.orm.select().from(members).where(eq(members.roomId, roomId))
  }

  seatsOf(userId: string): Promise<Member[]> {
    return this.database.orm.select().from(members).where(eq(members.userId, userId))
  }

  count(roomId: string): Promise<number> {
    return this.database.orm.$count(members, eq(members.roomId, roomId))
  }

  async languagesOf(roomId: string): Promise<Lang[]> {
    const rows = await this.database.orm
      .selectDistinct({ lang: members.listenLang })
      .from(members)
      .where(eq(members.roomId, roomId))
    return rows.map(({ lang }) => lang)
  }

  /** With the id of an earlier seat, that seat takes the new name and language. */
  async seat(member: typeof members.$inferInsert): Promise<Member> {
    const { displayName, listenLang } = member
    const [row] = await this.database.orm
      .insert(members)
      .values(member)
      .onConflictDoUpdate({
        target: members.id,
        set: { displayName, listenLang, seenAt: sql`now()` },
      })
      .returning()
    return row!
  }

  /** It passes over locked rows, since waiting for several could deadlock with a deletion. */
  async markSeen(ids: string[]): Promise<void> {
    const { orm } = this.database
    const free = orm
      .select({ id: members.id })
      .from(members)
      .where(inArray(members.id, ids))
      .for('update', { skipLocked: true })
    await orm
      .update(members)
      .set({ seenAt: sql`now()` })
      .where(inArray(members.id, free))
  }

  async remove(id: string): Promise<void> {
    await this.database.orm.delete(members).where(eq(members.id, id))
  }

  async longestAbsentFrom({ id, hostId }: RoomRow): Promise<Member | undefined> {
    const [member] = await this.database.orm
      .select()
      .from(members)
      .where(
        and(eq(members.roomId, id), sql`${members.userId} is distinct from ${hostId}`, IS_ABSENT)
      )
      .orderBy(members.seenAt)
      .limit(1)
    return member
  }
}
