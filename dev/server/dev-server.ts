import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import type { Environment } from '@hearleaf/backend/src/config/environment'
import { createLog, type Log } from '@hearleaf/backend/src/config/log'
import { readSettings } from '@hearleaf/backend/src/config/settings'
import type { Engines } from '@hearleaf/backend/src/engines/engines'
import { startFinder } from '@hearleaf/backend/src/features/formatting/finder'
import type { Mail } from '@hearleaf/backend/src/mail/mailer'
import { createMediaStore } from '@hearleaf/backend/src/media/create-media-store'
import { requireFfmpeg } from '@hearleaf/backend/src/media/ffmpeg'
import { startServer } from '@hearleaf/backend/src/server'
import pretty from 'pino-pretty'
import { createDevDatabaseIfMissing, devDatabaseUrl } from './database'
import { startMailCatcher } from './mail-catcher'
import { seedLogins } from './seed-logins'
import { startTestProvider } from './test-provider'
import { testStore } from './test-store'

/** Each checkout makes its own secret, so that none is ever published. */
function ownSecret(): string {
  const file = path.join(import.meta.dirname, '../../.data/session-secret')
  mkdirSync(path.dirname(file), { recursive: true })
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 })
  return readFileSync(file, 'utf8')
}

export const appPort = (): number => Number(process.env.APP_PORT || 5173)

const printMail = ({ to, subject, text }: Mail): void =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`)

export async function startDevServer(
  createEngines: (environment: Environment, log: Log) => Engines
): Promise<{ url: string; stop(): Promise<void> }> {
  // The test logins are public, so only this machine reaches the server unless HOST says otherwise.
  const settings = readSettings({
    HOST: '127.0.0.1',
    SESSION_SECRET: ownSecret(),
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
  })
  await requireFfmpeg()
  await createDevDatabaseIfMissing()
  const log = createLog(
    settings.logLevel,
    pretty({ ignore: 'pid,hostname', singleLine: true, sync: true })
  )
  const catcher = await startMailCatcher(printMail)
  const testId = await startTestProvider(settings.publicUrl)
  const server = await startServer(settings, {
    log,
    engines: createEngines(process.env, log),
    finder: startFinder(log),
    media: await createMediaStore(process.env),
    mailer: catcher.mailer,
    stores: { apple: testStore },
    signInProviders: {
      all: [testId.provider],
      appLink: `http://localhost:${appPort()}/signed-in.html`,
    },
  })
  await seedLogins(server.app)
  return {
    url: `http://127.0.0.1:${settings.port}`,
    async stop() {
      await server.stop()
      await catcher.close()
      testId.close()
    },
  }
}
