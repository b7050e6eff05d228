import { expect, test } from 'vitest'
import { servesOpenPages, takesVisitors } from './share-rules'

const minute = (count) => new Date(count * 60_000)
const share = { expiresAt: minute(720) }

test.each([
  ['while recording', null, 719, true, true],
  ['after 12 hours', null, 720, false, false],
  ['just after Stop', minute(60), 61, false, true],
  ['two minutes after Stop', minute(60), 62, false, false],
])('%s', (_, stoppedAt, at, forVisitors, forOpenPages) => {
  expect(takesVisitors(share, { stoppedAt }, +minute(at))).toBe(forVisitors)
  expect(servesOpenPages(share, { stoppedAt }, +minute(at))).toBe(forOpenPages)
})
