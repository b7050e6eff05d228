import { type Lang, SAMPLES_PER_MS } from '@hearleaf/contracts'
import type { Tokenizer } from '@huggingface/tokenizers'
import { openTokenizer } from '../../onnx/session'
import { stylePromptOf, whisperCodeOf } from '../languages'
import type { Attempt, Effort } from '../recognize'
import type { Word } from '../sentences'
import { alignTokens } from './align'
import { ENCODER_FRAME_MS, readConfig, type WhisperConfig } from './config'
import { generate, type Token } from './generate'
import { Network } from './network'

const FULL_WINDOW_MS = 30_000

/** The encoder's work grows with the window. It needs some silence after the speech to end well. */
const WINDOWS: Record<Effort, { silenceMs: number; shortestMs: number }> = {
  quick: { silenceMs: 2000, shortestMs: 6000 },
  usual: { silenceMs: 2000, shortestMs: 12_000 },
  utmost: { silenceMs: 0, shortestMs: FULL_WINDOW_MS },
}

/** Scripts that Whisper spells out byte by byte need this many. */
const MOST_TOKENS_A_SECOND = 30

const UNSPACED_LETTER =
  /^[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmr}\p{sc=Mymr}]/u
const isSpoken = (text: string): boolean => /[\p{L}\p{N}]/u.test(text)
const beginsWord = (text: string): boolean =>
  /^ (?![.,:;!?»%])/.test(text) || (UNSPACED_LETTER.test(text) && /^\p{L}/u.test(text))

export class Whisper {
  private constructor(
    private readonly config: WhisperConfig,
    private readonly tokenizer: Tokenizer,
    private readonly network: Network
  ) {}

  static async open(folder: string): Promise<Whisper> {
    const config = readConfig(folder)
    return new Whisper(config, openTokenizer(folder), await Network.open(folder, config))
  }

  async listen(
    samples: Float32Array,
    lang: Lang,
    effort: Effort,
    signal: AbortSignal
  ): Promise<Attempt> {
    const lengthMs = samples.length / SAMPLES_PER_MS
    const { silenceMs, shortestMs } = WINDOWS[effort]
    const wantedMs = Math.max(shortestMs, 1000 * Math.ceil((lengthMs + silenceMs) / 1000))
    const encoded = await this.network.encode(samples, Math.min(wantedMs, FULL_WINDOW_MS))
    const { tokens, ...outcome } = await generate(this.network.reader(encoded), this.config, {
      prompt: this.promptFor(lang),
      limit: MOST_TOKENS_A_SECOND * (1 + lengthMs / 1000),
      signal,
    })
    return {
      ...outcome,
      words: this.toWords(tokens, encoded.frames),
      meanLogProb: tokens.reduce((sum, { logProb }) => sum + logProb, 0) / (tokens.length + 1),
    }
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

  private toWords(tokens: Token[], frames: Int32Array): Word[] {
    const pieces = this.toPieces(tokens)
    // Punctuation is not spoken, and the model looks well ahead to choose it.
    const spoken = pieces.filter(({ text }) => isSpoken(text))
    const heardAt = alignTokens(spoken.map(({ attention }) => attention))
    const words: Word[] = []
    let opening = ''
    for (const { text } of pieces) {
      const open = opening || beginsWord(text) ? undefined : words.at(-1)
      if (open) open.text += text
      else opening += text
      if (!isSpoken(text)) continue
      const atMs = frames[heardAt.shift()!]! * ENCODER_FRAME_MS
      if (open) open.endMs = atMs
      else words.push({ text: opening, startMs: atMs, endMs: atMs })
      opening = ''
    }
    return words
  }

  /** Joins tokens that hold only some of a character's bytes. */
  private toPieces(tokens: Token[]): { text: string; attention: Float32Array }[] {
    const pieces = []
    let run: Token[] = []
    for (const token of tokens) {
      run.push(token)
      const ids = run.map(({ id }) => id)
      const text = this.tokenizer.decode(ids, { clean_up_tokenization_spaces: false })
      if (text.endsWith('\uFFFD')) continue
      pieces.push({ text: text.replaceAll('\uFFFD', ''), attention: run[0]!.attention })
      run = []
    }
    return pieces
  }
}
