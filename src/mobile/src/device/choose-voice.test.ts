import { expect, test } from 'vitest'
import { chooseVoice } from './choose-voice'

const voices = [
  'en-AU',
  'en-GB',
  'en-US',
  'fr-CA',
  'fr-FR',
  'zh-HK',
  'zh-TW',
  'zh-CN',
  'nb-NO',
].map((language) => ({ language }))

test.each([
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['en', ['de-DE'], 'en-US'],
  ['fr', [], 'fr-FR'],
  ['zh-Hant', [], 'zh-TW'],
  ['zh-Hans', [], 'zh-CN'],
  ['no', [], 'nb-NO'],
  ['uk', ['uk-UA'], undefined],
])('%s for a user of %j is spoken as %s', (lang, userTags, expected) => {
  expect(chooseVoice(voices, lang, userTags)?.language).toBe(expected)
})

test('passes over voices that are online or not installed', () => {
  const spanish = [
    { id: 'online', language: 'es-ES', networkConnectionRequired: true },
    { id: 'absent', language: 'es-ES', notInstalled: true },
    { id: 'local', language: 'es-US' },
  ]
  expect(chooseVoice(spanish, 'es', []).id).toBe('local')
})
