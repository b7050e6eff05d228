import path from 'node:path'
import envPaths from 'env-paths'
import * as z from 'zod'
import { type Environment, parseEnvironment } from '@/config/environment'
import type { Log } from '@/config/log'
import { ModelStore } from './models/model-store'
import { usableCores, usableMemoryMb } from './pool/machine'
import { Pool } from './pool/pool'

/** What the engines of one server process share. */
export type EngineContext = { environment: Environment; log: Log; models: ModelStore; pool: Pool }

const environmentSchema = z.object({
  MODELS_DIR: z
    .string()
    .default(() => path.join(envPaths('hearleaf', { suffix: '' }).cache, 'models')),
  HF_ENDPOINT: z.url({ protocol: /^https?$/ }).default('https://huggingface.co'),
  ENGINE_CORES: z.coerce.number().int().min(1).default(usableCores),
  ENGINE_MEMORY_MB: z.coerce.number().int().min(1).default(usableMemoryMb),
})

export function createEngineContext(environment: Environment, log: Log): EngineContext {
  const given = parseEnvironment(environmentSchema, environment)
  return {
    environment,
    log,
    models: new ModelStore(path.resolve(given.MODELS_DIR), given.HF_ENDPOINT.replace(/\/+$/, '')),
    pool: new Pool({ cores: given.ENGINE_CORES, memoryMb: given.ENGINE_MEMORY_MB }, log),
  }
}
