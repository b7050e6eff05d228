import { sumOf } from '../../text/ranking'

/** Each feature that a thing has, with its strength from 0 to 1. */
export type Features = Map<string, number>

/** A logistic regression: for each feature, its weight for each outcome. */
export type Regression = { outcomes: number; weights: ReadonlyMap<string, readonly number[]> }

export function addTo(sums: number[], row: readonly number[], factor: number): void {
  for (let at = 0; at < sums.length; at++) sums[at] = (sums[at] ?? 0) + factor * (row[at] ?? 0)
}

export function softmax(scores: number[]): number[] {
  const odds = scores.map(Math.exp)
  const total = sumOf(odds)
  return odds.map((odd) => odd / total)
}

export function chancesOf({ outcomes, weights }: Regression, ...evidence: Features[]): number[] {
  const scores = new Array<number>(outcomes).fill(0)
  for (const features of evidence) {
    features.forEach((strength, feature) => {
      const row = weights.get(feature)
      if (row) addTo(scores, row, strength)
    })
  }
  return softmax(scores)
}
