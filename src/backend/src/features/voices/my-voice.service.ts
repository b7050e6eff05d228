import {
  type Consent,
  type MyVoice,
  PLANS,
  SAMPLE_RATE,
  type VoicePrompt,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { addMinutes } from 'date-fns/addMinutes'
import { Database } from '@/database/database'
import { Engines } from '@/engines/engines'
import { toFloats } from '@/engines/to-floats'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { TurnsService } from '@/features/transcription/turns.service'
import { UsersService } from '@/features/users/users.service'
import { Refusal } from '@/http/refusal'
import { decodeClip } from '@/media/clip'
import { MyVoiceRepository } from './my-voice.repository'
import type { StoredVoice } from './my-voice.table'
import { drawCheckWords, isReadingOf, promptWith } from './reading'
import { toWav } from './to-wav'

const PROMPT_MINUTES = 10
const MOST_READINGS = 10

/** Keeps each user's consent and reading. */
@Injectable()
export class MyVoiceService {
  constructor(
    private readonly voices: MyVoiceRepository,
    private readonly attempts: AttemptsService,
    private readonly database: Database,
    private readonly engines: Engines,
    private readonly entitlements: EntitlementsService,
    private readonly turns: TurnsService,
    private readonly users: UsersService
  ) {}

  find(userId: string): Promise<StoredVoice | undefined> {
    return this.voices.find(userId)
  }

  async status(userId: string): Promise<MyVoice> {
    const voice = await this.voices.find(userId)
    return { recordedAt: voice?.recordedAt.toISOString() ?? null }
  }

  /** The samples that the engine copies the voice from. */
  async readingOf(userId: string): Promise<Float32Array> {
    await this.requireOffer(userId)
    const voice = await this.voices.find(userId)
    if (!voice) throw new Refusal('voice_not_recorded')
    return toFloats(await decodeClip(voice.reading))
  }

  async prompt(userId: string, consent: Consent): Promise<VoicePrompt> {
    await this.requireOffer(userId)
    const checkWords = drawCheckWords()
    const expiresAt = addMinutes(new Date(), PROMPT_MINUTES)
    await this.voices.savePrompt({ userId, consent, checkWords, expiresAt })
    return promptWith(checkWords)
  }

  async record(userId: string, samples: Int16Array): Promise<MyVoice> {
    await this.requireOffer(userId)
    const prompt = await this.voices.findOpenPrompt(userId)
    if (!prompt) throw new Refusal('voice_prompt_expired')
    await this.attempts.count({ [`voice-reading:${userId}`]: MOST_READINGS })
    const { checkWords } = prompt
    const { text } = await this.turns.transcribe(userId, samples, promptWith(checkWords).lang)
    if (!isReadingOf(checkWords, text)) throw new Refusal('voice_reading_mismatch')

    const reading = toWav({ samples: toFloats(samples), sampleRate: SAMPLE_RATE })
    await this.database.transaction(async () => {
      // The prompt is gone if the voice was deleted while this reading was being checked.
      if (!(await this.voices.removePrompt(userId))) throw new Refusal('voice_prompt_expired')
      await this.voices.save({ userId, consent: prompt.consent, reading, recordedAt: new Date() })
    })
    return this.status(userId)
  }

  remove(userId: string): Promise<void> {
    return this.database.transaction(async () => {
      await this.voices.removePrompt(userId)
      await this.voices.remove(userId)
      if ((await this.users.get(userId)).voicePref !== 'myvoice') return
      await this.users.changePreferences(userId, { voicePref: 'premium' })
    })
  }

  private async requireOffer(userId: string): Promise<void> {
    const { plan } = await this.entitlements.get(userId)
    if (!PLANS[plan].myVoice) throw new Refusal('plan_required')
    if (this.engines.myVoice.languages().length === 0) {
      throw new Refusal('unavailable', 'This server has no engine for My Voice.')
    }
  }
}
