import { eq } from 'drizzle-orm'
import type { Sql } from './database'
import { facts } from './facts.table'

export async function readFact(sql: Sql, name: string): Promise<string | undefined> {
  const [fact] = await sql.select().from(facts).where(eq(facts.name, name))
  return fact?.value
}

export async function writeFact(sql: Sql, name: string, value: string): Promise<void> {
  await sql
    .insert(facts)
    .values({ name, value })
    .onConflictDoUpdate({ target: facts.name, set: { value } })
}
