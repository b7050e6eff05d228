import { afterAll } from 'vitest'
import { ScratchServer } from '../../dev/server/scratch-server'

/** A server for the whole test file: `const server = await serverForFile()`. */
export async function serverForFile(options = {}) {
  const server = await ScratchServer.start({
    ...options,
    environment: { LOG_LEVEL: 'debug', ...options.environment },
  })
  afterAll(() => server.stop())
  return server
}
