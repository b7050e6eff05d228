import { createLog } from '@/config/log'
import { readSettings } from '@/config/settings'
import { exitOnSetupError } from '@/config/setup-error'
import { createEngines } from '@/engines/create-engines'
import { createMediaStore } from '@/media/create-media-store'
import { requireFfmpeg } from '@/media/ffmpeg'
import { runUntilStopped } from '@/run-until-stopped'
import { startServer } from '@/server'

async function main(): Promise<void> {
  const settings = readSettings(process.env)
  await requireFfmpeg()
  const log = createLog(settings.logLevel)
  const server = await startServer(settings, {
    log,
    engines: createEngines(process.env, log),
    media: await createMediaStore(process.env),
  })
  log.info({ role: settings.role, port: settings.port }, 'Hearleaf has started')
  runUntilStopped(server.stop)
}

await main().catch(exitOnSetupError)
