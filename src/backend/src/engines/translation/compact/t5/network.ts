import path from 'node:path'
import { type InferenceSession, Tensor } from 'onnxruntime-node'
import { openSession } from '../../../onnx/session'
import { intTensor } from '../../../onnx/tensors'
import type { Choice, Step } from './beam-search'
import type { T5Config } from './config'
import { CHOICES } from './graphs'

const DISTANCE_CLASSES = 32
const FARTHEST = 128

/** Half of the classes count tokens exactly, and the rest grow wider up to `FARTHEST`. */
function distanceClass(distance: number, classes: number): number {
  const exact = classes / 2
  if (distance < exact) return distance
  const share = Math.log2(distance / exact) / Math.log2(FARTHEST / exact)
  return Math.min(classes - 1, exact + Math.floor(share * exact))
}

/** The encoder looks both ways, and gives each direction half of the classes. */
function distancesWithin(length: number): Tensor {
  const half = DISTANCE_CLASSES / 2
  const classes = Array.from({ length: length ** 2 }, (_, pair) => {
    const offset = (pair % length) - Math.floor(pair / length)
    return distanceClass(Math.abs(offset), half) + (offset > 0 ? half : 0)
  })
  return intTensor(classes, [1, length, length])
}

function distancesFromLast(length: number): Tensor {
  const classes = Array.from({ length }, (_, at) =>
    distanceClass(length - 1 - at, DISTANCE_CLASSES)
  )
  return intTensor(classes, [1, 1, length])
}

/** T5's two graphs. */
export class Network {
  private constructor(
    private readonly config: T5Config,
    private readonly encoder: InferenceSession,
    private readonly decoder: InferenceSession
  ) {}

  static async open(folder: string, config: T5Config, threads: number): Promise<Network> {
    const open = (name: string): Promise<InferenceSession> =>
      openSession(path.join(folder, `${name}.onnx`), {
        intraOpNumThreads: threads,
        graphOptimizationLevel: 'disabled',
      })
    return new Network(config, await open('encoder'), await open('decoder'))
  }

  /** Reads the source, and gives the step that writes about it. */
  async read(tokens: number[]): Promise<Step> {
    const inputs: Record<string, Tensor> = await this.encoder.run({
      tokens: intTensor(tokens, [1, tokens.length]),
      distances: distancesWithin(tokens.length),
    })
    const pasts = this.decoder.inputNames.filter((name) => name.startsWith('past.'))
    const { num_heads, d_kv } = this.config
    for (const name of pasts) inputs[name] = new Tensor(new Float32Array(), [1, num_heads, 0, d_kv])
    let length = 0

    return async (beams) => {
      const lastTokens = beams.map(({ token }) => token)
      const outputs = await this.decoder.run({
        ...inputs,
        tokens: intTensor(lastTokens, [beams.length, 1]),
        parents: intTensor(beams.map(({ parent }) => parent)),
        distances: distancesFromLast(++length),
      })
      for (const name of pasts) inputs[name] = outputs[name.replace('past', 'present')]!
      return Array.from(outputs.logOdds!.data as Float32Array, (logOdds, at): Choice => ({
        parent: Math.floor(at / CHOICES),
        token: Number(outputs.choices!.data[at]),
        logOdds,
      }))
    }
  }
}
