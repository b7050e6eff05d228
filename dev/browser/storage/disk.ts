import { type Remote, wrap } from 'comlink'
import type { DiskWorker } from './disk.worker'

export type Disk = Remote<DiskWorker>

/** The phone's storage lives in a worker, since only there can a browser write a file in place. */
export function connectDisk(): Disk {
  return wrap(new Worker(new URL('./disk.worker.ts', import.meta.url), { type: 'module' }))
}
