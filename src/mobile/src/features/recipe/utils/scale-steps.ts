import { type RecipeCard, type RecipeScale, servingsOf } from '@hearleaf/contracts'

const MOST_SERVINGS = 200
/** A recipe that does not say how many it serves is scaled in half batches. */
const WHOLE_BATCH = 2
const HALF_BATCHES = [1, 2, 3, 4, 6, 8]

export type Scaling = {
  scale: RecipeScale
  unit: 'servings' | 'batches'
  less?: RecipeScale
  more?: RecipeScale
}

/** The scale in force and its neighbours. A choice lapses when the card's own servings are edited. */
export function scalingOf(card: RecipeCard, chosen: RecipeScale | null): Scaling {
  const servings = servingsOf(card)
  const from = servings ?? WHOLE_BATCH
  const to = chosen?.from === from ? chosen.to : from
  const place = HALF_BATCHES.indexOf(to)
  const [less, more] = servings
    ? [to - 1, to + 1]
    : [HALF_BATCHES[place - 1], HALF_BATCHES[place + 1]]
  const scaleTo = (amount = 0): RecipeScale | undefined =>
    amount >= 1 && amount <= MOST_SERVINGS ? { from, to: amount } : undefined
  return {
    scale: { from, to },
    unit: servings ? 'servings' : 'batches',
    less: scaleTo(less),
    more: scaleTo(more),
  }
}
