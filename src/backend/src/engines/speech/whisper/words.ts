import type { Tokenizer } from '@huggingface/tokenizers'
import type { Word } from '../sentences'
import { alignTokens } from './align'
import { ENCODER_FRAME_MS } from './config'
import type { Token } from './generate'

type Piece = { text: string; attention: Float32Array }

const BROKEN_CHARACTER = '\uFFFD'
const UNSPACED_LETTER =
  /^(?=\p{L})[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmr}\p{sc=Mymr}]/u

const isSpoken = (text: string): boolean => /[\p{L}\p{N}]/u.test(text)

function beginsWord(text: string, previous: Word): boolean {
  if (/^ (?![.,:;!?»%])/.test(text) || UNSPACED_LETTER.test(text)) return true
  return /[。，、！？]$/.test(previous.text) && /^[\p{L}\p{N}\p{Ps}\p{Pi}]/u.test(text)
}

/** Joins tokens that hold only some of a character's bytes. */
function toPieces(tokens: Token[], tokenizer: Tokenizer): Piece[] {
  const pieces: Piece[] = []
  let run: Token[] = []
  for (const token of tokens) {
    run.push(token)
    const ids = run.map(({ id }) => id)
    const text = tokenizer.decode(ids, { clean_up_tokenization_spaces: false })
    if (text.endsWith(BROKEN_CHARACTER)) continue
    pieces.push({ text: text.replaceAll(BROKEN_CHARACTER, ''), attention: run[0]!.attention })
    run = []
  }
  return pieces
}

/** Each word spans the first and last moment at which the model heard a token of it. */
export function toWords(tokens: Token[], frames: Int32Array, tokenizer: Tokenizer): Word[] {
  const pieces = toPieces(tokens, tokenizer)
  // Punctuation is not spoken, and the model looks well ahead to choose it.
  const spoken = pieces.filter(({ text }) => isSpoken(text))
  const heardAt = alignTokens(spoken.map(({ attention }) => attention))
  const words: Word[] = []
  let opening = ''
  for (const { text } of pieces) {
    const last = words.at(-1)
    const current = last && !opening && !beginsWord(text, last) ? last : undefined
    if (current) current.text += text
    else opening += text
    if (!isSpoken(text)) continue
    const atMs = frames[heardAt.shift()!]! * ENCODER_FRAME_MS
    if (current) current.endMs = atMs
    else words.push({ text: opening, startMs: atMs, endMs: atMs })
    opening = ''
  }
  return words
}
