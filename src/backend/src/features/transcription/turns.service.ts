import type { Lang } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import type { Demand } from '@/engines/engine'
import { Engines } from '@/engines/engines'
import { runningText } from '@/engines/speech/sentences'
import { totalLengthOf } from '@/engines/speech/spans'
import type { Heard } from '@/engines/speech/speech-engine'
import { Refusal } from '@/http/refusal'
import { mendSeam } from './seams'
import { Tape } from './tape'
import { nextWindow } from './windows'

/** `text` is empty where nobody spoke, or nothing could be made out. */
export type Turn = { text: string; speechMs: number }

/** Speech in Live Chat and rooms: one pass with the exact model, ahead of other work. */
@Injectable()
export class TurnsService {
  constructor(private readonly engines: Engines) {}

  async transcribe(
    userId: string,
    audio: Int16Array,
    lang: Lang,
    signal?: AbortSignal
  ): Promise<Turn> {
    const { speech } = this.engines
    if (speech.status().state !== 'ready') {
      throw new Refusal('unavailable', 'Speech recognition is not ready on this server.')
    }
    const demand: Demand = { urgency: 'turn', userId, signal }
    const tape = new Tape(speech, 0)
    await tape.append(audio, demand)

    const end = { atMs: tape.endMs, kind: 'end' } as const
    const heard: Heard[] = []
    let window = nextWindow(tape, 0, end)
    while (window) {
      const following = await tape.transcribe(window, lang, demand)
      heard.push(...mendSeam(heard.pop(), following, lang))
      window = nextWindow(tape, window.endMs, end)
    }
    return { text: runningText(heard, lang), speechMs: totalLengthOf(heard) }
  }
}
