import { sumOf } from '../../text/ranking'

/** Each feature that a thing has, with its strength from 0 to 1. */
export type Features = Map<string, number>

/** A logistic regression: for each feature, its weight for each outcome. */
export type Regression = { outcomes: number; weights: ReadonlyMap<string, readonly number[]> }

export function chancesOf(features: Features, { outcomes, weights }: Regression): number[] {
  const scores = new Array<number>(outcomes).fill(0)
  for (const [feature, strength] of features) {
    weights.get(feature)?.forEach((weight, outcome) => {
      scores[outcome] = (scores[outcome] ?? 0) + strength * weight
    })
  }
  const odds = scores.map(Math.exp)
  const total = sumOf(odds)
  return odds.map((odd) => odd / total)
}
