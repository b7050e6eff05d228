import assert from 'node:assert/strict'
import { spawn, spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { healthSchema } from '@hearleaf/contracts'
import { ApiClient } from '../server/api-client'
import { devDatabaseUrl } from '../server/database'
import { reservePort } from '../server/reserve-port'
import { createScratchDatabase } from '../server/scratch-database'

export const ONLY_SPEECH = {
  WORDING_MODEL: 'off',
  TRANSLATION_MODEL: 'off',
  COMPACT_TRANSLATOR: 'off',
  PREMIUM_VOICE: 'off',
  MY_VOICE: 'off',
}

export async function waitForSpeech(
  client: ApiClient,
  server: { exitCode: number | null }
): Promise<void> {
  while (server.exitCode === null) {
    const answer = await client.get('/health').catch(() => null)
    const speech = answer && healthSchema.parse(answer.body).engines.speech
    if (speech?.state === 'ready') return
    if (speech?.state === 'unavailable') throw new Error(speech.detail)
    await sleep(250)
  }
  throw new Error('The server did not start')
}

export function checkSecretIsNeeded(release: string): void {
  const env = { ...process.env, DATABASE_URL: devDatabaseUrl(), SESSION_SECRET: '' }
  const { status, stderr } = spawnSync('npm', ['start'], {
    cwd: release,
    env,
    encoding: 'utf8',
    timeout: 60_000,
  })
  assert.equal(status, 1)
  assert.match(stderr, /SESSION_SECRET/)
}

/** Runs `npm start` on a database of its own for as long as `use` takes. */
export async function whileServing(
  release: string,
  use: (stranger: ApiClient) => Promise<void>
): Promise<void> {
  const database = await createScratchDatabase()
  const port = await reservePort()
  const server = spawn('npm', ['start', '--silent'], {
    cwd: release,
    // In a group of its own, since npm's shell does not pass a signal on.
    detached: true,
    env: {
      ...process.env,
      ...ONLY_SPEECH,
      DATABASE_URL: database.url,
      SESSION_SECRET: randomUUID(),
      HOST: '127.0.0.1',
      PORT: String(port),
      MEDIA_DIR: path.join(release, 'media'),
      LOG_LEVEL: 'error',
    },
  })
  for (const output of [server.stdout, server.stderr]) output.pipe(process.stderr)
  const closed = once(server, 'close')
  const stop = (): unknown => server.exitCode === null && process.kill(-server.pid!)
  process.once('SIGINT', stop)
  try {
    const stranger = new ApiClient(`http://127.0.0.1:${port}`)
    await waitForSpeech(stranger, server)
    await use(stranger)
  } finally {
    stop()
    await closed
    await database.drop()
  }
}
