import { readAnswer } from '@hearleaf/backend/src/engines/wording/answer-form'
import type { Demand } from '@hearleaf/backend/src/engines/engine'
import type {
  WordingEngine,
  WordingRequest,
} from '@hearleaf/backend/src/engines/wording/wording-engine'
import { alwaysReady } from './ready'

/** Gives the text that a model would, such as "line: Ship it." or "actions:\n- Call Ana". */
export type WordingScript = (request: WordingRequest, demand: Demand) => string | Promise<string>

/** Without a script there is no wording model, so notes stay in the speakers' own words. */
export function createCannedWording(script?: WordingScript): WordingEngine {
  return {
    ...alwaysReady,
    status: () => ({ state: script ? 'ready' : 'unavailable', detail: 'canned' }),
    async write(request, demand) {
      const text = (await script?.(request, demand)) ?? ''
      return readAnswer({ text, cutOff: false }, request.lists)
    },
  }
}
