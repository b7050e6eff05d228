import type { Graph, Value } from '../../onnx/graph'
import { embedding, linear } from '../../onnx/layers'
import { addFeedForward, normalize, selfAttentionInputs } from './blocks'
import { HEAD_SIZE, type WhisperConfig } from './config'
import { attendToAudio } from './cross-attention'

/** The caller keeps the rows of earlier tokens: it adds each `fresh.*` output to its `past.*` input. */
function withPast(graph: Graph, name: string, fresh: Value): Value {
  graph.output(`fresh.${name}`, fresh)
  return graph.op('Concat', [graph.input(`past.${name}`), fresh], { axis: 1 })
}

/**
 * Takes some `tokens`, their `positions`, and a `mask` over the rows that each must not see. Gives the
 * `logits` that follow each of the `asked` tokens, and the `attention` that they paid to each frame.
 */
export function buildDecoder(graph: Graph, config: WhisperConfig): void {
  const asked = graph.input('asked', 'int32')
  const mask = graph.input('mask')
  const positions = graph.weight('model.decoder.embed_positions.weight')
  let x = graph.op('Add', [
    embedding(graph, graph.input('tokens', 'int32'), 'model.decoder.embed_tokens'),
    graph.op('Gather', [positions, graph.input('positions', 'int32')]),
  ])
  const alignments: Value[] = []

  for (let index = 0; index < config.decoder_layers; index++) {
    const layer = `model.decoder.layers.${index}`
    const { query, key, value } = selfAttentionInputs(graph, x, layer)
    const keys = withPast(graph, `${index}.keys`, key)
    const values = withPast(graph, `${index}.values`, value)
    const attended = graph.op(
      'com.microsoft.MultiHeadAttention',
      [query, keys, values, '', '', mask],
      {
        num_heads: config.d_model / HEAD_SIZE,
      }
    )
    x = graph.op('Add', [x, linear(graph, attended, `${layer}.self_attn.out_proj`)])

    const input = normalize(graph, x, `${layer}.encoder_attn_layer_norm`)
    const { result, weights } = attendToAudio(graph, input, index)
    x = addFeedForward(graph, graph.op('Add', [x, result]), layer)

    const heads = config.alignment_heads.filter(([at]) => at === index).map(([, head]) => head)
    if (heads.length > 0) {
      alignments.push(graph.op('Gather', [weights, graph.ints(...heads)], { axis: 0 }))
    }
  }

  const allHeads = graph.op('Concat', alignments, { axis: 0 })
  const attention = graph.op('ReduceMean', [allHeads], { axes: [0] })
  graph.output('attention', graph.op('Gather', [attention, asked], { axis: 1 }))
  const state = graph.op('Gather', [x, asked], { axis: 1 })
  const normalized = normalize(graph, state, 'model.decoder.layer_norm')
  graph.output('logits', linear(graph, normalized, 'model.decoder.embed_tokens'))
}
