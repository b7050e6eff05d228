import { type ErrorBody, type ErrorCode, ERRORS } from '@hearleaf/contracts'
import { Failure } from '@/config/failure'

/** An answer that a client is meant to see, over HTTP or the socket. */
export class Refusal extends Failure {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1]
  ) {
    super(message)
  }

  get status(): number {
    return ERRORS[this.code][0]
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message }
  }
}

export function ignoreRefusal(error: unknown): null {
  if (error instanceof Refusal) return null
  throw error
}
