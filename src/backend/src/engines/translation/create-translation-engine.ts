import type { EngineStatus } from '@hearleaf/contracts'
import * as z from 'zod'
import { parseEnvironment } from '@/config/environment'
import type { EngineContext } from '../engine-context'
import { FLAN_T5 } from '../models/catalogue/translation'
import { createCompactTranslator } from './compact/create-compact-translator'
import { createFullTranslator } from './create-full-translator'
import type { TranslationEngine } from './translation-engine'

const environmentSchema = z.object({
  COMPACT_TRANSLATOR: z.enum(['large', 'base', 'off']).optional(),
})

function statusOf(full: EngineStatus, compact?: EngineStatus): EngineStatus {
  if (!compact || full.state !== 'unavailable') return full
  if (compact.state !== 'ready') return compact
  return { state: 'ready', detail: `Basic translation only, by ${compact.detail}. ${full.detail}` }
}

/** The full translator where it is ready, and the compact one for quick drafts or in its place. */
export function createTranslationEngine(context: EngineContext): TranslationEngine {
  const given = parseEnvironment(environmentSchema, context.environment)
  const full = createFullTranslator(context)
  let compact: TranslationEngine | undefined
  let isClosed = false

  return {
    status: () => statusOf(full.status(), compact?.status()),
    async prepare() {
      await full.prepare()
      // Beside the full translator it only takes drafts, which are worth no large download.
      const size = given.COMPACT_TRANSLATOR ?? (full.status().state === 'ready' ? 'base' : 'large')
      if (isClosed || size === 'off') return
      compact ??= createCompactTranslator(context, FLAN_T5[size])
      await compact.prepare()
    },
    pairs: () => [...full.pairs(), ...(compact?.pairs() ?? [])],
    translate: (request, demand) =>
      (request.quality === 'basic' && compact ? compact : full).translate(request, demand),
    async close() {
      isClosed = true
      await Promise.all([full.close(), compact?.close()])
    },
  }
}
