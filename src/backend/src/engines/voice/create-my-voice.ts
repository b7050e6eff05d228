import { SAMPLE_RATE } from '@hearleaf/contracts'
import * as z from 'zod'
import { parseEnvironment } from '@/config/environment'
import { SetupError } from '@/config/setup-error'
import type { EngineContext } from '../engine-context'
import { MY_VOICE_MODEL } from '../models/catalogue/voice'
import { type Progress, selfPreparing, unavailable, UPKEEP } from '../preparation'
import type { Sound, VoiceEngine, VoiceRequest } from './voice-engine'

const environmentSchema = z.object({ MY_VOICE: z.stringbool().default(true) })

/** Pocket TTS, which copies a voice from a short reading. */
export function createMyVoice({ environment, log, models, pool }: EngineContext): VoiceEngine {
  const task = pool.task<string, VoiceRequest, Sound>({
    entry: 'voice/pocket',
    setup: models.folderOf(MY_VOICE_MODEL),
    memoryMb: 1000,
  })

  async function getReady(progress: Progress): Promise<string> {
    const folder = await models.fetch(MY_VOICE_MODEL, progress)
    const hum = new Float32Array(2 * SAMPLE_RATE).map((_, at) => 0.1 * Math.sin(at / 20))
    const { samples } = await task.run({ text: 'Good morning.', lang: 'en', reading: hum }, UPKEEP)
    if (samples.length > 0) return MY_VOICE_MODEL.name
    throw new SetupError(`${MY_VOICE_MODEL.name} made no sound: remove ${folder} to fetch it anew.`)
  }

  const life = parseEnvironment(environmentSchema, environment).MY_VOICE
    ? selfPreparing('myVoice', log, getReady)
    : unavailable('MY_VOICE is off.')

  return {
    status: life.status,
    prepare: life.prepare,
    languages: () => (life.status().state === 'ready' ? [...MY_VOICE_MODEL.languages] : []),
    speak: task.run,
    close: () => life.close().then(task.close),
  }
}
