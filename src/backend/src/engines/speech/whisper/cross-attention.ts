import { ELEMENT_TYPES, type Graph, type Value } from '../../onnx/graph'
import { FAST_MAX_STEP, linear } from '../../onnx/layers'
import { normalize } from './blocks'
import { HEAD_SIZE } from './config'
import type { Grid } from './grid'

/*
 * The decoder reads the audio's keys and values once for every token, and is bound by the speed of
 * memory. So the encoder hands them over in 8 bits, with a scale for each channel. ONNX Runtime would
 * copy them for each product, unless the other factor is one unsigned row without a zero point.
 * Hence the axes: [window, head, token, row, column].
 */

/** What a query's steps are raised by, to make them unsigned. */
const QUERY_ZERO = 128

const layerName = (index: number): string => `model.decoder.layers.${index}.encoder_attn`

function scalesOf(graph: Graph, sizes: Value, axis: number, maxStep: number): Value {
  const peak = graph.op('ReduceMax', [sizes], { axes: [axis] })
  return graph.op('Div', [graph.op('Max', [peak, graph.scalar(1e-6)]), graph.scalar(maxStep)])
}

function stepsOf(graph: Graph, x: Value, scales: Value, zero: Value = ''): Value {
  return graph.op('QuantizeLinear', [graph.op('Div', [x, scales]), graph.scalar(1), zero])
}

function product(graph: Graph, rows: Value, matrix: Value): Value {
  const whole = graph.op('MatMulInteger', [rows, matrix])
  return graph.op('Cast', [whole], { to: ELEMENT_TYPES.float32 })
}

function outputByChannel(graph: Graph, name: string, row: Value): void {
  graph.output(name, graph.op('Reshape', [row, graph.ints(1, -1, 1, 1, HEAD_SIZE)]))
}

/** Leaves out the frames' `mean`, so that the rest rounds more finely. `perm` orders [1, frame, head, channel]. */
function outputSteps(
  graph: Graph,
  name: string,
  x: Value,
  perm: number[]
): { steps: Value; mean: Value } {
  const mean = graph.op('ReduceMean', [x], { axes: [1] })
  const centred = graph.op('Sub', [x, mean])
  const scales = scalesOf(graph, graph.op('Abs', [centred]), 1, FAST_MAX_STEP)
  const signed = stepsOf(graph, centred, scales, graph.constant('int8(0)', Int8Array.of(0), []))
  const heads = graph.op('Reshape', [signed, graph.ints(0, 0, -1, HEAD_SIZE)])
  const steps = graph.op('Unsqueeze', [graph.op('Transpose', [heads], { perm }), graph.ints(2)])
  graph.output(name, steps, 'int8')
  outputByChannel(graph, `${name}.scales`, scales)
  return { steps, mean }
}

/** The encoder's side: the outputs that the decoder's layer takes as inputs of the same names. */
export function outputAudio(graph: Graph, audio: Value, index: number): void {
  const name = `audio.${index}`
  const keys = linear(graph, audio, `${layerName(index)}.k_proj`)
  const { steps } = outputSteps(graph, `${name}.keys`, keys, [0, 2, 3, 1])
  const zeros = new Uint8Array(HEAD_SIZE).fill(QUERY_ZERO)
  const zeroQuery = graph.constant('zero_query', zeros, [1, HEAD_SIZE])
  graph.output(`${name}.keys.offsets`, product(graph, zeroQuery, steps))

  const values = linear(graph, audio, `${layerName(index)}.v_proj`)
  const { mean } = outputSteps(graph, `${name}.values`, values, [0, 2, 1, 3])
  outputByChannel(graph, `${name}.values.mean`, mean)
}

/** Softmax ignores what all scores share, so the keys' mean is not needed. */
function weightsOf(graph: Graph, queries: Value, keys: string): Value {
  const rows = graph.op('Mul', [queries, graph.input(`${keys}.scales`)])
  const scales = scalesOf(graph, graph.op('Abs', [rows]), -1, QUERY_ZERO - 1)
  const zero = graph.constant('query_zero', Uint8Array.of(QUERY_ZERO), [])
  const raised = product(graph, stepsOf(graph, rows, scales, zero), graph.input(keys, 'int8'))
  const scores = graph.op('Mul', [
    graph.op('Sub', [raised, graph.input(`${keys}.offsets`)]),
    graph.op('Mul', [scales, graph.scalar(HEAD_SIZE ** -0.5)]),
  ])
  return graph.op('Softmax', [scores])
}

/** The many small weights round to nothing, so their frames count with the mean value. */
function weightedSum(graph: Graph, weights: Value, values: string): Value {
  const scales = scalesOf(graph, weights, -1, 255)
  const sum = product(graph, stepsOf(graph, weights, scales), graph.input(values, 'int8'))
  const scaled = graph.op('Mul', [graph.op('Mul', [sum, scales]), graph.input(`${values}.scales`)])
  return graph.op('Add', [scaled, graph.input(`${values}.mean`)])
}

/** The decoder's side. `weights` says where each head listened: [window, head, token, 1, frame]. */
export function attendToAudio(
  graph: Graph,
  x: Value,
  index: number,
  grid: Grid
): { result: Value; weights: Value } {
  const input = normalize(graph, x, `${layerName(index)}_layer_norm`)
  const byToken = grid.spread(linear(graph, input, `${layerName(index)}.q_proj`))
  const byHead = graph.op('Transpose', [byToken], { perm: [1, 2, 0, 3] })
  const queries = graph.op('Unsqueeze', [byHead, graph.ints(3)])
  const weights = weightsOf(graph, queries, `audio.${index}.keys`)
  const heads = weightedSum(graph, weights, `audio.${index}.values`)
  const attended = grid.collect(graph.op('Squeeze', [heads, graph.ints(3)]))
  return { result: linear(graph, attended, `${layerName(index)}.out_proj`), weights }
}
