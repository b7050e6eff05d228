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
  const { COMPACT_TRANSLATOR: size } = parseEnvironment(environmentSchema, context.environment)
  const full = createFullTranslator(context)
  let compact: TranslationEngine | undefined
  let prepared: Promise<void> | undefined
  let isClosed = false

  async function prepareCompact(flanSize: keyof typeof FLAN_T5): Promise<boolean> {
    await compact?.close()
    if (isClosed) return false
    compact = createCompactTranslator(context, FLAN_T5[flanSize])
    await compact.prepare()
    return compact.status().state === 'ready'
  }

  async function prepare(): Promise<void> {
    await full.prepare()
    if (size === 'off') return
    if (size) await prepareCompact(size)
    // Beside the full translator it only takes drafts, which are worth no large download.
    else if (full.status().state === 'ready' || !(await prepareCompact('large'))) {
      await prepareCompact('base')
    }
  }

  return {
    status: () => statusOf(full.status(), compact?.status()),
    prepare: () => (prepared ??= prepare()),
    pairs: () => [...full.pairs(), ...(compact?.pairs() ?? [])],
    translate: (request, demand) =>
      (request.quality === 'basic' && compact ? compact : full).translate(request, demand),
    async close() {
      isClosed = true
      await Promise.all([full.close(), compact?.close()])
    },
  }
}
