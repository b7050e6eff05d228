import { expect, test } from 'vitest'
import { safeFileName } from './safe-file-name'

test.each([
  ['Энтропия, часть 2.md', 'Энтропия, часть 2.md'],
  ['Week 3/4: "heat"?.txt', 'Week 3 4 heat.txt'],
  ['../../notes.txt', 'notes.txt'],
  ['///.m4a', 'Hearleaf.m4a'],
  [`${'🍃'.repeat(200)}.txt`, `${'🍃'.repeat(60)}.txt`],
])('%s is shared as %s', (name, expected) => {
  expect(safeFileName(name)).toBe(expected)
})
