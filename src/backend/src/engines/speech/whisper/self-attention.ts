import type { Attributes, Graph, Value } from '../../onnx/graph'
import { linear } from '../../onnx/layers'
import { selfAttentionInputs } from './blocks'
import { HEAD_SIZE } from './config'
import type { Grid } from './grid'

/*
 * The caller keeps the rows of earlier tokens: it adds each `fresh.*` output to its `past.*` input,
 * which is [row, window, head, channel]. They are read where they lie, since joining the two or
 * sorting them by head would copy the whole past for every token.
 */

/** `counts` says how many past and fresh rows there are, and `mask` which of them each token sees. */
export type Sight = { grid: Grid; counts: Value; mask: Value }

const SUMMING: Attributes = { transBatchB: 1 }
const SCORING: Attributes = {
  ...SUMMING,
  transBatchA: 1,
  transB: 1,
  alpha: { float: HEAD_SIZE ** -0.5 },
}

/** What each token takes from the text before it. */
export function attendToText(
  graph: Graph,
  x: Value,
  index: number,
  { grid, counts, mask }: Sight
): Value {
  const multiply = (a: Value, b: Value, attributes: Attributes): Value =>
    graph.op('com.microsoft.FusedMatMul', [a, b], attributes)
  function withPast(name: string, fresh: Value): [past: Value, fresh: Value] {
    graph.output(`fresh.${index}.${name}`, fresh)
    return [graph.input(`past.${index}.${name}`), grid.spread(fresh)]
  }

  const layer = `model.decoder.layers.${index}`
  const { query, key, value } = selfAttentionInputs(graph, x, layer)
  const queries = grid.spread(query)
  const scores = withPast('keys', key).map((keys) => multiply(queries, keys, SCORING))
  const visible = graph.op('Add', [graph.op('Concat', scores, { axis: -1 }), mask])
  const all = graph.op('Softmax', [visible])
  const weights = graph.multiOp('Split', [all, counts], { axis: -1 }, ['past', 'fresh'])
  const [past, fresh] = withPast('values', value)
  const heads = graph.op('Add', [
    multiply(weights.past, past, SUMMING),
    multiply(weights.fresh, fresh, SUMMING),
  ])
  return linear(graph, grid.collect(heads), `${layer}.self_attn.out_proj`)
}
