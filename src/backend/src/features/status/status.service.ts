import type { Capabilities, Health } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Settings } from '@/config/settings'
import { Database } from '@/database/database'
import { Engines } from '@/engines/engines'
import { Refusal } from '@/http/refusal'

@Injectable()
export class StatusService {
  constructor(
    private readonly engines: Engines,
    private readonly database: Database,
    private readonly settings: Settings
  ) {}

  async health(): Promise<Health> {
    await this.database.pool.query('select').catch(() => {
      throw new Refusal('unavailable', 'PostgreSQL does not answer.')
    })
    const states = Object.entries({ ...this.engines }).map(([job, engine]) => [
      job,
      engine.status(),
    ])
    return { status: 'ok', engines: Object.fromEntries(states) }
  }

  capabilities(): Capabilities {
    const { speech, translation, wording, premiumVoice, myVoice } = this.engines
    return {
      speech: speech.languages(),
      translation: translation.pairs(),
      wording: wording.status().state === 'ready',
      voices: { premium: premiumVoice.languages(), myvoice: myVoice.languages() },
      legal: this.settings.legalPages,
    }
  }
}
