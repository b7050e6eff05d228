import { LANGUAGES } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { createI18n } from '../../../i18n/create-i18n'
import { arrangeLanguages, remarksOn } from './language-offers'

const server = {
  speech: [
    { lang: 'en', weak: false },
    { lang: 'hi', weak: true },
  ],
  translation: [
    { from: ['en'], to: ['fr'], quality: 'full' },
    { from: ['en'], to: ['de', 'fr'], quality: 'basic' },
  ],
}

test.each([
  ['en', { heard: true }, []],
  ['hi', { heard: true, to: 'en' }, ['weak', 'notTranslated']],
  ['am', { heard: true, to: 'en' }, ['notHeard']],
  ['fr', { from: 'en' }, []],
  ['de', { from: 'en' }, ['basic']],
  ['de', { read: true }, ['basic']],
  ['ja', { from: 'en' }, ['notTranslated']],
  ['ja', { from: 'ja' }, []],
  ['fr', { from: 'en', to: 'en' }, ['notTranslated']],
])('%s used as %o is marked %o', (lang, use, remarks) => {
  expect(remarksOn(lang, use, server)).toEqual(remarks)
})

test('any language can be recorded before the server is known, or has its model', () => {
  expect(remarksOn('am', { heard: true }, undefined)).toEqual([])
  expect(remarksOn('am', { heard: true }, { ...server, speech: [] })).toEqual([])
})

test('recent languages come first and unsupported ones last, each once', () => {
  const sections = arrangeLanguages({
    languages: ['ja', 'fr', 'en', 'de'],
    recent: ['en', 'es'],
    query: '',
    remarksOf: (lang) => remarksOn(lang, { from: 'en' }, server),
  })
  expect(sections).toEqual([
    { name: 'recent', languages: ['en'] },
    { name: 'all', languages: ['de', 'fr'] },
    { name: 'limited', languages: ['ja'] },
  ])
})

test.each([
  [' ESPANOL ', 'es'],
  ['spanish', 'es'],
  ['рус', 'ru'],
  ['日本', 'ja'],
  ['TÜRKÇE', 'tr'],
  ['en', 'en'],
  ['(.*', undefined],
  ['spanisch', 'es'],
  ['franzosisch', 'fr'],
])('searching for "%s" finds %s first', (query, lang) => {
  const { t } = createI18n('de')
  const [found] = arrangeLanguages({
    languages: LANGUAGES,
    recent: [],
    query,
    remarksOf: () => [],
    localNameOf: (named) => t(`languages.names.${named}`),
  })
  expect(found.languages[0]).toBe(lang)
})
