import { SetupError } from '@hearleaf/backend/src/config/setup-error'
import { connectOrExplain } from '@hearleaf/backend/src/database/migrate'
import { type Client, DatabaseError, escapeIdentifier } from 'pg'

const NO_SUCH_DATABASE = '3D000'

export const devDatabaseUrl = (): string =>
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/hearleaf'

/** The address of another database on the same PostgreSQL server. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(devDatabaseUrl())
  url.pathname = name
  return url.href
}

export async function administer<T>(work: (client: Client) => Promise<T>): Promise<T> {
  const client = await connectOrExplain(siblingDatabaseUrl('postgres'))
  return work(client).finally(() => client.end())
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await (await connectOrExplain(devDatabaseUrl())).end()
  } catch (error) {
    const cause = error instanceof SetupError && error.cause
    if (!(cause instanceof DatabaseError) || cause.code !== NO_SUCH_DATABASE) throw error
    const name = decodeURIComponent(new URL(devDatabaseUrl()).pathname.slice(1))
    await administer((client) => client.query(`create database ${escapeIdentifier(name)}`)).catch(
      ({ message }: Error) => {
        throw new SetupError(
          `Cannot create the database "${name}" (${message}): create it, or set DATABASE_URL to one that exists.`
        )
      }
    )
  }
}
