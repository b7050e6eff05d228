import type { Lexicon } from '../../text/lexicon'
import type { Clause } from '../clauses'
import { exchangeFeatures, wordFeatures } from './features'
import { moveModel } from './model'
import type { PerMove } from './move'
import { chancesOf } from './regression'

/** The chance of each move, for each clause. */
export function tagMoves(clauses: readonly Clause[], lexicon: Lexicon): PerMove[] {
  const { vocabulary, first, second } = moveModel()
  const features = wordFeatures(clauses, lexicon, vocabulary)
  const firstReading = features.map((own) => chancesOf(own, first))
  return features.map((own, position) => {
    const exchange = exchangeFeatures(clauses, firstReading, position)
    return chancesOf(new Map([...own, ...exchange]), second)
  })
}
