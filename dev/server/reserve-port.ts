import { randomInt } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import getPort from 'get-port'

const HOST = '127.0.0.1'

/**
 * A port that stays this process's, also while nothing listens on it. It lies below those that the
 * system hands out, and the UDP port of the same number tells other test processes that it is taken.
 */
export async function reservePort(): Promise<number> {
  const port = randomInt(20_000, 32_000)
  const claim = createSocket('udp4').bind(port, HOST).unref()
  const isClaimed = await once(claim, 'listening').catch(() => false)
  if (isClaimed && (await getPort({ port, host: HOST })) === port) return port
  claim.close()
  return reservePort()
}
