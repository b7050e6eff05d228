import type { Capabilities } from '@hearleaf/contracts'
import type { Engine } from '../engine'

export type SpeechEngine = Engine & {
  languages(): Capabilities['speech']
}
