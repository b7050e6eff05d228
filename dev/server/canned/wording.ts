import type { WordingEngine } from '@hearleaf/backend/src/engines/wording/wording-engine'
import { alwaysReady } from './ready'

export function createCannedWording(): WordingEngine {
  return { ...alwaysReady, status: () => ({ state: 'unavailable', detail: 'canned' }) }
}
