import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import { Client } from 'pg'
import { packagePath } from '@/config/package-path'
import { SetupError } from '@/config/setup-error'
import { connectionTo } from './database'

export async function connectOrExplain(url: string): Promise<Client> {
  const client = new Client(connectionTo(url))
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME.`,
      { cause }
    )
  })
  return client
}

export async function migrateDatabase(url: string): Promise<void> {
  const client = await connectOrExplain(url)
  try {
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('hearleaf migrations'))`)
    await migrate(drizzle(client), {
      migrationsFolder: packagePath('@hearleaf/backend', 'migrations'),
    })
    await runMigrations({ connectionString: url, logger: new Logger(() => () => {}) })
  } finally {
    await client.end()
  }
}
