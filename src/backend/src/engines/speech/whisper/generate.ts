import type { WhisperConfig } from './config'
import { MOST_BRANCHES, type Prediction, type Reader } from './network'

export type Token = { id: number; logProb: number; attention: Float32Array }

export type Generated = {
  tokens: Token[]
  /** False when it was stopped, because it went round in circles or ran out of room. */
  finished: boolean
  meanLogProb: number
  noSpeechOdds: number
}

/** A text so far. Its last token is still to be read, behind the reader's row `after`. */
type Branch = { tokens: Token[]; logProb: number; after: number }

/** Scores this far below the best add nothing that matters to the sum of all. */
const NEGLIGIBLE = 12
/** A rival branch is followed while it is this close to the best, and for this many tokens. */
const RIVAL = { logProb: 2.5, tokens: 6 }
const LOOP = { times: 3, tokens: 24 }

function likelyTokens(logits: Float32Array): { id: number; logProb: number }[] {
  let top = -Infinity
  for (let id = 0; id < logits.length; id++) if (logits[id]! > top) top = logits[id]!
  const ids: number[] = []
  for (let id = 0; id < logits.length; id++) if (logits[id]! > top - NEGLIGIBLE) ids.push(id)
  const total = top + Math.log(ids.reduce((sum, id) => sum + Math.exp(logits[id]! - top), 0))
  return ids
    .map((id) => ({ id, logProb: logits[id]! - total }))
    .sort((a, b) => b.logProb - a.logProb)
}

function continuations(
  { tokens, logProb }: Omit<Branch, 'after'>,
  { logits, attention, row }: Prediction,
  { eos_token_id: end, suppress_tokens }: WhisperConfig
): Branch[] {
  const allowed = logits.subarray(0, tokens.length === 0 ? end : end + 1)
  for (const id of suppress_tokens) allowed[id] = -Infinity
  return likelyTokens(allowed)
    .slice(0, MOST_BRANCHES)
    .map((token) => ({
      tokens: [...tokens, { ...token, attention }],
      logProb: logProb + token.logProb,
      after: row,
    }))
}

/** The best branch, and then its rivals. */
function prune(branches: Branch[]): Branch[] {
  const ranked = branches.toSorted((a, b) => b.logProb - a.logProb)
  const best = ranked[0]!
  return ranked
    .filter(({ logProb }) => logProb > best.logProb - RIVAL.logProb)
    .filter(({ tokens }) => tokens.at(-RIVAL.tokens) === best.tokens.at(-RIVAL.tokens))
    .slice(0, MOST_BRANCHES)
}

function endsInLoop(tokens: Token[]): boolean {
  for (let period = 1; period * LOOP.times <= tokens.length; period++) {
    const length = Math.max(period * LOOP.times, LOOP.tokens)
    const tail = tokens.slice(-length)
    const repeats = tail.every(({ id }, i) => id === tail[i % period]!.id)
    if (repeats && tail.length === length) return true
  }
  return false
}

/**
 * Writes at most `limit` tokens after `prompt`. Where the model wavers, a few branches are read side
 * by side until one wins. That costs little, since the decoder waits on memory and not on arithmetic.
 */
export async function generate(
  read: Reader,
  config: WhisperConfig,
  { prompt, limit, signal }: { prompt: number[]; limit: number; signal: AbortSignal }
): Promise<Generated> {
  const [atStart, first] = await read(
    prompt.map((id, row) => ({ id, after: row - 1 })),
    [prompt.indexOf(config.decoder_start_token_id), prompt.length - 1]
  )
  const noSpeechId = config.no_timestamps_token_id - 1
  const noSpeech = likelyTokens(atStart!.logits).find(({ id }) => id === noSpeechId)
  const room = Math.min(limit, config.max_target_positions - prompt.length)
  const hasEnded = ({ tokens }: Branch): boolean => tokens.at(-1)!.id === config.eos_token_id

  let branches = prune(continuations({ tokens: [], logProb: 0 }, first!, config))
  let best = branches[0]!
  while (!hasEnded(best) && best.tokens.length < room && !endsInLoop(best.tokens)) {
    signal.throwIfAborted()
    const open = branches.filter((branch) => !hasEnded(branch))
    const next = await read(open.map(({ tokens, after }) => ({ id: tokens.at(-1)!.id, after })))
    branches = prune(open.flatMap((branch, i) => continuations(branch, next[i]!, config)))
    best = branches[0]!
  }
  return {
    tokens: hasEnded(best) ? best.tokens.slice(0, -1) : best.tokens,
    finished: hasEnded(best),
    meanLogProb: best.logProb / best.tokens.length,
    noSpeechOdds: noSpeech ? Math.exp(noSpeech.logProb) : 0,
  }
}
