import { Injectable } from '@nestjs/common'
import { and, eq, gt } from 'drizzle-orm'
import { Database } from '@/database/database'
import { myVoices, type StoredPrompt, type StoredVoice, voicePrompts } from './my-voice.table'

@Injectable()
export class MyVoiceRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string): Promise<StoredVoice | undefined> {
    const { orm } = this.database
    const [voice] = await orm.select().from(myVoices).where(eq(myVoices.userId, userId))
    return voice
  }

  async save(voice: StoredVoice): Promise<void> {
    await this.database.orm
      .insert(myVoices)
      .values(voice)
      .onConflictDoUpdate({ target: myVoices.userId, set: voice })
  }

  async remove(userId: string): Promise<void> {
    await this.database.orm.delete(myVoices).where(eq(myVoices.userId, userId))
  }

  async findOpenPrompt(userId: string): Promise<StoredPrompt | undefined> {
    const [prompt] = await this.database.orm
      .select()
      .from(voicePrompts)
      .where(and(eq(voicePrompts.userId, userId), gt(voicePrompts.expiresAt, new Date())))
    return prompt
  }

  async savePrompt(prompt: StoredPrompt): Promise<void> {
    await this.database.orm
      .insert(voicePrompts)
      .values(prompt)
      .onConflictDoUpdate({ target: voicePrompts.userId, set: prompt })
  }

  /** Gives whether there was one. */
  async removePrompt(userId: string): Promise<boolean> {
    const { orm } = this.database
    const { rowCount } = await orm.delete(voicePrompts).where(eq(voicePrompts.userId, userId))
    return rowCount === 1
  }
}
