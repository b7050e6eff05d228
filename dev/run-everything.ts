import { exec } from 'node:child_process'
import { promisify } from 'node:util'
import type { Environment } from '@hearleaf/backend/src/config/environment'
import type { Log } from '@hearleaf/backend/src/config/log'
import { SetupError } from '@hearleaf/backend/src/config/setup-error'
import type { Engines } from '@hearleaf/backend/src/engines/engines'
import { runUntilStopped } from '@hearleaf/backend/src/run-until-stopped'
import { serveBrowserApp } from './browser/serve'
import { appPort, startDevServer } from './server/dev-server'

/** Starts the server with these engines, the viewer, and the app for a browser. */
export async function runEverything(
  createEngines: (environment: Environment, log: Log) => Engines
): Promise<void> {
  await promisify(exec)('npm run build -w src/frontend', {
    env: { ...process.env, NODE_ENV: 'production' },
  })
  const server = await startDevServer(createEngines)
  const port = appPort()
  const app = await serveBrowserApp({ apiUrl: server.url, port }).catch(({ message }: Error) => {
    throw new SetupError(`Cannot serve the app (${message}): set APP_PORT to a free port.`)
  })
  console.log(`\nHearleaf is running. Open ${app.url} in Chromium.\n`)
  runUntilStopped(() => Promise.all([app.close(), server.stop()]))
}
