import type { Graph, Value } from '../../../onnx/graph'
import { embedding, linear } from '../../../onnx/layers'

const LAYERS = 12
const HEADS = 12

function addAndNormalize(graph: Graph, parts: Value[], layer: string): Value {
  const weights = ['weight', 'bias'].map((part) => graph.weight(`${layer}.LayerNorm.${part}`))
  return graph.op('LayerNormalization', [graph.op('Sum', parts), ...weights], {
    epsilon: { float: 1e-12 },
  })
}

function encodeLayer(graph: Graph, x: Value, layer: string): Value {
  const addOutput = (base: Value, update: Value, output: string): Value =>
    addAndNormalize(graph, [base, linear(graph, update, `${output}.dense`)], output)
  const inputs = ['query', 'key', 'value'].map((part) =>
    linear(graph, x, `${layer}.attention.self.${part}`)
  )
  const attended = graph.op('com.microsoft.MultiHeadAttention', inputs, { num_heads: HEADS })
  const mixed = addOutput(x, attended, `${layer}.attention.output`)
  const wide = graph.op('com.microsoft.Gelu', [linear(graph, mixed, `${layer}.intermediate.dense`)])
  return addOutput(mixed, wide, `${layer}.output`)
}

/** MiniLM. Takes `tokens` and their `positions`, and gives their `meaning`, a vector of length 1. */
export function buildMeaning(graph: Graph): void {
  const lookUp = (table: string, rows: Value): Value =>
    graph.op('Gather', [graph.weight(`embeddings.${table}_embeddings.weight`), rows])
  const parts = [
    embedding(graph, graph.input('tokens', 'int32'), 'embeddings.word_embeddings'),
    lookUp('position', graph.input('positions', 'int32')),
    lookUp('token_type', graph.ints(0)),
  ]
  let x = addAndNormalize(graph, parts, 'embeddings')
  for (let index = 0; index < LAYERS; index++) x = encodeLayer(graph, x, `encoder.layer.${index}`)
  const mean = graph.op('ReduceMean', [x], { axes: [1], keepdims: 0 })
  graph.output('meaning', graph.op('LpNormalization', [mean]))
}
