import { type InferenceSession, Tensor } from 'onnxruntime-node'
import { intTensor, longTensor, rowOf, stack } from '../../onnx/tensors'
import { HEAD_SIZE, MOST_BRANCHES, MOST_WINDOWS, type WhisperConfig } from './config'
import type { Encoded } from './encoder'

/** A token of a text. It sees the rows of its `lineage`, the last of which is its own. */
export type Row = { id: number; lineage: number[] }

/** A window's text. For each row read so far, `past` has every layer's key and value. */
export type Text = { encoded: Encoded; past: Float32Array[][] }

/** New rows of a text, and the indexes of those whose continuation is wanted. */
export type Step = { text: Text; rows: Row[]; asked: number[] }

export type Scores = { logits: Float32Array; attention: Float32Array }

const HIDDEN = -1e9

/** The decoder's inputs for some texts side by side, laid out as its graph wants them. */
export class Batch {
  private readonly pasts: { name: string; values: Float32Array }[]
  private audio: Record<string, Tensor> = {}
  private texts: Text[] = []

  constructor(
    private readonly session: InferenceSession,
    private readonly config: WhisperConfig
  ) {
    const capacity = MOST_WINDOWS * MOST_BRANCHES * config.max_target_positions * config.d_model
    this.pasts = session.inputNames
      .filter((name) => name.startsWith('past.'))
      .map((name) => ({ name, values: new Float32Array(capacity) }))
  }

  /** Takes one step of each text, and gives each the scores that it asked for. */
  async read(steps: Step[]): Promise<Scores[][]> {
    this.arrange(steps.map(({ text }) => text))
    const outputs = await this.session.run(this.inputsFor(steps))
    const fresh = this.pasts.map(({ name }) => outputs[name.replace('past', 'fresh')]!)
    const depth = outputs.attention!.dims[1]!
    let rowCount = 0
    let askedCount = 0
    return steps.map(({ text, rows, asked }, window) => {
      for (let i = 0; i < rows.length; i++, rowCount++) {
        const layers = fresh.map((tensor) => rowOf(tensor, rowCount))
        this.keep(window, text.past.push(layers) - 1, layers)
      }
      const frameCount = text.encoded.frames.length
      return asked.map((index) => ({
        logits: rowOf(outputs.logits!, askedCount++),
        attention: rowOf(outputs.attention!, window * depth + index).slice(0, frameCount),
      }))
    })
  }

  private arrange(texts: Text[]): void {
    if (texts.length === this.texts.length && texts.every((text, i) => text === this.texts[i]))
      return
    this.texts = texts
    this.audio = {}
    for (const name of Object.keys(texts[0]!.encoded.audio)) {
      // Offsets are taken off the scores, so this hides the frames that a shorter window lacks.
      const filler = name.endsWith('offsets') ? Infinity : 0
      this.audio[name] = stack(
        texts.map(({ encoded }) => encoded.audio[name]!),
        filler
      )
    }
    texts.forEach(({ past }, window) =>
      past.forEach((layers, row) => this.keep(window, row, layers))
    )
  }

  private keep(window: number, row: number, layers: Float32Array[]): void {
    const offset = (row * this.texts.length + window) * this.config.d_model
    this.pasts.forEach(({ values }, i) => values.set(layers[i]!, offset))
  }

  private inputsFor(steps: Step[]): Record<string, Tensor> {
    const width = this.config.d_model
    const windows = steps.length
    const all = steps.flatMap(({ rows }) => rows)
    const depth = Math.max(...steps.map(({ rows }) => rows.length))
    // ONNX Runtime crashes on an empty past.
    const pastCount = Math.max(1, ...steps.map(({ text }) => text.past.length))
    const places = steps.flatMap(({ rows }, window) => rows.map((_, i) => i * windows + window))
    const grid = Array.from({ length: depth * windows }, (_, place) => places.indexOf(place))

    const inputs: Record<string, Tensor> = {
      ...this.audio,
      tokens: intTensor(all.map(({ id }) => id)),
      positions: intTensor(all.map(({ lineage }) => lineage.length - 1)),
      asked: intTensor(steps.flatMap(({ rows, asked }) => asked.map((i) => all.indexOf(rows[i]!)))),
      rows: intTensor(grid, [depth, windows]),
      places: intTensor(places),
      counts: longTensor([pastCount, depth]),
      mask: maskFor(steps, pastCount, depth),
    }
    for (const { name, values } of this.pasts) {
      const shape = [pastCount, windows, width / HEAD_SIZE, HEAD_SIZE]
      inputs[name] = new Tensor(values.subarray(0, pastCount * windows * width), shape)
    }
    return inputs
  }
}

/** Hides from each token the past and fresh rows that are not in its lineage. */
function maskFor(steps: Step[], pastCount: number, depth: number): Tensor {
  const columns = pastCount + depth
  const mask = new Float32Array(steps.length * depth * columns).fill(HIDDEN)
  steps.forEach(({ text: { past }, rows }, window) =>
    rows.forEach(({ lineage }, i) => {
      for (const row of lineage) {
        const column = row < past.length ? row : pastCount + row - past.length
        mask[(window * depth + i) * columns + column] = 0
      }
    })
  )
  return new Tensor(mask, [steps.length, 1, depth, columns])
}
