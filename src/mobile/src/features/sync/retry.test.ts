import { expect, test } from 'vitest'
import { ApiError } from '../../api/api-error'
import { refusalOf, retryDelayMs } from './retry'

test('the delay doubles up to 20 s, however long the failures go on, and chance halves it at most', () => {
  const failures = [1, 2, 3, 6, 5000]
  expect(failures.map((count) => retryDelayMs(count, 1))).toEqual([1e3, 2e3, 4e3, 20e3, 20e3])
  expect(failures.map((count) => retryDelayMs(count, 0))).toEqual([500, 1e3, 2e3, 10e3, 10e3])
})

test.each(['offline', 'unauthorized', 'too_many_attempts', 'internal', 'unavailable'])(
  '%s is worth another try',
  (code) => expect(refusalOf(new ApiError(code))).toBeNull()
)

test.each(['invalid_request', 'not_found', 'chunk_conflict', 'out_of_minutes'])(
  '%s is final',
  (code) => expect(refusalOf(new ApiError(code))).toBe(code)
)

test('a failure on the phone is no refusal', () => {
  expect(refusalOf(new Error('ENOSPC'))).toBeNull()
})
