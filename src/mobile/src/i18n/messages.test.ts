import { emailSchema, newPasswordSchema, typedText, usernameSchema } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { createI18n } from './create-i18n'
import { errorMessage, issueMessage } from './messages'

const { t } = createI18n('en')

test.each([
  ['ana@', emailSchema, 'Enter an email address, like name@example.com.'],
  ['', newPasswordSchema, 'Fill this in.'],
  ['short', newPasswordSchema, 'Use at least 8 characters.'],
  ['a'.repeat(41), usernameSchema, 'Use at most 40 characters.'],
  ['👍👍👍👍', typedText(3), 'Use at most 3 characters.'],
  ['   ', typedText(3).min(1), 'Fill this in.'],
])('"%s" is told what is wrong with it', (typed, schema, message) => {
  expect(issueMessage(t, schema.safeParse(typed).error.issues[0])).toBe(message)
})

test("a raw error's own words never reach the screen", () => {
  expect(errorMessage(t, new Error('SQLITE_FULL'))).toBe('That didn’t work. Try again.')
})
