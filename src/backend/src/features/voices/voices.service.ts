import { countCodePoints, type SpeakRequest } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Log } from '@/config/log'
import { Engines } from '@/engines/engines'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { Refusal } from '@/http/refusal'
import { MyVoiceService } from './my-voice.service'
import { toWav } from './to-wav'

@Injectable()
export class VoicesService {
  constructor(
    private readonly engines: Engines,
    private readonly entitlements: EntitlementsService,
    private readonly log: Log,
    private readonly myVoice: MyVoiceService
  ) {}

  /** Gives a WAV file. My Voice is always the caller's own, so nobody can put words in another's mouth. */
  async speak(userId: string, request: SpeakRequest, signal: AbortSignal): Promise<Buffer> {
    const { voice, text, lang } = request
    const engine = voice === 'myvoice' ? this.engines.myVoice : this.engines.premiumVoice
    if (!engine.languages().includes(lang)) {
      throw new Refusal(
        engine.status().state === 'preparing' ? 'voice_failed' : 'voice_unsupported'
      )
    }
    const reading = voice === 'myvoice' ? await this.myVoice.readingOf(userId) : undefined
    const characters = countCodePoints(text)
    await this.entitlements.require(userId, 'premiumVoiceChars', characters)

    const sound = await engine
      .speak({ text, lang, reading }, { urgency: 'turn', userId, signal })
      .catch((err: unknown) => {
        if (!signal.aborted) this.log.warn({ err, voice, lang }, 'A voice failed')
      })
    if (!sound?.samples.length || signal.aborted) throw new Refusal('voice_failed')
    await this.entitlements.spend(userId, 'premiumVoiceChars', characters)
    return toWav(sound)
  }
}
