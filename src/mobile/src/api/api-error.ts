import type { ErrorCode } from '@hearleaf/contracts'

/** `offline` is any outcome but an answer from our server, a Wi-Fi login page included. */
export type FailureCode = ErrorCode | 'offline'

export class ApiError extends Error {
  override readonly name = 'ApiError'

  constructor(readonly code: FailureCode) {
    super(code)
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): boolean =>
  error instanceof ApiError && codes.includes(error.code)
