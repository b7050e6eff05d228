import type { Graph, Value } from '../../../onnx/graph'
import { blockLinear, embedding } from '../../../onnx/layers'
import type { T5Config } from './config'

/** How many of the likeliest next tokens the decoder gives for each beam. */
export const CHOICES = 8

const ATTENTION = 'com.microsoft.MultiHeadAttention'

const attentionOptions = ({ num_heads }: T5Config) => ({ num_heads, scale: { float: 1 } }) as const

function normalize(graph: Graph, x: Value, layer: string): Value {
  return graph.op('SimplifiedLayerNormalization', [x, graph.weight(`${layer}.weight`)], {
    axis: -1,
    epsilon: { float: 1e-6 },
  })
}

/** T5 knows only how far apart two tokens are. Its first layer holds the table for all of them. */
function distanceBias(graph: Graph, stack: 'encoder' | 'decoder'): Value {
  const table = `${stack}.block.0.layer.0.SelfAttention.relative_attention_bias.weight`
  const byPair = graph.op('Gather', [graph.weight(table), graph.input('distances', 'int32')])
  return graph.op('Transpose', [byPair], { perm: [0, 3, 1, 2] })
}

function selfAttentionInputs(graph: Graph, x: Value, layer: string, bias: Value): Value[] {
  const input = normalize(graph, x, `${layer}.layer_norm`)
  const project = (part: string): Value =>
    blockLinear(graph, input, `${layer}.SelfAttention.${part}`)
  return [project('q'), project('k'), project('v'), '', '', bias]
}

const addProjected = (graph: Graph, x: Value, update: Value, layer: string): Value =>
  graph.op('Add', [x, blockLinear(graph, update, layer)])

function addFeedForward(graph: Graph, x: Value, layer: string): Value {
  const dense = `${layer}.DenseReluDense`
  const input = normalize(graph, x, `${layer}.layer_norm`)
  const widen = (part: string): Value => blockLinear(graph, input, `${dense}.${part}`)
  const isGated = graph.weights.has(`${dense}.wi_0.weight`)
  const activated = isGated
    ? graph.op('Mul', [graph.op('com.microsoft.FastGelu', [widen('wi_0')]), widen('wi_1')])
    : graph.op('Relu', [widen('wi')])
  return addProjected(graph, x, activated, `${dense}.wo`)
}

/** Takes `tokens` and their `distances`, and gives the `source.*` inputs of the decoder. */
export function buildEncoder(graph: Graph, config: T5Config): void {
  const bias = distanceBias(graph, 'encoder')
  let x = embedding(graph, graph.input('tokens', 'int32'), 'shared')
  for (let index = 0; index < config.num_layers; index++) {
    const block = `encoder.block.${index}.layer`
    const inputs = selfAttentionInputs(graph, x, `${block}.0`, bias)
    const attended = graph.op(ATTENTION, inputs, attentionOptions(config))
    x = addProjected(graph, x, attended, `${block}.0.SelfAttention.o`)
    x = addFeedForward(graph, x, `${block}.1`)
  }

  const source = normalize(graph, x, 'encoder.final_layer_norm')
  for (let index = 0; index < config.num_layers; index++) {
    for (const part of ['k', 'v']) {
      const layer = `decoder.block.${index}.layer.1.EncDecAttention.${part}`
      const shape = graph.ints(0, 0, -1, config.d_kv)
      const heads = graph.op('Reshape', [blockLinear(graph, source, layer), shape])
      const byHead = graph.op('Transpose', [heads], { perm: [0, 2, 1, 3] })
      graph.output(`source.${index}.${part}`, byHead)
    }
  }
}

/** The beams ask as if they were one sequence, so that they share one copy of the source. */
function attendToSource(graph: Graph, x: Value, index: number, config: T5Config): Value {
  const layer = `decoder.block.${index}.layer.1`
  const width = config.num_heads * config.d_kv
  const input = normalize(graph, x, `${layer}.layer_norm`)
  const query = blockLinear(graph, input, `${layer}.EncDecAttention.q`)
  const inputs = [
    graph.op('Reshape', [query, graph.ints(1, -1, width)]),
    graph.input(`source.${index}.k`),
    graph.input(`source.${index}.v`),
  ]
  const attended = graph.op(ATTENTION, inputs, attentionOptions(config))
  const byBeam = graph.op('Reshape', [attended, graph.ints(-1, 1, width)])
  return addProjected(graph, x, byBeam, `${layer}.EncDecAttention.o`)
}

function scoreTokens(graph: Graph, x: Value, config: T5Config): Value {
  const state = normalize(graph, x, 'decoder.final_layer_norm')
  if (!config.tie_word_embeddings) return blockLinear(graph, state, 'lm_head')
  const scaled = graph.op('Mul', [state, graph.scalar(config.d_model ** -0.5)])
  return blockLinear(graph, scaled, 'shared')
}

/**
 * Takes one token for each beam, and the `parents` row of `past.*` that it continues. Gives each
 * beam's `choices` with their `logOdds`, and the `present.*` that is the next call's past.
 */
export function buildDecoder(graph: Graph, config: T5Config): void {
  const bias = distanceBias(graph, 'decoder')
  const parents = graph.input('parents', 'int32')
  const past = (name: string): Value => graph.op('Gather', [graph.input(`past.${name}`), parents])
  let x = embedding(graph, graph.input('tokens', 'int32'), 'shared')

  for (let index = 0; index < config.num_layers; index++) {
    const block = `decoder.block.${index}.layer`
    const inputs = selfAttentionInputs(graph, x, `${block}.0`, bias)
    const { attended, keys, values } = graph.multiOp(
      ATTENTION,
      [...inputs, past(`${index}.k`), past(`${index}.v`)],
      attentionOptions(config),
      ['attended', 'keys', 'values']
    )
    graph.output(`present.${index}.k`, keys)
    graph.output(`present.${index}.v`, values)
    x = addProjected(graph, x, attended, `${block}.0.SelfAttention.o`)
    x = addFeedForward(graph, attendToSource(graph, x, index, config), `${block}.2`)
  }

  const all = graph.op('LogSoftmax', [scoreTokens(graph, x, config)])
  const best = graph.multiOp('TopK', [all, graph.ints(CHOICES)], {}, ['logOdds', 'choices'])
  graph.output('logOdds', best.logOdds)
  graph.output('choices', best.choices, 'int64')
}
