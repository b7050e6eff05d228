import { StandardSchemaValidationPipe } from '@nestjs/common'
import type { core } from 'zod'
import { Refusal } from './refusal'

function limitOf(issue: core.$ZodIssue): string {
  if (issue.code === 'too_small') return ` (at least ${issue.minimum})`
  if (issue.code === 'too_big') return ` (at most ${issue.maximum})`
  return issue.code === 'custom' && issue.params?.limit ? ` (at most ${issue.params.limit})` : ''
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const causes = (issues as core.$ZodIssue[])
        .slice(0, 5)
        .map((issue) => `${issue.path.join('.') || 'request'}: ${issue.message}${limitOf(issue)}`)
      return new Refusal('invalid_request', causes.join('; '))
    },
  })
}
