import type { TFunction } from 'i18next'
import type { core } from 'zod'
import { ApiError } from '@/api/api-error'
import en from './locales/en.json'

/** One sentence on what went wrong, for anything that was thrown. */
export function errorMessage(t: TFunction, error: unknown): string {
  return t(error instanceof ApiError ? `errors.${error.code}` : 'errors.unexpected')
}

const isNamedIssue = (code: string): code is keyof typeof en.errors.issues =>
  code in en.errors.issues

/** One sentence on what is wrong with a field. A schema names its own rules by their codes. */
export function issueMessage(t: TFunction, issue: core.$ZodIssue): string {
  if (isNamedIssue(issue.message)) return t(`errors.issues.${issue.message}`)
  if (issue.code === 'too_small') {
    const count = Number(issue.minimum)
    return count > 1 ? t('errors.tooShort', { count }) : t('errors.issues.required')
  }
  if (issue.code === 'too_big') return t('errors.tooLong', { count: Number(issue.maximum) })
  if (issue.code === 'custom' && issue.message === 'too_long') {
    return t('errors.tooLong', { count: Number(issue.params?.limit) })
  }
  return t('errors.issues.invalid')
}
