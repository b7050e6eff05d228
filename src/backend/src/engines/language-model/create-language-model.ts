import { stat } from 'node:fs/promises'
import path from 'node:path'
import * as z from 'zod'
import { Failure } from '@/config/failure'
import { parseEnvironment } from '@/config/environment'
import { SetupError } from '@/config/setup-error'
import type { EngineContext } from '../engine-context'
import type { Model } from '../models/model'
import type { Task } from '../pool/pool'
import { selfPreparing, unavailable, UPKEEP } from '../preparation'
import { type ChatServer, completeOn } from './chat-server'
import type { Complete, Completion, LanguageModel, Prompt } from './language-model'
import type { LlamaSetup } from './llama.worker'

export type LanguageModelJob = {
  /** Its settings are named after it: `WORDING_MODEL`, `WORDING_URL` and `WORDING_API_KEY`. */
  name: 'wording' | 'translation'
  /** The default, whose only file is the GGUF. */
  model: Model
  contextTokens: number
  /** Asks something with a known answer. A model that fails counts as missing. */
  passes(complete: (prompt: Prompt) => Promise<Completion>): Promise<boolean>
}

const notLoaded = (): Promise<never> => Promise.reject(new Failure('No language model is loaded'))

function onServer(
  { log }: EngineContext,
  job: LanguageModelJob,
  server: ChatServer
): LanguageModel {
  const complete = completeOn(server)
  const engine = selfPreparing(job.name, log, async ({ signal }) => {
    const passed = await job
      .passes((prompt) => complete(prompt, { ...UPKEEP, signal }))
      .catch((err: unknown) => log.debug({ err }, 'The known prompt failed'))
    if (passed) return `${server.model ?? 'A model'} on the operator's server`
    const prefix = job.name.toUpperCase()
    throw new SetupError(
      `The server did not answer a known prompt: check ${prefix}_URL, ${prefix}_MODEL and ${prefix}_API_KEY.`
    )
  })
  return { ...engine, complete }
}

function onThisMachine(
  context: EngineContext,
  job: LanguageModelJob,
  file?: string
): LanguageModel {
  const { log, models, pool } = context
  const setting = `${job.name.toUpperCase()}_MODEL`
  let task: Task<Prompt, Completion> | undefined
  const complete: Complete = (prompt, demand) => task?.run(prompt, demand) ?? notLoaded()

  const engine = selfPreparing(job.name, log, async (progress) => {
    const modelPath = file
      ? path.resolve(file)
      : path.join(await models.fetch(job.model, progress), job.model.files[0]?.name ?? '')
    const { size } = await stat(modelPath).catch(() => {
      throw new SetupError(`${setting} names no file: give the path of a GGUF model, or "off".`)
    })
    await task?.close()
    progress.signal.throwIfAborted()
    const maxCores = pool.budget.cores
    task = pool.task<LlamaSetup, Prompt, Completion>({
      entry: 'language-model/llama',
      setup: { modelPath, contextTokens: job.contextTokens, maxCores },
      // The weights, the copy of them that llama.cpp repacks for this processor, and the context.
      memoryMb: Math.round((1.7 * size) / 1e6) + 600,
      maxCores,
      maxProcesses: 1,
    })
    const name = file ? path.basename(file) : job.model.name
    if (await job.passes((prompt) => complete(prompt, UPKEEP))) return name
    await task.close()
    throw new SetupError(
      `${name} answered a known prompt wrongly: set ${setting} to another model.`
    )
  })

  return {
    ...engine,
    complete,
    async close() {
      await engine.close()
      await task?.close()
    },
  }
}

/** A GGUF model in a child process, or the operator's server where its address is set. */
export function createLanguageModel(context: EngineContext, job: LanguageModelJob): LanguageModel {
  const prefix = job.name.toUpperCase()
  const schema = z.object({
    [`${prefix}_URL`]: z.url({ protocol: /^https?$/ }).optional(),
    [`${prefix}_MODEL`]: z.string().optional(),
    [`${prefix}_API_KEY`]: z.string().optional(),
  })
  const given = parseEnvironment(schema, context.environment)
  const [url, model, apiKey] = ['URL', 'MODEL', 'API_KEY'].map((name) => given[`${prefix}_${name}`])

  if (model === 'off') return { ...unavailable(`${prefix}_MODEL is off.`), complete: notLoaded }
  return url ? onServer(context, job, { url, model, apiKey }) : onThisMachine(context, job, model)
}
