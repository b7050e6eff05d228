export type SpokenSegment = { index: number; startMs: number; endMs: number; text: string }

/** A word with its punctuation, or a clause in a language that writes no spaces. */
export type Token = {
  text: string
  /** In lower case, without the punctuation around it. */
  word: string
  /** Whether a space comes before it. */
  spaced: boolean
  /** About how many words it holds. */
  size: number
  segmentIndex: number
  startMs: number
  endMs: number
}

/** A piece is bounded, so that text without any space or mark can still be cut. */
const PIECES = /[^\s。！？，、；]{1,60}[。！？，、；」』）”]{0,4}|[。！？，、；]/gu
/** French writes a space before these. */
const LONE_CLOSER = /^[?!:;».,…]+$/
const EDGE_PUNCTUATION = /^["'“‘„«([¿¡「『（…]+|["'”’“»)\].,;:!?…。！？，、；」』）؟،।]+$/g
export const UNSPACED_SCRIPT = /[\u0e00-\u0fff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/

export function tokensOf(segment: SpokenSegment, startsSpaced: boolean): Token[] {
  const text = segment.text.normalize('NFC').trim()
  const msPerLetter = (segment.endMs - segment.startMs) / text.length
  const timeAt = (offset: number): number => Math.round(segment.startMs + offset * msPerLetter)
  const tokens: Token[] = []
  let end = 0
  for (const piece of text.match(PIECES) ?? []) {
    const start = text.indexOf(piece, end)
    const previous = tokens[tokens.length - 1]
    const spaced = previous ? start > end : startsSpaced
    end = start + piece.length
    if (previous && LONE_CLOSER.test(piece)) {
      previous.text += ` ${piece}`
      previous.endMs = timeAt(end)
      continue
    }
    tokens.push({
      text: piece,
      word: piece.replace(EDGE_PUNCTUATION, '').replace('’', "'").toLowerCase(),
      spaced,
      size: UNSPACED_SCRIPT.test(piece)
        ? Math.ceil(piece.length / 2)
        : Math.ceil(piece.length / 16),
      segmentIndex: segment.index,
      startMs: timeAt(start),
      endMs: timeAt(end),
    })
  }
  return tokens
}

export const sizeOf = (parts: readonly { size: number }[]): number =>
  parts.reduce((sum, part) => sum + part.size, 0)

/** How many words the longest of the phrases that starts at `start` has, or 0. */
export function phraseAt(
  tokens: readonly Token[],
  start: number,
  phrases: ReadonlySet<string>
): number {
  let longest = 0
  let phrase = ''
  for (let length = 1; length <= 3; length++) {
    const token = tokens[start + length - 1]
    if (!token) break
    phrase = length === 1 ? token.word : `${phrase} ${token.word}`
    if (phrases.has(phrase)) longest = length
  }
  return longest
}

export const FINAL_MARK = /[.!?…。！？؟۔।॥։።။។]+[ "'”’“»)\]」』）]*$/
export const COMMA = /[,，、،]$/

export const startsLower = (text: string): boolean => text[0] !== text[0]?.toUpperCase()

export const startsUpper = (text: string): boolean => text[0] !== text[0]?.toLowerCase()
