import { ELEMENT_TYPES, type Graph, type Value } from '../../onnx/graph'
import { FAST_MAX_STEP, linear } from '../../onnx/layers'
import { HEAD_SIZE } from './config'

/*
 * The decoder reads the audio's keys and values once for every token, and is bound by the speed of
 * memory. So the encoder hands them over in 8 bits, with a scale for each channel. ONNX Runtime would
 * copy them for each product, unless the other factor is one unsigned row without a zero point.
 */

/** What a query's steps are raised by, to make them unsigned. */
const QUERY_ZERO = 128

const layerName = (index: number): string => `model.decoder.layers.${index}.encoder_attn`

/** `perm` orders the axes [1, row, head, channel]. */
function byHead(graph: Graph, x: Value, perm: number[]): Value {
  const heads = graph.op('Reshape', [x, graph.ints(0, 0, -1, HEAD_SIZE)])
  return graph.op('Transpose', [heads], { perm })
}

function quantized(
  graph: Graph,
  x: Value,
  { axis, maxStep, zero }: { axis: number; maxStep: number; zero: Value }
): { steps: Value; scales: Value } {
  const peak = graph.op('ReduceMax', [graph.op('Abs', [x])], { axes: [axis] })
  const nonZeroPeak = graph.op('Max', [peak, graph.scalar(1e-6)])
  const scales = graph.op('Div', [nonZeroPeak, graph.scalar(maxStep)])
  const steps = graph.op('QuantizeLinear', [graph.op('Div', [x, scales]), graph.scalar(1), zero])
  return { steps, scales }
}

function product(graph: Graph, rows: Value, matrix: Value): Value {
  const whole = graph.op('MatMulInteger', [rows, matrix])
  return graph.op('Cast', [whole], { to: ELEMENT_TYPES.float32 })
}

function outputQuantized(graph: Graph, name: string, x: Value, perm: number[]): Value {
  const zero = graph.constant('int8(0)', Int8Array.of(0), [])
  const { steps, scales } = quantized(graph, x, { axis: 1, maxStep: FAST_MAX_STEP, zero })
  const heads = byHead(graph, steps, perm)
  graph.output(name, heads, 'int8')
  graph.output(`${name}.scales`, scales)
  return heads
}

/** The encoder's side: the outputs that the decoder's layer takes as inputs of the same names. */
export function outputAudio(graph: Graph, audio: Value, index: number): void {
  const keys = linear(graph, audio, `${layerName(index)}.k_proj`)
  // Softmax ignores what all keys share, and the rest rounds more finely without it.
  const centred = graph.op('Sub', [keys, graph.op('ReduceMean', [keys], { axes: [1] })])
  const steps = outputQuantized(graph, `audio.${index}.keys`, centred, [2, 0, 3, 1])
  const zeros = graph.constant('zero_query', new Uint8Array(HEAD_SIZE).fill(QUERY_ZERO), [
    1,
    HEAD_SIZE,
  ])
  graph.output(`audio.${index}.keys.offsets`, product(graph, zeros, steps))

  const values = linear(graph, audio, `${layerName(index)}.v_proj`)
  outputQuantized(graph, `audio.${index}.values`, values, [2, 0, 1, 3])
}

function scoresOf(graph: Graph, query: Value, keys: string): Value {
  const rows = byHead(graph, graph.op('Mul', [query, graph.input(`${keys}.scales`)]), [2, 1, 0, 3])
  const zero = graph.constant('query_zero', Uint8Array.of(QUERY_ZERO), [])
  const { steps, scales } = quantized(graph, rows, { axis: -1, maxStep: QUERY_ZERO - 1, zero })
  const raised = product(graph, steps, graph.input(keys, 'int8'))
  return graph.op('Mul', [
    graph.op('Sub', [raised, graph.input(`${keys}.offsets`)]),
    graph.op('Mul', [scales, graph.scalar(HEAD_SIZE ** -0.5)]),
  ])
}

/** One byte would round the many small weights to nothing, so each goes in as a high and a low byte. */
function weightedSum(graph: Graph, weights: Value, values: Value): Value {
  const byte = graph.scalar(255)
  const sumOf = (part: Value, step: number): Value =>
    product(graph, graph.op('QuantizeLinear', [part, graph.scalar(step)]), values)
  const scaled = graph.op('Mul', [weights, byte])
  const high = graph.op('Floor', [scaled])
  const lowSum = graph.op('Div', [sumOf(graph.op('Sub', [scaled, high]), 1 / 255), byte])
  return graph.op('Div', [graph.op('Add', [sumOf(high, 1), lowSum]), byte])
}

/** The decoder's side. `weights` says where each head listened: [head, token, 1, frame]. */
export function attendToAudio(
  graph: Graph,
  x: Value,
  index: number
): { result: Value; weights: Value } {
  const audio = `audio.${index}`
  const query = linear(graph, x, `${layerName(index)}.q_proj`)
  const weights = graph.op('Softmax', [scoresOf(graph, query, `${audio}.keys`)])
  const heads = weightedSum(graph, weights, graph.input(`${audio}.values`, 'int8'))
  const byToken = graph.op('Transpose', [heads], { perm: [2, 1, 0, 3] })
  const joined = graph.op('Reshape', [byToken, graph.ints(0, 0, -1)])
  const attended = graph.op('Mul', [joined, graph.input(`${audio}.values.scales`)])
  return { result: linear(graph, attended, `${layerName(index)}.out_proj`), weights }
}
