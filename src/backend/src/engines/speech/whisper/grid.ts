import type { Graph, Value } from '../../onnx/graph'
import { HEAD_SIZE } from './config'

/**
 * The decoder reads the tokens of several windows as one list of rows, so that they share each pass
 * over its weights. For attention they are laid out by window. The input `rows` names the row at each
 * [token, window] of that grid, and `places` where in the grid each row lies.
 */
export class Grid {
  private readonly rows: Value
  private readonly places: Value

  constructor(
    private readonly graph: Graph,
    private readonly width: number
  ) {
    this.rows = graph.input('rows', 'int32')
    this.places = graph.input('places', 'int32')
  }

  /** From [row, channel] to [token, window, head, channel]. */
  spread(x: Value): Value {
    const { graph } = this
    return graph.op('Gather', [graph.op('Reshape', [x, graph.ints(0, -1, HEAD_SIZE)]), this.rows])
  }

  /** From [window, head, token, channel] to [row, channel]. */
  collect(heads: Value): Value {
    const { graph } = this
    const byToken = graph.op('Transpose', [heads], { perm: [2, 0, 1, 3] })
    const byPlace = graph.op('Reshape', [byToken, graph.ints(-1, this.width)])
    return graph.op('Gather', [byPlace, this.places])
  }
}
