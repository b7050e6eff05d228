import type { Logger } from 'pino'
import type { Engines } from '@/engines/engines'
import type { MediaStore } from '@/media/media-store'

/** All that the server takes from its entry point, besides settings. */
export type Adapters = {
  log: Logger
  engines: Engines
  media: MediaStore
}
