import { ELEMENT_TYPES, type Graph, type Value } from './graph'
import { quantize, transpose } from './quantize'

/** AVX2 adds two 8-bit products in 16 bits, which saturates unless the weights keep to 7 bits. */
export const FAST_MAX_STEP = 63
const BLOCK_SIZE = 128

type Matrix = { name: string; rows: number; columns: number; values: Float32Array }

function readMatrix(graph: Graph, layer: string): Matrix {
  const name = `${layer}.weight`
  const { shape, values } = graph.weights.read(name)
  const [rows = 1] = shape
  return { name, rows, columns: values.length / rows, values }
}

const biasOf = (graph: Graph, layer: string): Value =>
  graph.weights.has(`${layer}.bias`) ? graph.weight(`${layer}.bias`) : ''

function multiply(graph: Graph, x: Value, layer: string, bias: Value): Value {
  const { name, rows, columns, values } = readMatrix(graph, layer)
  const { steps, scales } = quantize(values, columns, FAST_MAX_STEP)
  return graph.op('com.microsoft.DynamicQuantizeMatMul', [
    x,
    graph.constant(name, transpose(steps, rows, columns), [columns, rows]),
    graph.constant(`${name}.scales`, scales),
    '',
    bias,
  ])
}

/** `x` times the layer's weight, plus any bias. The faster 8-bit form, with one scale for all of `x`. */
export function linear(graph: Graph, x: Value, layer: string): Value {
  return multiply(graph, x, layer, biasOf(graph, layer))
}

/**
 * As `linear`, for the output of an activation. A few of its rows hold huge positive values, and one
 * scale for all would round the other rows away, so each row is first divided by its highest value.
 */
export function rowScaledLinear(graph: Graph, x: Value, layer: string): Value {
  const peaks = graph.op('Max', [graph.op('ReduceMax', [x], { axes: [-1] }), graph.scalar(1)])
  const product = multiply(graph, graph.op('Div', [x, peaks]), layer, '')
  return graph.op('Add', [graph.op('Mul', [product, peaks]), graph.weight(`${layer}.bias`)])
}

/** The more exact 8-bit form, with a scale for every 128 values of the weight and of `x`. */
export function blockLinear(graph: Graph, x: Value, layer: string): Value {
  const { name, rows, columns, values } = readMatrix(graph, layer)
  const { steps, scales } = quantize(values, BLOCK_SIZE, 127)
  const unsigned = new Uint8Array(steps.buffer).map((step) => step + 128)
  const blocks = columns / BLOCK_SIZE
  return graph.op(
    'com.microsoft.MatMulNBits',
    [
      x,
      graph.constant(name, unsigned, [rows, blocks, BLOCK_SIZE]),
      graph.constant(`${name}.scales`, scales, [rows, blocks]),
      '',
      '',
      biasOf(graph, layer),
    ],
    { K: columns, N: rows, bits: 8, block_size: BLOCK_SIZE, accuracy_level: 4 }
  )
}

/** Looks `ids` up in the layer's table, which is stored in 8 bits with a scale for each row. */
export function embedding(graph: Graph, ids: Value, layer: string): Value {
  const { name, rows, columns, values } = readMatrix(graph, layer)
  const { steps, scales } = quantize(values, columns, 127)
  const table = graph.constant(`${name}.rows`, steps, [rows, columns])
  const rowScales = graph.constant(`${name}.row_scales`, scales, [rows, 1])
  const found = graph.op('Cast', [graph.op('Gather', [table, ids])], { to: ELEMENT_TYPES.float32 })
  return graph.op('Mul', [found, graph.op('Gather', [rowScales, ids])])
}
