import path from 'node:path'
import { type Lang, LANGUAGES, SAMPLE_RATE } from '@hearleaf/contracts'
import * as z from 'zod'
import { parseEnvironment } from '@/config/environment'
import { SetupError } from '@/config/setup-error'
import type { Demand } from '../engine'
import type { EngineContext } from '../engine-context'
import { WHISPER_MODELS, WHISPER_SIZES, type WhisperModel } from '../models/catalogue/speech'
import type { Task } from '../pool/pool'
import { type Progress, selfPreparing, UPKEEP } from '../preparation'
import { runningText } from './sentences'
import type { RecognitionCall } from './serve-recognition'
import type { Heard, SpeechEngine, Voice } from './speech-engine'
import { listenOn, type SpeechServer } from './speech-server'
import type { VoiceCall } from './voice-detector.worker'
import { MOST_WINDOWS } from './whisper/config'

/** The folder of a converted model. Any change to the graphs needs a new name. */
const GRAPHS = 'int8-v2'

/** For a window that finds the machine idle. */
const MOST_THREADS = 4

/** Loads a model and shows that it runs. */
const REHEARSAL: RecognitionCall = {
  audio: new Int16Array(SAMPLE_RATE),
  speech: [{ startMs: 0, endMs: 1000 }],
  lang: 'en',
  pass: 'quick',
}

type Recognizers = Record<RecognitionCall['pass'], Task<RecognitionCall, Heard[]>> & {
  capacity: number
  strongLanguages: readonly Lang[]
  getReady(progress: Progress): Promise<string>
}

const localSchema = z.object({
  SPEECH_MODEL: z.enum(WHISPER_SIZES).default('small'),
  SPEECH_DRAFT_MODEL: z.enum(WHISPER_SIZES).default('base'),
})

const serverSchema = z.object({
  SPEECH_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_MODEL: z.string().default('whisper-1'),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_REQUESTS: z.coerce.number().int().min(1).default(4),
})

function onThisMachine({ environment, models, pool }: EngineContext): Recognizers {
  const given = parseEnvironment(localSchema, environment)
  const exact = WHISPER_MODELS[given.SPEECH_MODEL]
  const quick = WHISPER_MODELS[given.SPEECH_DRAFT_MODEL]
  const taskFor = (model: WhisperModel, threads: number): Task<RecognitionCall, Heard[]> =>
    pool.task({
      entry: 'speech/whisper/whisper',
      setup: { folder: path.join(models.folderOf(model), GRAPHS), threads },
      memoryMb: model.memoryMb,
      maxBatch: MOST_WINDOWS,
      staysWarm: true,
    })
  const tasks = {
    exact: taskFor(exact, Math.min(MOST_THREADS, pool.budget.cores)),
    quick: taskFor(quick, 1),
  }

  async function convert(folders: object, { signal }: Progress): Promise<void> {
    const task = pool.task({ entry: 'speech/whisper/convert-whisper', setup: null, memoryMb: 600 })
    await task.run(folders, { ...UPKEEP, signal }).finally(task.close)
  }

  return {
    ...tasks,
    capacity: (MOST_WINDOWS + 1) * pool.budget.cores,
    strongLanguages: exact.strongLanguages,
    async getReady(progress) {
      for (const model of [exact, quick]) {
        await models.derive(model, GRAPHS, progress, (folders) => convert(folders, progress))
      }
      // A failed call waits for this check, so it must not queue behind other work.
      const demand: Demand = { ...UPKEEP, urgency: 'overdueLive', signal: progress.signal }
      await Promise.all(Object.values(tasks).map((task) => task.run(REHEARSAL, demand)))
      return `${exact.name}, with ${quick.name} for drafts`
    },
  }
}

function onServer({ pool }: EngineContext, server: SpeechServer, requests: number): Recognizers {
  const taskOf = (maxProcesses: number): Task<RecognitionCall, Heard[]> =>
    pool.task({
      entry: 'speech/speech-server',
      setup: server,
      memoryMb: 100,
      maxCores: 0,
      maxProcesses,
    })
  return {
    exact: taskOf(requests),
    quick: taskOf(Math.ceil(requests / 2)),
    capacity: 2 * requests,
    strongLanguages: WHISPER_MODELS['large-v3-turbo'].strongLanguages,
    async getReady({ signal }) {
      await listenOn(server, new Float32Array(SAMPLE_RATE), 'en', signal).catch(() => {
        throw new SetupError(
          'The speech server does not answer: check SPEECH_URL, SPEECH_MODEL and SPEECH_API_KEY.'
        )
      })
      return `${server.model} on the operator's server`
    },
  }
}

/** Whisper in child processes, or the operator's server where its address is set. */
export function createSpeechEngine(context: EngineContext): SpeechEngine {
  const { environment, log, pool } = context
  const given = parseEnvironment(serverSchema, environment)
  const { SPEECH_URL: url, SPEECH_MODEL: model, SPEECH_API_KEY: apiKey } = given
  const recognizers = url
    ? onServer(context, { url, model, apiKey }, given.SPEECH_REQUESTS)
    : onThisMachine(context)
  const voice = pool.task<null, VoiceCall, Voice>({
    entry: 'speech/voice-detector',
    setup: null,
    memoryMb: 130,
    maxCores: 0,
    maxProcesses: Math.ceil(pool.budget.cores / 8),
    staysWarm: true,
  })
  const life = selfPreparing('speech', log, async (progress) => {
    await voice.run({ audio: REHEARSAL.audio }, { ...UPKEEP, signal: progress.signal })
    return recognizers.getReady(progress)
  })

  async function recognize(call: RecognitionCall, demand: Demand): Promise<Heard[]> {
    try {
      return await recognizers[call.pass].run(call, demand)
    } catch (error) {
      if (!demand.signal?.aborted) await life.recheck()
      throw error
    }
  }

  return {
    status: life.status,
    prepare: life.prepare,
    capacity: recognizers.capacity,
    languages: () =>
      LANGUAGES.map((lang) => ({ lang, weak: !recognizers.strongLanguages.includes(lang) })),
    detectVoice: (audio, memory, demand) => voice.run({ audio, memory }, demand),
    transcribe: (request, demand) => recognize({ ...request, pass: 'exact' }, demand),
    draft: async (request, demand) =>
      runningText(await recognize({ ...request, pass: 'quick' }, demand), request.lang),
    async close() {
      await life.close()
      await Promise.all([voice, recognizers.exact, recognizers.quick].map((task) => task.close()))
    },
  }
}
