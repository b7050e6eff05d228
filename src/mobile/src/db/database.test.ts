import loadSqlite from '@sqlite.org/sqlite-wasm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { expect, test } from 'vitest'
import { Database } from './database'
import { readFact, writeFact } from './facts'
import { facts } from './facts.table'
import statements from './migrations/statements.json'

async function connect() {
  const sqlite = new (await loadSqlite()).oo1.DB(':memory:')
  const query = async (sql, params) =>
    sqlite.selectArrays(sql, params.length > 0 ? params : undefined)
  return { query, close: async () => {} }
}

test('the bundled statements are those of the migration files', () => {
  const files = readMigrationFiles({ migrationsFolder: `${import.meta.dirname}/migrations` })
  expect(statements).toEqual(files.map(({ sql }) => sql))
})

test('a database opens again with what it held', async () => {
  const connection = await connect()
  await (await Database.open(connection)).write(({ sql }) => writeFact(sql, 'name', 'value'))
  expect(await (await Database.open(connection)).read((sql) => readFact(sql, 'name'))).toBe('value')
})

test('a failed write leaves no trace, harms no other, and keeps its text out of the error', async () => {
  const database = await Database.open(await connect())
  const followedUp = []
  const insert = (...names) =>
    database.write(async ({ sql, afterCommit }) => {
      afterCommit(() => followedUp.push(...names))
      for (const name of names) await sql.insert(facts).values({ name, value: 'private words' })
    })
  const [failed] = await Promise.allSettled([insert('twice', 'twice'), insert('once')])
  expect(failed.reason.message).toContain('UNIQUE constraint failed')
  expect(failed.reason.message).not.toContain('private words')
  expect(followedUp).toEqual(['once'])
  expect(await database.read((sql) => sql.select().from(facts))).toMatchObject([{ name: 'once' }])
})
