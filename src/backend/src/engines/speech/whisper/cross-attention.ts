import type { Graph, Value } from '../../onnx/graph'
import { FAST_MAX_STEP, linear } from '../../onnx/layers'
import { HEAD_SIZE } from './config'

/*
 * The decoder reads the audio's keys and values once for every token, and is bound by the speed of
 * memory. So the encoder hands them over in 8 bits, with a scale for each channel.
 */

const layerName = (index: number): string => `model.decoder.layers.${index}.encoder_attn`

function byHead(graph: Graph, x: Value, perm = [0, 2, 1, 3]): Value {
  return graph.op('Transpose', [graph.op('Reshape', [x, graph.ints(0, 0, -1, HEAD_SIZE)])], {
    perm,
  })
}

function outputQuantized(graph: Graph, name: string, x: Value, perm?: number[]): void {
  const peak = graph.op('ReduceMax', [graph.op('Abs', [x])], { axes: [1] })
  const nonZeroPeak = graph.op('Max', [peak, graph.scalar(1e-6)])
  const scales = graph.op('Div', [nonZeroPeak, graph.scalar(FAST_MAX_STEP)])
  const zero = graph.constant('int8(0)', Int8Array.of(0), [])
  const steps = graph.op('QuantizeLinear', [graph.op('Div', [x, scales]), graph.scalar(1), zero])
  graph.output(name, byHead(graph, steps, perm), 'int8')
  graph.output(`${name}.scales`, scales)
}

/** The encoder's side: the outputs that the decoder's layer takes as inputs of the same names. */
export function outputAudio(graph: Graph, audio: Value, index: number): void {
  const keys = linear(graph, audio, `${layerName(index)}.k_proj`)
  // Softmax ignores what all keys share, and the rest rounds more finely without it.
  const centred = graph.op('Sub', [keys, graph.op('ReduceMean', [keys], { axes: [1] })])
  outputQuantized(graph, `audio.${index}.keys`, centred, [0, 2, 3, 1])
  outputQuantized(
    graph,
    `audio.${index}.values`,
    linear(graph, audio, `${layerName(index)}.v_proj`)
  )
}

/** One byte would round the many small weights to nothing, so each goes in as a high and a low byte. */
function weightedSum(graph: Graph, weights: Value, values: Value): Value {
  const scaled = graph.op('Mul', [weights, graph.scalar(255)])
  const high = graph.op('Floor', [scaled])
  const low = graph.op('Mul', [graph.op('Sub', [scaled, high]), graph.scalar(255)])
  const both = graph.op('Concat', [high, low], { axis: 2 })
  const sums = graph.op('com.microsoft.MatMulIntegerToFloat', [
    graph.op('QuantizeLinear', [both, graph.scalar(1)]),
    values,
    graph.scalar(1 / 255),
    graph.scalar(1),
  ])
  const parts = graph.multiOp('Split', [sums], { axis: 2 }, ['high', 'low'])
  return graph.op('Add', [parts.high, graph.op('Mul', [parts.low, graph.scalar(1 / 255)])])
}

/** The decoder's side. `weights` says where each head listened: [1, head, token, frame]. */
export function attendToAudio(
  graph: Graph,
  x: Value,
  index: number
): { result: Value; weights: Value } {
  const audio = `audio.${index}`
  const query = linear(graph, x, `${layerName(index)}.q_proj`)
  const scores = graph.op('com.microsoft.DynamicQuantizeMatMul', [
    byHead(graph, graph.op('Mul', [query, graph.input(`${audio}.keys.scales`)])),
    graph.input(`${audio}.keys`, 'int8'),
    graph.scalar(HEAD_SIZE ** -0.5),
  ])
  const weights = graph.op('Softmax', [scores])
  const heads = weightedSum(graph, weights, graph.input(`${audio}.values`, 'int8'))
  const byToken = graph.op('Transpose', [heads], { perm: [0, 2, 1, 3] })
  const joined = graph.op('Reshape', [byToken, graph.ints(0, 0, -1)])
  const attended = graph.op('Mul', [joined, graph.input(`${audio}.values.scales`)])
  return { result: linear(graph, attended, `${layerName(index)}.out_proj`), weights }
}
