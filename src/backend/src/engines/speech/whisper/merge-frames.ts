import type { Graph, Value } from '../../onnx/graph'

/** `x` is [1, frame, channel], and `positions` says where in the window each frame lies. */
export type Frames = { x: Value; positions: Value }

const FAR_END = 2 ** 31

function pairsOf(graph: Graph, x: Value): [first: Value, second: Value] {
  const everyOther = (start: number): Value =>
    graph.op('Slice', [x, graph.ints(start), graph.ints(FAR_END), graph.ints(1), graph.ints(2)])
  return [everyOther(0), everyOther(1)]
}

/** Says for each pair of frames whether it is among the `count` whose keys are most alike. */
function mostAlike(graph: Graph, keys: Value, count: Value): Value {
  const centred = graph.op('Sub', [keys, graph.op('ReduceMean', [keys], { axes: [1] })])
  const directions = graph.op('LpNormalization', [centred])
  const likeness = graph.op('ReduceSum', [
    graph.op('Mul', pairsOf(graph, directions)),
    graph.ints(2),
  ])
  const pairCount = graph.op('Shape', [likeness], { start: 1, end: 2 })
  const sort = (values: Value, largest: number): Value =>
    graph.multiOp('TopK', [values, pairCount], { axis: 1, largest }, ['values', 'indexes']).indexes
  const ranks = sort(sort(likeness, 1), 0)
  return graph.op('Less', [ranks, count])
}

/** Averages `count` pairs of neighbouring frames that sound alike, which spares the layers after. */
export function mergeFrames(
  graph: Graph,
  { x, positions }: Frames,
  keys: Value,
  count: Value
): Frames {
  const isMerged = mostAlike(graph, keys, count)
  const [first, second] = pairsOf(graph, x)
  const merged = graph.op('Where', [isMerged, graph.op('Mean', [first, second]), first])
  const all = graph.op('Reshape', [
    graph.op('Concat', [merged, second], { axis: 2 }),
    graph.op('Shape', [x]),
  ])

  const keepsSecond = graph.op('Not', [isMerged])
  const keepsFirst = graph.op('Or', [isMerged, keepsSecond])
  const byPair = graph.op('Concat', [keepsFirst, keepsSecond], { axis: 2 })
  const isKept = graph.op('Reshape', [byPair, graph.ints(-1)])
  return {
    x: graph.op('Compress', [all, isKept], { axis: 1 }),
    positions: graph.op('Compress', [positions, isKept]),
  }
}
