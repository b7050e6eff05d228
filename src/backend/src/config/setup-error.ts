import { Failure } from './failure'

/** Something that the operator must put right. Its message is one sentence that says what to do. */
export class SetupError extends Failure {}

/** Ends the process with a setup error's sentence alone, and lets any other error through. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exit(1)
}
