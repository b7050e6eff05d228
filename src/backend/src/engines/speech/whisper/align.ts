/** Keeps one token that listened in the wrong place from dragging its neighbours along. */
const ATTENTION_FLOOR = 1e-4

/**
 * Gives each token the frame at which it was heard: of all the ways to place them in order, the one
 * that collects the most attention.
 */
export function alignTokens(attention: Float32Array[]): number[] {
  const frameCount = attention[0]?.length ?? 0
  const bestUpTo = new Float32Array(frameCount)
  const choices = attention.map((row) => {
    const chosen = new Uint16Array(frameCount)
    let best = -Infinity
    let bestFrame = 0
    for (let frame = 0; frame < frameCount; frame++) {
      const nearby = (row[frame - 1] ?? 0) + row[frame]! + (row[frame + 1] ?? 0)
      const score = bestUpTo[frame]! + Math.log(ATTENTION_FLOOR + nearby)
      if (score > best) [best, bestFrame] = [score, frame]
      bestUpTo[frame] = best
      chosen[frame] = bestFrame
    }
    return chosen
  })

  let limit = frameCount - 1
  return choices
    .toReversed()
    .map((chosen) => (limit = chosen[limit]!))
    .reverse()
}
