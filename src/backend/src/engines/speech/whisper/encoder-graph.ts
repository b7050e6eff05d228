import type { Graph, Value } from '../../onnx/graph'
import { linear } from '../../onnx/layers'
import { addFeedForward, normalize, selfAttentionInputs } from './blocks'
import { HEAD_SIZE, type WhisperConfig } from './config'
import { outputAudio } from './cross-attention'
import { logMel } from './log-mel'
import { mergeFrames } from './merge-frames'

function convolve(graph: Graph, x: Value, layer: string, stride: number): Value {
  const weights = [graph.weight(`${layer}.weight`), graph.weight(`${layer}.bias`)]
  const convolved = graph.op('Conv', [x, ...weights], { pads: [1, 1], strides: [stride] })
  return graph.op('com.microsoft.Gelu', [convolved])
}

/**
 * Takes `samples`, the `positions` of their frames and the number of `merges` to make. Gives what the
 * decoder attends to, and the positions of the `frames` that are left.
 */
export function buildEncoder(graph: Graph, config: WhisperConfig): void {
  const mel = logMel(graph, graph.input('samples'), config.num_mel_bins)
  const wide = convolve(graph, mel, 'model.encoder.conv1', 1)
  const frames = convolve(graph, wide, 'model.encoder.conv2', 2)
  let positions = graph.input('positions', 'int32')
  let x = graph.op('Add', [
    graph.op('Transpose', [frames], { perm: [0, 2, 1] }),
    graph.op('Gather', [graph.weight('model.encoder.embed_positions.weight'), positions]),
  ])

  for (let index = 0; index < config.encoder_layers; index++) {
    const layer = `model.encoder.layers.${index}`
    const { query, key, value } = selfAttentionInputs(graph, x, layer)
    const attended = graph.op('com.microsoft.MultiHeadAttention', [query, key, value], {
      num_heads: config.d_model / HEAD_SIZE,
    })
    x = graph.op('Add', [x, linear(graph, attended, `${layer}.self_attn.out_proj`)])
    if (index === Math.floor(config.encoder_layers / 4)) {
      const fewer = mergeFrames(graph, { x, positions }, key, graph.input('merges', 'int64'))
      x = fewer.x
      positions = fewer.positions
    }
    x = addFeedForward(graph, x, layer)
  }

  const audio = normalize(graph, x, 'model.encoder.layer_norm')
  for (let index = 0; index < config.decoder_layers; index++) outputAudio(graph, audio, index)
  graph.output('frames', positions, 'int32')
}
