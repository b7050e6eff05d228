import path from 'node:path'
import { englishNameOf, type Lang } from '@hearleaf/contracts'
import * as z from 'zod'
import { parseEnvironment } from '@/config/environment'
import type { EngineContext } from '../engine-context'
import { PREMIUM_VOICES } from '../models/catalogue/voice'
import type { Model } from '../models/model'
import { type Progress, selfPreparing, unavailable, UPKEEP } from '../preparation'
import type { PiperCall } from './piper.worker'
import type { Sound, VoiceEngine } from './voice-engine'

const environmentSchema = z.object({ PREMIUM_VOICE: z.stringbool().default(true) })

/** Piper, in every language whose voice could be fetched. */
export function createPremiumVoice({ environment, log, models, pool }: EngineContext): VoiceEngine {
  const voiceFiles = new Map<Lang, string>()
  const task = pool.task<null, PiperCall, Sound>({
    entry: 'voice/piper',
    setup: null,
    memoryMb: 500,
    maxProcesses: Math.ceil(pool.budget.cores / 4),
    staysWarm: true,
  })

  async function add(voice: Model, progress: Progress): Promise<void> {
    const voiceFile = path.join(await models.fetch(voice, progress), voice.files[0]!.name)
    if (voiceFiles.size === 0) await task.run({ voiceFile, text: '1' }, UPKEEP)
    for (const lang of voice.languages) voiceFiles.set(lang, voiceFile)
  }

  async function getReady(progress: Progress): Promise<string> {
    const failures: unknown[] = []
    for (const voice of PREMIUM_VOICES) {
      await add(voice, progress).catch((error: unknown) => failures.push(error))
    }
    if (voiceFiles.size === 0) throw failures[0]
    const spoken = `Piper in ${Array.from(voiceFiles.keys(), englishNameOf).join(', ')}`
    if (failures.length === 0) return spoken
    return `${spoken}. The other voices did not download: the next start tries again.`
  }

  const life = parseEnvironment(environmentSchema, environment).PREMIUM_VOICE
    ? selfPreparing('premiumVoice', log, getReady)
    : unavailable('PREMIUM_VOICE is off.')

  return {
    status: life.status,
    prepare: life.prepare,
    languages: () => [...voiceFiles.keys()],
    speak: ({ text, lang }, demand) => task.run({ voiceFile: voiceFiles.get(lang)!, text }, demand),
    close: () => life.close().then(task.close),
  }
}
