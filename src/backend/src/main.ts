import { createLog } from '@/config/log'
import { readSettings } from '@/config/settings'
import { exitOnSetupError } from '@/config/setup-error'
import { createEngines } from '@/engines/create-engines'
import { startFinder } from '@/features/formatting/finder'
import { createMailer } from '@/mail/mailer'
import { createMediaStore } from '@/media/create-media-store'
import { requireFfmpeg } from '@/media/ffmpeg'
import { runUntilStopped } from '@/run-until-stopped'
import { startServer } from '@/server'
import { createSignInProviders } from '@/sign-in/openid-provider'
import { createStores } from '@/stores/create-stores'

async function main(): Promise<void> {
  const settings = readSettings(process.env)
  await requireFfmpeg()
  const log = createLog(settings.logLevel)
  // Node would print the error whole, and it can quote a user's words.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'The server crashed')
    process.exit(1)
  })
  const server = await startServer(settings, {
    log,
    engines: createEngines(process.env, log),
    finder: startFinder(log),
    media: await createMediaStore(process.env),
    mailer: createMailer(process.env),
    stores: await createStores(process.env, settings.publicUrl),
    signInProviders: createSignInProviders(process.env),
  })
  log.info({ role: settings.role, port: settings.port }, 'Hearleaf has started')
  runUntilStopped(server.stop)
}

await main().catch(exitOnSetupError)
