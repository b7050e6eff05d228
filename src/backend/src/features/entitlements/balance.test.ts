import fc from 'fast-check'
import { expect, test } from 'vitest'
import { balanceAt, openingBalance } from './balance'

const HOUR_MS = 60 * 60 * 1000

test('a new month ends within a month from now, also around short months', () => {
  const hours = fc.integer({ min: 0, max: 24 * 130 })
  const property = fc.property(hours, hours, (start, later) => {
    const periodEnd = new Date(Date.UTC(2027, 11, 25) + start * HOUR_MS)
    const now = new Date(periodEnd.getTime() + later * HOUR_MS)
    const balance = balanceAt({ ...openingBalance('me', now), periodEnd }, now)
    const hoursLeft = (balance.periodEnd.getTime() - now.getTime()) / HOUR_MS
    expect(hoursLeft).toBeGreaterThan(0)
    expect(hoursLeft).toBeLessThanOrEqual(31 * 24 + 1)
  })
  fc.assert(property, { numRuns: 10_000, seed: 1 })
})
