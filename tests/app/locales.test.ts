import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { ERRORS, UI_LANGUAGES } from '@hearleaf/contracts'
import { describe, expect, test } from 'vitest'

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/
const COUNT = '{{count, number}}'

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  )

const stringsOf = (source, lang) =>
  flatten(JSON.parse(readFileSync(`${source}/i18n/locales/${lang}.json`, 'utf8')))

const placeholdersIn = (text) => (text.match(/{{.*?}}|<\/?\w+>/g) ?? []).sort()

/** The keys that a language needs for an English one, each with its placeholders. */
function neededFor([key, text], lang) {
  const placeholders = placeholdersIn(text)
  if (!PLURAL_ENDING.test(key)) return [[key, placeholders]]
  return new Intl.PluralRules(lang).resolvedOptions().pluralCategories.map((form) => {
    const isSpelledOut = lang === 'ar' && ['one', 'two'].includes(form)
    return [
      key.replace(PLURAL_ENDING, `_${form}`),
      placeholders.filter((placeholder) => !isSpelledOut || placeholder !== COUNT),
    ]
  })
}

/** A pattern for each key in the code. In `notes.type.${type}`, the variable stands for one name. */
function keysUsedIn(source) {
  const code = readdirSync(source, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(source, file), 'utf8'))
    .join('\n')
  return [...code.matchAll(/['`](\w+\.(?:[\w.]|\${.*?})+)['`]/g)].map(([, key]) => {
    const pattern = key.replace(/\${.*?}/g, '[\\w-]+').replaceAll('.', '\\.')
    return new RegExp(`^${pattern}$`)
  })
}

describe.each([
  ['app', 'src/mobile/src'],
  ['viewer', 'src/frontend/src'],
])('the %s', (_, source) => {
  const english = stringsOf(source, 'en')

  test.each(UI_LANGUAGES)(
    'has every key, plural form and placeholder in %s, and no other',
    (lang) => {
      const found = stringsOf(source, lang)
        .filter(([, text]) => text !== '')
        .map(([key, text]) => [key, placeholdersIn(text)])
      const needed = english.flatMap((entry) => neededFor(entry, lang))
      expect(Object.fromEntries(found)).toEqual(Object.fromEntries(needed))
    }
  )

  test('uses every English key', () => {
    const used = keysUsedIn(source)
    const unused = english
      .map(([key]) => key.replace(PLURAL_ENDING, ''))
      .filter((key) => !used.some((pattern) => pattern.test(key)))
    expect(unused).toEqual([])
  })
})

test('the app has no sentence for an error code that the server lacks', () => {
  const codes = stringsOf('src/mobile/src', 'en').flatMap(
    ([key]) => key.match(/^errors\.([a-z]+_[a-z_]+)$/)?.[1] ?? []
  )
  expect(codes.filter((code) => !(code in ERRORS))).toEqual([])
})
