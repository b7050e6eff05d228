import { MOST_BRANCHES, type WhisperConfig } from './config'
import type { Prediction, Reader } from './decoder'

export type Token = { id: number; logProb: number; attention: Float32Array }

export type Generated = {
  tokens: Token[]
  /** False when it was stopped, because it went round in circles or ran out of room. */
  finished: boolean
  meanLogProb: number
  noSpeechOdds: number
}

/** A text so far. Its last token is still to be read, behind the reader's row `after`. */
type Branch = { tokens: Token[]; score: number; reachedMs: number; after: number }

/** Scores this far below the best add nothing that matters to the sum of all. */
const NEGLIGIBLE = 12
/** A rival branch is followed while it is this close to the best, and for this many tokens. */
const RIVAL = { score: 2.5, tokens: 6 }
/** Easy words score better than hard ones, so a branch must pay for the speech that it leaps over. */
const SKIP = { freeMs: 600, costPerMs: 0.002, highestCost: 3 }
const GLANCE_BACK_MS = 1000
/** Scripts that Whisper spells out byte by byte need this many. */
const MOST_TOKENS_A_SECOND = 30
const LOOP = { times: 3, tokens: 24 }

function highestOf(logits: Float32Array): number {
  let top = -Infinity
  for (let id = 0; id < logits.length; id++) if (logits[id]! > top) top = logits[id]!
  return top
}

function idsAbove(logits: Float32Array, floor: number): number[] {
  const ids: number[] = []
  for (let id = 0; id < logits.length; id++) if (logits[id]! > floor) ids.push(id)
  return ids
}

function likelyTokens(logits: Float32Array): { id: number; logProb: number }[] {
  const top = highestOf(logits)
  const ids = idsAbove(logits, top - NEGLIGIBLE)
  const total = top + Math.log(ids.reduce((sum, id) => sum + Math.exp(logits[id]! - top), 0))
  return ids
    .map((id) => ({ id, logProb: logits[id]! - total }))
    .sort((a, b) => b.logProb - a.logProb)
}

function continuations(
  branch: Branch,
  { logits, attention, focusMs, row }: Prediction,
  { eos_token_id: end, suppress_tokens }: WhisperConfig,
  lengthMs: number
): Branch[] {
  const isStrayGlance = focusMs > lengthMs || focusMs < branch.reachedMs - GLANCE_BACK_MS
  const reachedMs = isStrayGlance ? branch.reachedMs : focusMs
  const skippedMs = Math.max(0, reachedMs - branch.reachedMs - SKIP.freeMs)
  const score = branch.score - Math.min(SKIP.highestCost, skippedMs * SKIP.costPerMs)

  const allowed = logits.subarray(0, branch.tokens.length === 0 ? end : end + 1)
  for (const id of suppress_tokens) allowed[id] = -Infinity
  return likelyTokens(allowed)
    .slice(0, MOST_BRANCHES)
    .map((token) => ({
      tokens: [...branch.tokens, { ...token, attention }],
      score: score + token.logProb,
      reachedMs,
      after: row,
    }))
}

/** The best branch, and then its rivals. */
function prune(branches: Branch[]): Branch[] {
  const ranked = branches.toSorted((a, b) => b.score - a.score)
  const best = ranked[0]!
  return ranked
    .filter(({ score }) => score > best.score - RIVAL.score)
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
 * Writes what is said in `lengthMs` of audio. Where the model wavers, a few branches are read side
 * by side until one wins. That costs little, since the decoder waits on memory and not on arithmetic.
 */
export async function generate(
  read: Reader,
  config: WhisperConfig,
  { prompt, lengthMs, signal }: { prompt: number[]; lengthMs: number; signal: AbortSignal }
): Promise<Generated> {
  const [atStart, first] = await read(
    prompt.map((id, row) => ({ id, after: row - 1 })),
    [prompt.indexOf(config.decoder_start_token_id), prompt.length - 1]
  )
  const noSpeechId = config.no_timestamps_token_id - 1
  const noSpeech = likelyTokens(atStart!.logits).find(({ id }) => id === noSpeechId)
  const limit = MOST_TOKENS_A_SECOND * (1 + lengthMs / 1000)
  const room = Math.min(limit, config.max_target_positions - prompt.length)
  const hasEnded = ({ tokens }: Branch): boolean => tokens.at(-1)!.id === config.eos_token_id

  const root = { tokens: [], score: 0, reachedMs: 0, after: first!.row }
  let branches = prune(continuations(root, first!, config, lengthMs))
  let best = branches[0]!
  while (!hasEnded(best) && best.tokens.length < room && !endsInLoop(best.tokens)) {
    signal.throwIfAborted()
    const open = branches.filter((branch) => !hasEnded(branch))
    const next = await read(open.map(({ tokens, after }) => ({ id: tokens.at(-1)!.id, after })))
    branches = prune(open.flatMap((branch, i) => continuations(branch, next[i]!, config, lengthMs)))
    best = branches[0]!
  }
  return {
    tokens: hasEnded(best) ? best.tokens.slice(0, -1) : best.tokens,
    finished: hasEnded(best),
    meanLogProb: best.tokens.reduce((sum, { logProb }) => sum + logProb, 0) / best.tokens.length,
    noSpeechOdds: noSpeech ? Math.exp(noSpeech.logProb) : 0,
  }
}
