import type { Lexicon } from '../../text/lexicon'
import type { Clause } from '../clauses'
import { meetingModel } from '../model/model'
import { chancesOf } from '../model/regression'
import { exchangeFeatures, wordFeatures } from './features'
import type { PerMove } from './move'

/** The chance of each move, for each clause. */
export function tagMoves(clauses: readonly Clause[], lexicon: Lexicon): PerMove[] {
  const { vocabulary, first, second } = meetingModel()
  const features = wordFeatures(clauses, lexicon, vocabulary)
  const firstReading = features.map((own) => chancesOf(first, own))
  return features.map((own, position) =>
    chancesOf(second, own, exchangeFeatures(clauses, firstReading, position))
  )
}
