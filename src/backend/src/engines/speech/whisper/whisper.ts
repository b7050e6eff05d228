import { type Lang, SAMPLES_PER_MS } from '@hearleaf/contracts'
import type { Tokenizer } from '@huggingface/tokenizers'
import { openTokenizer } from '../../onnx/session'
import type { WorkerCall } from '../../pool/serve'
import type { Attempt } from '../attempt'
import { stylePromptOf, whisperCodeOf } from '../languages'
import type { Effort } from '../recognize'
import { ENCODER_FRAME_MS, readConfig, type WhisperConfig } from './config'
import { Decoder } from './decoder'
import { Encoder } from './encoder'
import { generate } from './generate'
import { heardWords } from './heard-words'
import { toWords } from './words'

const FULL_WINDOW_MS = 30_000
/** Frames are merged by pairs, so a window holds whole ones. */
const PAIR_MS = 2 * ENCODER_FRAME_MS

/** The encoder's work grows with the window. It needs some silence after the speech to end well. */
const WINDOWS: Record<Effort, { silenceMs: number; shortestMs: number }> = {
  quick: { silenceMs: 2000, shortestMs: 6000 },
  usual: { silenceMs: 1000, shortestMs: 12_000 },
  utmost: { silenceMs: 0, shortestMs: FULL_WINDOW_MS },
}

/** Merging frames costs some accuracy in other languages, and who picks a larger model wants it all. */
const MERGED_SHARE = 0.25
const WIDTH_OF_SMALL = 768

const LAST_WORD_MS = 1200

/** `threads` is how many the encoder takes when it may borrow cores. */
export type WhisperSetup = { folder: string; threads: number }

export class Whisper {
  private constructor(
    private readonly config: WhisperConfig,
    private readonly tokenizer: Tokenizer,
    private readonly encoder: Encoder,
    private readonly decoder: Decoder
  ) {}

  static async open({ folder, threads }: WhisperSetup): Promise<Whisper> {
    const config = readConfig(folder)
    const decoder = await Decoder.open(folder, config)
    return new Whisper(config, openTokenizer(folder), new Encoder(folder, threads), decoder)
  }

  async listen(
    samples: Float32Array,
    lang: Lang,
    effort: Effort,
    { signal, mayBorrow }: WorkerCall
  ): Promise<Attempt> {
    const lengthMs = samples.length / SAMPLES_PER_MS
    const { silenceMs, shortestMs } = WINDOWS[effort]
    const wantedMs = Math.max(shortestMs, PAIR_MS * Math.ceil((lengthMs + silenceMs) / PAIR_MS))
    const mayMerge = lang === 'en' && effort !== 'utmost' && this.config.d_model <= WIDTH_OF_SMALL
    const encoded = await this.encoder.encode(samples, {
      windowMs: Math.min(wantedMs, FULL_WINDOW_MS),
      mergedShare: mayMerge ? MERGED_SHARE : 0,
      mayBorrow,
    })
    const { tokens, ...outcome } = await generate(this.decoder.reader(encoded), this.config, {
      prompt: this.promptFor(lang),
      lengthMs,
      signal,
    })
    const written = toWords(tokens, encoded.frames, this.tokenizer)
    const words = heardWords(written, lengthMs)
    const last = words.at(-1)
    // A model that only began to repeat itself once the speech was over has done its work.
    const overran = last !== written.at(-1) && (last?.endMs ?? 0) > lengthMs - LAST_WORD_MS
    return { ...outcome, words, finished: outcome.finished || overran }
  }

  private promptFor(lang: Lang): number[] {
    const { config, tokenizer } = this
    const style = stylePromptOf(lang)
    const earlier = style ? tokenizer.encode(style, { add_special_tokens: false }).ids : []
    return [
      ...(style ? [config.prev_sot_token_id, ...earlier] : []),
      config.decoder_start_token_id,
      config.lang_to_id[`<|${whisperCodeOf(lang)}|>`]!,
      config.task_to_id.transcribe,
      config.no_timestamps_token_id,
    ]
  }
}
