/** The first item with the highest score. */
export function bestOf<Item>(
  items: Iterable<Item>,
  scoreOf: (item: Item) => number
): Item | undefined {
  let best: { item: Item; score: number } | undefined
  for (const item of items) {
    const score = scoreOf(item)
    if (!best || score > best.score) best = { item, score }
  }
  return best?.item
}

export function countBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key
): Map<Key, number> {
  const counts = new Map<Key, number>()
  for (const item of items) {
    const key = keyOf(item)
    counts.set(key, (counts.get(key) ?? 0) + 1)
  }
  return counts
}

export const sumOf = (numbers: readonly number[]): number =>
  numbers.reduce((sum, next) => sum + next, 0)
