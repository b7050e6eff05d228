import { type Lang, SAMPLES_PER_MS } from '@hearleaf/contracts'
import type { Demand } from '@/engines/engine'
import { lengthOf, shift, type Stretch } from '@/engines/speech/spans'
import {
  FRAME_MS,
  type Heard,
  KEPT_PAUSE_MS,
  type Span,
  type SpeechEngine,
  type Voice,
} from '@/engines/speech/speech-engine'

const VOICE_STARTS = 0.5
const VOICE_ENDS = 0.35
const SHORTEST_PAUSE_MS = 3 * FRAME_MS
const SHORTEST_SPEECH_MS = 3 * FRAME_MS

type Frame = { atMs: number; odds: number }
type Excerpt = { originMs: number; audio: Int16Array; speech: Span[] }

/** The audio that still awaits its final text, with the voice found in it. */
export class Tape {
  endMs: number
  private blocks: (Span & { audio: Int16Array })[] = []
  private frames: Frame[] = []
  private memory: Voice['memory']
  private framedMs: number

  constructor(
    private readonly engine: SpeechEngine,
    public startMs: number
  ) {
    this.endMs = this.framedMs = startMs
  }

  async append(audio: Int16Array, demand: Demand): Promise<void> {
    const endMs = this.endMs + Math.floor(audio.length / SAMPLES_PER_MS)
    this.blocks.push({ startMs: this.endMs, endMs, audio })
    const wholeMs = endMs - ((endMs - this.framedMs) % FRAME_MS)
    if (wholeMs > this.framedMs) {
      const fresh = this.read(this.framedMs, wholeMs)
      const voice = await this.engine.detectVoice(fresh, this.memory, demand)
      voice.odds.forEach((odds, i) =>
        this.frames.push({ atMs: this.framedMs + i * FRAME_MS, odds })
      )
      this.memory = voice.memory
      this.framedMs = wholeMs
    }
    this.endMs = endMs
  }

  forgetBefore(atMs: number): void {
    this.startMs = atMs
    const neededMs = Math.min(atMs, this.framedMs)
    this.blocks = this.blocks.filter((block) => block.endMs > neededMs)
    this.frames = this.framesIn(atMs, Infinity)
  }

  speechIn(fromMs: number, toMs: number): Span[] {
    const spans: Span[] = []
    let isSpeaking = false
    for (const { atMs, odds } of this.framesIn(fromMs, toMs)) {
      isSpeaking = odds >= (isSpeaking ? VOICE_ENDS : VOICE_STARTS)
      if (!isSpeaking) continue
      const last = spans.at(-1)
      const endMs = Math.min(atMs + FRAME_MS, toMs)
      if (last && atMs - last.endMs < SHORTEST_PAUSE_MS) last.endMs = endMs
      else spans.push({ startMs: Math.max(atMs, fromMs), endMs })
    }
    return spans.filter((span) => lengthOf(span) >= SHORTEST_SPEECH_MS)
  }

  /** Where to cut speech that has no pause: the latest of its faintest moments. */
  faintestIn(fromMs: number, toMs: number): number {
    let faintest = { atMs: toMs, level: Infinity }
    for (const { atMs, odds } of this.framesIn(fromMs + 2 * FRAME_MS, toMs - 2 * FRAME_MS)) {
      const around = this.read(atMs - FRAME_MS, atMs + 2 * FRAME_MS)
      const level = odds * around.reduce((sum, sample) => sum + Math.abs(sample), 0)
      if (level <= faintest.level) faintest = { atMs: atMs + FRAME_MS / 2, level }
    }
    return faintest.atMs
  }

  /** The exact text of a stretch, with times on the timeline. */
  async transcribe(stretch: Stretch, lang: Lang, demand: Demand): Promise<Heard[]> {
    if (stretch.speech.length === 0) return []
    const { originMs, ...excerpt } = this.excerpt(stretch)
    const heard = await this.engine.transcribe({ ...excerpt, lang }, demand)
    return heard.map((sentence) => shift(sentence, originMs))
  }

  draft(stretch: Stretch, lang: Lang, demand: Demand): Promise<string> {
    const { audio, speech } = this.excerpt(stretch)
    return this.engine.draft({ audio, speech, lang }, demand)
  }

  private excerpt({ startMs, endMs, speech }: Stretch): Excerpt {
    const originMs = Math.max(startMs, speech[0]!.startMs - KEPT_PAUSE_MS)
    return {
      originMs,
      audio: this.read(originMs, Math.min(endMs, speech.at(-1)!.endMs + KEPT_PAUSE_MS)),
      speech: speech.map((span) => shift(span, -originMs)),
    }
  }

  private framesIn(fromMs: number, toMs: number): Frame[] {
    return this.frames.filter(({ atMs }) => atMs + FRAME_MS > fromMs && atMs < toMs)
  }

  private read(fromMs: number, toMs: number): Int16Array {
    const samples = new Int16Array((toMs - fromMs) * SAMPLES_PER_MS)
    for (const { startMs, endMs, audio } of this.blocks) {
      const firstMs = Math.max(startMs, fromMs)
      const lastMs = Math.min(endMs, toMs)
      if (firstMs >= lastMs) continue
      samples.set(
        audio.subarray((firstMs - startMs) * SAMPLES_PER_MS, (lastMs - startMs) * SAMPLES_PER_MS),
        (firstMs - fromMs) * SAMPLES_PER_MS
      )
    }
    return samples
  }
}
