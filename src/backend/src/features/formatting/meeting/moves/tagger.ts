import type { Lexicon } from '../../text/lexicon'
import { sumOf } from '../../text/ranking'
import type { Clause } from '../clauses'
import { exchangeFeatures, type Features, wordFeatures } from './features'
import { MOVES, type PerMove } from './move'

export type Weights = ReadonlyMap<string, PerMove>

/** Two logistic regressions. The second reads each clause again, in the light of the first. */
export type MoveModel = {
  /** The words that are not masked. */
  vocabulary: ReadonlySet<string>
  first: Weights
  second: Weights
}

export function chancesOf(features: Features, weights: Weights): PerMove {
  const scores = MOVES.map(() => 0)
  for (const [feature, strength] of features) {
    weights.get(feature)?.forEach((weight, move) => {
      scores[move] = (scores[move] ?? 0) + strength * weight
    })
  }
  const odds = scores.map(Math.exp)
  const total = sumOf(odds)
  return odds.map((odd) => odd / total)
}

/** The chance of each move, for each clause. */
export function tagMoves(
  clauses: readonly Clause[],
  lexicon: Lexicon,
  model: MoveModel
): PerMove[] {
  const features = wordFeatures(clauses, lexicon, model.vocabulary)
  const firstReading = features.map((own) => chancesOf(own, model.first))
  return features.map((own, position) => {
    const exchange = exchangeFeatures(clauses, firstReading, position)
    return chancesOf(new Map([...own, ...exchange]), model.second)
  })
}
