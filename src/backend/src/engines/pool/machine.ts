import { existsSync, readFileSync } from 'node:fs'
import { availableParallelism, totalmem } from 'node:os'

const CONTAINER_QUOTA = '/sys/fs/cgroup/cpu.max'
const KEPT_FOR_SERVER_MB = 400

/** Node 20 counts the cores that it may run on, but not a container's quota of their time. */
export function usableCores(): number {
  const limit = existsSync(CONTAINER_QUOTA) ? readFileSync(CONTAINER_QUOTA, 'utf8') : ''
  const [quota, period] = limit.split(' ').map(Number)
  return Math.min(availableParallelism(), quota && period ? Math.ceil(quota / period) : Infinity)
}

export function usableMemoryMb(): number {
  const bytes = Math.min(totalmem(), process.constrainedMemory() || Infinity)
  return Math.floor((0.8 * bytes) / 1024 ** 2) - KEPT_FOR_SERVER_MB
}
