import { type DestinationStream, type Logger, type LogFn, pino } from 'pino'
import { describeError } from './describe-error'

/** Log errors as `{ err }`, and never log a token or anything that a user said or typed. */
export abstract class Log {
  abstract debug: LogFn
  abstract info: LogFn
  abstract warn: LogFn
  abstract error: LogFn
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination)
}
