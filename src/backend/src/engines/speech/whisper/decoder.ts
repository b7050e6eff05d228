import path from 'node:path'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { openSession } from '../../onnx/session'
import { Batch, type Row, type Scores, type Step, type Text } from './batch'
import { ENCODER_FRAME_MS, type WhisperConfig } from './config'
import type { Encoded } from './encoder'

/** What follows the token in `row`: a score for every token, and where the model listened. */
export type Prediction = Scores & { row: number; focusMs: number }

/**
 * Reads each token into the next row, as the continuation of the row `after`, so that texts can branch.
 * Gives the predictions for the tokens at the `asked` indexes, or for all.
 */
export type Reader = (
  tokens: { id: number; after: number }[],
  asked?: number[]
) => Promise<Prediction[]>

/** Reads all the texts that are under way in step, since fetching the weights is most of its work. */
export class Decoder {
  private waiting: Step[] = []
  private round: Promise<Scores[][]> = Promise.resolve([])

  private constructor(private readonly batch: Batch) {}

  static async open(folder: string, config: WhisperConfig): Promise<Decoder> {
    return new Decoder(new Batch(await openSession(path.join(folder, 'decoder.onnx')), config))
  }

  /** Starts a text about the audio. */
  reader(encoded: Encoded): Reader {
    const text: Text = { encoded, past: [] }
    const rows: Row[] = []
    return async (tokens, asked = [...tokens.keys()]) => {
      const first = rows.length
      for (const { id, after } of tokens) {
        rows.push({ id, lineage: [...(rows[after]?.lineage ?? []), rows.length] })
      }
      const scores = await this.inNextRound({ text, rows: rows.slice(first), asked })
      return scores.map(({ logits, attention }, i) => {
        const focus = encoded.frames[attention.indexOf(Math.max(...attention))]!
        return { row: first + asked[i]!, logits, attention, focusMs: focus * ENCODER_FRAME_MS }
      })
    }
  }

  private async inNextRound(step: Step): Promise<Scores[]> {
    const place = this.waiting.push(step) - 1
    if (place === 0) this.round = this.readAfter(this.round)
    return (await this.round)[place]!
  }

  private async readAfter(lastRound: Promise<unknown>): Promise<Scores[][]> {
    await Promise.allSettled([lastRound])
    // By then the texts of the last round have asked for their next step.
    await nextTurn()
    return this.batch.read(this.waiting.splice(0))
  }
}
