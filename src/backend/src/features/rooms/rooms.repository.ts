import { Injectable } from '@nestjs/common'
import { and, desc, eq, getTableColumns, isNull, lt, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { IS_ABSENT } from './members.repository'
import { roomMembers, type RoomRow, rooms } from './rooms.table'

@Injectable()
export class RoomsRepository {
  constructor(private readonly database: Database) {}

  async findBy(field: 'id' | 'code', value: string): Promise<RoomRow | undefined> {
    const [room] = await this.database.orm.select().from(rooms).where(eq(rooms[field], value))
    return room
  }

  async lock(id: string): Promise<RoomRow | undefined> {
    const [room] = await this.database.orm
      .select()
      .from(rooms)
      .where(eq(rooms.id, id))
      .for('no key update')
    return room
  }

  hostedBy(userId: string): Promise<RoomRow[]> {
    return this.database.orm
      .select()
      .from(rooms)
      .where(eq(rooms.hostId, userId))
      .orderBy(desc(rooms.createdAt))
  }

  /** Gives undefined where the id or the code is taken. */
  async add(room: typeof rooms.$inferInsert): Promise<RoomRow | undefined> {
    const [row] = await this.database.orm
      .insert(rooms)
      .values(room)
      .onConflictDoNothing()
      .returning()
    return row
  }

  async update(id: string, changes: Partial<RoomRow>): Promise<void> {
    await this.database.orm.update(rooms).set(changes).where(eq(rooms.id, id))
  }

  withAbsentHost(): Promise<RoomRow[]> {
    const isHost = and(eq(roomMembers.roomId, rooms.id), eq(roomMembers.userId, rooms.hostId))
    return this.database.orm
      .select(getTableColumns(rooms))
      .from(rooms)
      .innerJoin(roomMembers, isHost)
      .where(and(isNull(rooms.endedAt), IS_ABSENT))
  }

  /** Until then, its code says that it has ended. */
  async removeLongEnded(): Promise<void> {
    await this.database.orm.delete(rooms).where(lt(rooms.endedAt, sql`now() - interval '7 days'`))
  }
}
