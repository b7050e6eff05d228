import { DrizzleQueryError } from 'drizzle-orm'
import { DatabaseError } from 'pg'
import { type DestinationStream, type Logger, type LogFn, pino } from 'pino'

/** Log errors as `{ err }`, and never log a token or anything that a user said or typed. */
export abstract class Log {
  abstract debug: LogFn
  abstract info: LogFn
  abstract warn: LogFn
  abstract error: LogFn
}

/** Query errors quote their parameters and parse errors their input, which may be a transcript. */
function safeMessage(error: Error): string | undefined {
  if (error instanceof DrizzleQueryError) return error.query.slice(0, 300)
  if (error instanceof DatabaseError) return error.constraint ?? error.routine
  return error instanceof SyntaxError ? undefined : error.message
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: safeMessage(error),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  }
}

export const logSerializers = { err: describeError }

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: logSerializers }, destination)
}
