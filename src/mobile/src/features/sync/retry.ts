import { type ErrorCode, ERRORS } from '@hearleaf/contracts'
import { ApiError } from '@/api/api-error'

const FIRST_DELAY_MS = 1000
const LONGEST_DELAY_MS = 20_000

/** Doubles with each failure. `chance`, from 0 to 1, keeps a hall of phones from returning at once. */
export function retryDelayMs(failures: number, chance: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS)
  return Math.round((delayMs * (1 + chance)) / 2)
}

/** The code of an answer that would be the same however often we asked, and otherwise null. */
export function refusalOf(error: unknown): ErrorCode | null {
  if (!(error instanceof ApiError) || error.code === 'offline') return null
  const [status] = ERRORS[error.code]
  const mayPass = status >= 500 || status === 429 || error.code === 'unauthorized'
  return mayPass ? null : error.code
}

/** True where no other request would get through either. */
export const isCutOff = (error: unknown): boolean =>
  error instanceof ApiError && (error.code === 'offline' || error.code === 'unauthorized')
