import { expect, test } from 'vitest'
import { clockTime } from './timeline'

test('a position shows hours only when it has them', () => {
  expect([0, 59_999, 247_000, 3_600_000, 43_199_000].map(clockTime)).toEqual([
    '0:00',
    '0:59',
    '4:07',
    '1:00:00',
    '11:59:59',
  ])
})
