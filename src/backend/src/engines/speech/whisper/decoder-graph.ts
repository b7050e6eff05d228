import type { Graph, Value } from '../../onnx/graph'
import { embedding, linear } from '../../onnx/layers'
import { addFeedForward, normalize } from './blocks'
import type { WhisperConfig } from './config'
import { attendToAudio } from './cross-attention'
import { Grid } from './grid'
import { attendToText } from './self-attention'

/**
 * Takes some `tokens` and their `positions`. Gives the `logits` that follow each of the `asked` ones,
 * and the `attention` that all paid to each frame, as [window, token, 1, frame].
 */
export function buildDecoder(graph: Graph, config: WhisperConfig): void {
  const grid = new Grid(graph, config.d_model)
  const sight = { grid, counts: graph.input('counts', 'int64'), mask: graph.input('mask') }
  const positions = graph.weight('model.decoder.embed_positions.weight')
  let x = graph.op('Add', [
    embedding(graph, graph.input('tokens', 'int32'), 'model.decoder.embed_tokens'),
    graph.op('Gather', [positions, graph.input('positions', 'int32')]),
  ])
  const alignments: Value[] = []

  for (let index = 0; index < config.decoder_layers; index++) {
    x = graph.op('Add', [x, attendToText(graph, x, index, sight)])
    const { result, weights } = attendToAudio(graph, x, index, grid)
    x = graph.op('Add', [x, result])
    x = addFeedForward(graph, x, `model.decoder.layers.${index}`)

    const heads = config.alignment_heads.filter(([at]) => at === index).map(([, head]) => head)
    if (heads.length > 0) {
      alignments.push(graph.op('Gather', [weights, graph.ints(...heads)], { axis: 1 }))
    }
  }

  const allHeads = graph.op('Concat', alignments, { axis: 1 })
  graph.output('attention', graph.op('ReduceMean', [allHeads], { axes: [1], keepdims: 0 }))
  const state = graph.op('Gather', [x, graph.input('asked', 'int32')])
  const normalized = normalize(graph, state, 'model.decoder.layer_norm')
  graph.output('logits', linear(graph, normalized, 'model.decoder.embed_tokens'))
}
