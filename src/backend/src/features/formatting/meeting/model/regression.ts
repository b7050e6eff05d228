import { sumOf } from '../../text/ranking'

/** Each feature that a thing has, with its strength from 0 to 1. */
export type Features = Map<string, number>

/** A logistic regression: for each feature, its weight for each outcome. */
export type Regression = { outcomes: number; weights: ReadonlyMap<string, Float64Array> }

export function addTo(sums: Float64Array, row: Float64Array, factor: number): void {
  for (let at = 0; at < sums.length; at++) sums[at] = (sums[at] ?? 0) + factor * (row[at] ?? 0)
}

export function softmax(scores: Float64Array): number[] {
  const odds = Array.from(scores, Math.exp)
  const total = sumOf(odds)
  return odds.map((odd) => odd / total)
}

export function chancesOf({ outcomes, weights }: Regression, ...evidence: Features[]): number[] {
  const scores = new Float64Array(outcomes)
  for (const features of evidence) {
    features.forEach((strength, feature) => {
      const row = weights.get(feature)
      if (row) addTo(scores, row, strength)
    })
  }
  return softmax(scores)
}
