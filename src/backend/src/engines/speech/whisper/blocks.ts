import type { Graph, Value } from '../../onnx/graph'
import { linear, rowScaledLinear } from '../../onnx/layers'

export function normalize(graph: Graph, x: Value, layer: string): Value {
  return graph.op('LayerNormalization', [
    x,
    graph.weight(`${layer}.weight`),
    graph.weight(`${layer}.bias`),
  ])
}

export function selfAttentionInputs(
  graph: Graph,
  x: Value,
  layer: string
): { query: Value; key: Value; value: Value } {
  const input = normalize(graph, x, `${layer}.self_attn_layer_norm`)
  return {
    query: linear(graph, input, `${layer}.self_attn.q_proj`),
    key: linear(graph, input, `${layer}.self_attn.k_proj`),
    value: linear(graph, input, `${layer}.self_attn.v_proj`),
  }
}

export function addFeedForward(graph: Graph, x: Value, layer: string): Value {
  const wide = linear(graph, normalize(graph, x, `${layer}.final_layer_norm`), `${layer}.fc1`)
  const activated = graph.op('com.microsoft.FastGelu', [wide])
  return graph.op('Add', [x, rowScaledLinear(graph, activated, `${layer}.fc2`)])
}
