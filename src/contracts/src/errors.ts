import * as z from 'zod'
import { ACCOUNT_ERRORS } from './account'
import { DOCUMENT_ERRORS } from './documents'
import { NOTE_ERRORS } from './notes'
import { PLAN_ERRORS } from './plans'
import { TALK_ERRORS } from './talk'
import { TRANSLATION_ERRORS } from './translation'
import { VOICE_ERRORS } from './voice'

/** Every stable error code, with its HTTP status and its English sentence for outside clients. */
export const ERRORS = {
  invalid_request: [400, 'The request is not valid.'],
  unauthorized: [401, 'Sign in again.'],
  forbidden: [403, 'This is not allowed.'],
  not_found: [404, 'Not found.'],
  too_large: [413, 'The request is too large.'],
  too_many_attempts: [429, 'Too many attempts. Try again in a few minutes.'],
  internal: [500, 'The server failed. Try again.'],
  unavailable: [503, 'The server cannot do this right now.'],
  ...ACCOUNT_ERRORS,
  ...DOCUMENT_ERRORS,
  ...NOTE_ERRORS,
  ...PLAN_ERRORS,
  ...TALK_ERRORS,
  ...TRANSLATION_ERRORS,
  ...VOICE_ERRORS,
} as const satisfies Record<string, readonly [status: number, message: string]>
export type ErrorCode = keyof typeof ERRORS

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
})
export type ErrorBody = z.infer<typeof errorBodySchema>
