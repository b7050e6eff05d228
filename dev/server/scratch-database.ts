import { createHash, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { packagePath } from '@hearleaf/backend/src/config/package-path'
import { migrateDatabase } from '@hearleaf/backend/src/database/migrate'
import { administer, siblingDatabaseUrl } from './database'

export type ScratchDatabase = { url: string; drop(): Promise<unknown> }

/** A new, migrated database for one test or benchmark, cloned from a template that is made once. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const journal = await readFile(packagePath('@hearleaf/backend', 'migrations/meta/_journal.json'))
  const template = `hearleaf_template_${createHash('sha256').update(journal).digest('hex').slice(0, 12)}`
  const name = `hearleaf_scratch_${randomUUID().slice(0, 8)}`
  await administer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template])
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      template,
    ])
    if (!rowCount) {
      // It takes the template's name only once it is whole.
      await client.query(`create database ${name}`)
      await migrateDatabase(siblingDatabaseUrl(name))
      await client.query(`alter database ${name} rename to ${template}`)
    }
    await client.query(`create database ${name} template ${template}`)
  })
  return {
    url: siblingDatabaseUrl(name),
    drop: () => administer((client) => client.query(`drop database ${name} with (force)`)),
  }
}
