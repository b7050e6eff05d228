// A phone has no migrations folder to read, and JSON is what every bundler imports unaided.
import { writeFileSync } from 'node:fs'
import { readMigrationFiles } from 'drizzle-orm/migrator'

const migrationsFolder = 'src/db/migrations'
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql)
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`)
