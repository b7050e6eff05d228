import { Failure } from './failure'

/** What Node, PostgreSQL and HTTP libraries call an error. None of these fields holds data. */
const LABELS = ['name', 'code', 'syscall', 'status', 'constraint', 'routine']

/** All of an error that is safe to log. A library's message can quote its input, such as a transcript. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.constructor.name,
    ...Object.fromEntries(LABELS.map((label) => [label, Reflect.get(error, label)])),
    message: error instanceof Failure ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  }
}
