import { expect, onTestFinished, test } from 'vitest'
import { createI18n } from './create-i18n'
import { createFormat, localeFor } from './format'

const formatAt = (now, locale = 'en-GB') =>
  createFormat(locale, createI18n('en').t, () => new Date(now))

test.each([
  [0, '0 s'],
  [42_000, '42 s'],
  [59_600, '1 min'],
  [48 * 60_000, '48 min'],
  [59.8 * 60_000, '1 h'],
  [84 * 60_000, '1 h 24 min'],
])('%d ms last %s', (ms, text) => {
  expect(formatAt(0).duration(ms)).toBe(text)
})

test('days are counted by the calendar, across a new year too', () => {
  const { day } = formatAt('2027-01-01T00:10')
  expect(day('2027-01-01T00:01')).toBe('Today')
  expect(day('2026-12-31T23:55')).toBe('Yesterday')
  expect(day('2026-12-30T23:55')).toBe('30 Dec 2026')
  expect(formatAt('2027-03-01T12:00').day('2027-01-03T09:00')).toBe('3 Jan')
})

test('a date without a time is the same day everywhere', () => {
  expect(formatAt(0).calendarDay('2027-01-08')).toMatch(/^Fri,? 8 Jan$/)
})

test('a name of the other direction is kept apart from the time after it', () => {
  expect(formatAt(0).facts('Lucía', false, '9:15')).toBe('Lucía · 9:15')
  expect(formatAt(0).facts('سارة', '9:15')).toBe('سارة\u200E · 9:15')
  expect(formatAt(0, 'ar').facts('Lucía', '9:15')).toMatch('Lucía\u200F · 9:15')
})

test("the device's region is used only with its own language", () => {
  expect(localeFor('en', ['de-AT', 'en-GB'])).toBe('en-GB')
  expect(localeFor('fr', ['de-AT', 'en-GB'])).toBe('fr')
  expect(formatAt(0, 'de').number(20_000)).toBe('20.000')
})

test.each([
  ['ru', { 1: 'one', 3: 'few', 11: 'many', 21: 'one' }],
  ['ar', { 0: 'zero', 2: 'two', 7: 'few', 15: 'many', 100: 'other' }],
  ['zh-Hans', { 1: 'other' }],
])('%s has its own plural forms, without the Intl.Locale that Hermes lacks', (lang, forms) => {
  const { Locale } = Intl
  delete Intl.Locale
  onTestFinished(() => void Object.assign(Intl, { Locale }))
  const i18n = createI18n(lang)
  for (const form of ['zero', 'one', 'two', 'few', 'many', 'other']) {
    i18n.addResource(lang, 'translation', `form_${form}`, form)
  }
  for (const [count, form] of Object.entries(forms)) {
    expect(i18n.t('form', { count: Number(count) })).toBe(form)
  }
})
