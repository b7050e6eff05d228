import { LIMITS } from '@hearleaf/contracts'
import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common'
import type { Response } from 'express'
import { Log } from '@/config/log'
import { Refusal } from './refusal'

/** Gives every failure the same shape: a stable code and one sentence. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>()
    if (response.destroyed) return
    const refusal = this.explain(error)
    if (response.headersSent) response.destroy()
    else response.status(refusal.status).json(refusal.body)
  }

  private explain(error: unknown): Refusal {
    if (error instanceof Refusal) return error
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500
    if (status === 404) return new Refusal('not_found')
    if (status === 413) {
      return new Refusal('too_large', `A JSON body may hold at most ${LIMITS.jsonBodyBytes} bytes.`)
    }
    if (status < 500)
      return new Refusal('invalid_request', 'The address or the JSON body is malformed.')
    this.log.error({ err: error }, 'A request failed')
    return new Refusal('internal')
  }
}
