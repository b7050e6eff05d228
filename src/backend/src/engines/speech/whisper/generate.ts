import type { WhisperConfig } from './config'
import type { Reader } from './network'

export type Token = { id: number; logProb: number; attention: Float32Array }

export type Generated = {
  tokens: Token[]
  /** False when it was stopped, because it went round in circles or ran out of room. */
  finished: boolean
  noSpeechOdds: number
}

/** Scores this far below the best add nothing that matters to the sum of all. */
const NEGLIGIBLE = 12
const LOOP = { times: 4, tokens: 24 }

function logProbOf(logits: Float32Array, id: number, best: number): number {
  const top = logits[best]!
  let sum = 0
  for (let other = 0; other < logits.length; other++) {
    if (logits[other]! > top - NEGLIGIBLE) sum += Math.exp(logits[other]! - top)
  }
  return logits[id]! - top - Math.log(sum)
}

function bestOf(logits: Float32Array): number {
  let best = 0
  for (let id = 1; id < logits.length; id++) if (logits[id]! > logits[best]!) best = id
  return best
}

function endsInLoop(tokens: Token[]): boolean {
  for (let period = 1; period * LOOP.times <= tokens.length; period++) {
    const length = Math.max(period * LOOP.times, LOOP.tokens)
    const tail = tokens.slice(-length)
    if (tail.length === length && tail.every(({ id }, i) => id === tail[i % period]!.id))
      return true
  }
  return false
}

/** Greedy decoding after `prompt`, of at most `limit` tokens. */
export async function generate(
  read: Reader,
  config: WhisperConfig,
  { prompt, limit, signal }: { prompt: number[]; limit: number; signal: AbortSignal }
): Promise<Generated> {
  const end = config.eos_token_id
  const noSpeech = config.no_timestamps_token_id - 1
  const start = prompt.indexOf(config.decoder_start_token_id)
  const [atStart, first] = await read(prompt, [start, prompt.length - 1])
  const noSpeechOdds = Math.exp(logProbOf(atStart!.logits, noSpeech, bestOf(atStart!.logits)))
  const room = Math.min(limit, config.max_target_positions - prompt.length)

  const tokens: Token[] = []
  let prediction = first!
  while (tokens.length < room && !endsInLoop(tokens)) {
    signal.throwIfAborted()
    const logits = prediction.logits.subarray(0, end + 1)
    for (const id of config.suppress_tokens) logits[id] = -Infinity
    if (tokens.length === 0) logits[end] = -Infinity
    const id = bestOf(logits)
    if (id === end) return { tokens, finished: true, noSpeechOdds }
    tokens.push({ id, logProb: logProbOf(logits, id, id), attention: prediction.attention })
    prediction = (await read([id], [0]))[0]!
  }
  return { tokens, finished: false, noSpeechOdds }
}
