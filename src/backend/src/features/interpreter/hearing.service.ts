import { type Lang, SAMPLES_PER_MS, samplesToMs, startedMinutes } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Engines } from '@/engines/engines'
import { gapsAfter, lengthOf } from '@/engines/speech/spans'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { phrasesFrom } from '@/features/transcription/phrases'
import { Tape } from '@/features/transcription/tape'
import { type Turn, TurnsService } from '@/features/transcription/turns.service'
import { Refusal } from '@/http/refusal'

const SENTENCE_PAUSE_MS = 700
/** After so long without such a pause, a breath will do. */
const PATIENCE_MS = 10_000
/** Voice is detected a little after it begins. */
const LEAD_IN_MS = 400

/** Who pays for a conversation's speech, and how much of it there has been. */
export type Tab = { payerId: string; speechMs: number }

export type Hearing = Turn & { takenMs: number }

/** Up to where the audio of someone who is still talking can be taken without cutting a word. */
function finishedMsOf(tape: Tape): number {
  const speech = tape.speechIn(0, tape.endMs)
  const pause = gapsAfter(speech, tape.endMs).findLast((gap) => lengthOf(gap) >= SENTENCE_PAUSE_MS)
  if (pause) return pause.endMs - LEAD_IN_MS
  const onsetMs = speech[0]?.startMs ?? tape.endMs
  const isOverdue = tape.endMs - onsetMs >= PATIENCE_MS
  const phrase = isOverdue ? phrasesFrom(tape, 0).findLast(({ ended }) => ended) : undefined
  return phrase?.endMs ?? Math.max(0, onsetMs - LEAD_IN_MS)
}

/** Speech is summed over a conversation before it is rounded up to minutes. */
const minutesFor = (tab: Tab, moreMs: number): number =>
  startedMinutes(tab.speechMs + moreMs) - startedMinutes(tab.speechMs)

@Injectable()
export class HearingService {
  constructor(
    private readonly turns: TurnsService,
    private readonly entitlements: EntitlementsService,
    private readonly engines: Engines
  ) {}

  async hear(tab: Tab, audio: Int16Array, lang: Lang, continues = false): Promise<Hearing> {
    const { payerId } = tab
    await this.entitlements.require(payerId, 'listenMinutes', minutesFor(tab, 1))
    const takenMs = continues ? await this.finishedMs(payerId, audio) : samplesToMs(audio.length)
    if (takenMs === 0) return { text: '', speechMs: 0, takenMs }
    const taken = audio.subarray(0, takenMs * SAMPLES_PER_MS)
    return { ...(await this.turns.transcribe(payerId, taken, lang)), takenMs }
  }

  /** Gives the tab's new length. Call in the transaction that locks the tab and stores the words. */
  async charge(tab: Tab, speechMs: number): Promise<number> {
    await this.entitlements.spend(tab.payerId, 'listenMinutes', minutesFor(tab, speechMs))
    return tab.speechMs + speechMs
  }

  private async finishedMs(userId: string, audio: Int16Array): Promise<number> {
    const { speech } = this.engines
    if (speech.status().state !== 'ready') throw new Refusal('unavailable')
    const tape = new Tape(speech, 0)
    await tape.append(audio, { urgency: 'turn', userId })
    return Math.floor(finishedMsOf(tape))
  }
}
