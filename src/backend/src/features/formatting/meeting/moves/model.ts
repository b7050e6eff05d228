import { MOVES } from './move'
import type { MoveModel, Weights } from './tagger'
import stored from './weights.json' with { type: 'json' }

/** For each feature, its weights in tenths after the number of their move, such as "0:-3 9:12". */
export type StoredWeights = Record<string, string>

function unpack(weights: StoredWeights): Weights {
  return new Map(
    Object.entries(weights).map(([feature, packed]) => {
      const perMove = MOVES.map(() => 0)
      for (const entry of packed.split(' ')) {
        const [move, tenths] = entry.split(':')
        perMove[Number(move)] = Number(tenths) / 10
      }
      return [feature, perMove]
    })
  )
}

let model: MoveModel | undefined

/** `npm run train:meetings` writes its file. Run it after any change to the cues or the features. */
export const moveModel = (): MoveModel =>
  (model ??= {
    vocabulary: new Set(stored.vocabulary.split(' ')),
    first: unpack(stored.first),
    second: unpack(stored.second),
  })
