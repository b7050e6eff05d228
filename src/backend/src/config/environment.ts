import type * as z from 'zod'
import { SetupError } from './setup-error'

export type Environment = Record<string, string | undefined>

/** Reads settings from environment variables. A blank variable counts as unset. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const result = schema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n')
  )
}
