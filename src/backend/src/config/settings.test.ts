import { expect, test } from 'vitest'
import { readSettings } from './settings'

const REQUIRED = { DATABASE_URL: 'postgres://localhost/hearleaf', SESSION_SECRET: 'x'.repeat(32) }

test('the public address may end in a slash, but the viewer cannot be served under a path', () => {
  const read = (PUBLIC_URL) => readSettings({ ...REQUIRED, PUBLIC_URL }).publicUrl
  expect(read('https://hearleaf.test:8443/')).toBe('https://hearleaf.test:8443')
  expect(() => read('https://hearleaf.test/app')).toThrow('PUBLIC_URL: leave the path out.')
})
