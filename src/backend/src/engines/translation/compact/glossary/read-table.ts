import { commaList, type Lang } from '@hearleaf/contracts'
import type { Direction } from '../../translation-engine'

/*
 * A table has a row for each meaning, and a cell for each of these languages. A cell lists
 * synonyms, of which translations use the first. A noun is `singular/plural`, where `/-n` adds an
 * ending and a regular plural is left out. A `*` marks a word that has other meanings too, or that
 * the model knows: it counts only where it stands alone, or in a recipe.
 */
const COLUMNS: readonly Lang[] = ['en', 'es', 'fr', 'de', 'it', 'pt']

/** A noun and its adjective take the plural, but not what follows "de". */
const inflectHead = (noun: string, inflect: (word: string) => string): string =>
  noun.replace(/^\S+(?: (?!d[ei']|à )\S+)?/, (head) => head.split(' ').map(inflect).join(' '))
const iberianPlural = (noun: string): string =>
  inflectHead(noun, (word) => word.replace(/[lnrzd]$/, '$&e').replace(/s?$/, 's'))

const REGULAR_PLURALS: Partial<Record<Lang, (noun: string) => string>> = {
  en: (noun) =>
    noun
      .replace(/(?<![ae])y$/, 'ie')
      .replace(/[cs]h$/, '$&e')
      .replace(/s?$/, 's'),
  es: iberianPlural,
  fr: (noun) => inflectHead(noun, (word) => word.replace(/u$/, 'ux').replace(/[^sxz]$/, '$&s')),
  de: (noun) => noun.replace(/e$/, 'en'),
  it: (noun) => inflectHead(noun, (word) => word.replace(/i?[oe]$/, 'i').replace(/a$/, 'e')),
  pt: iberianPlural,
}

export type Entry = { singular: string; plural: string; isAmbiguous: boolean }

function readCell(row: string, lang: Lang): Entry[] {
  return commaList(row.split('|')[COLUMNS.indexOf(lang)] ?? '').map((written) => {
    const [singular = '', irregular] = written.replace('*', '').split('/')
    const plural = irregular?.replace(/^-/, singular) ?? REGULAR_PLURALS[lang]!(singular)
    return { singular, plural, isAmbiguous: written.endsWith('*') }
  })
}

export const keyOf = (text: string): string => text.toLowerCase().replaceAll('’', "'")

/** Where a word is listed twice, its singular wins, and then its earlier row. */
export function readTable(
  table: string,
  { from, to }: Direction,
  forms: ('singular' | 'plural')[],
  includes: (entry: Entry) => boolean = () => true
): Map<string, string> {
  const pairs = forms.flatMap((form) =>
    table.split('\n').flatMap((row) => {
      const [target] = readCell(row, to)
      const sources = target ? readCell(row, from).filter(includes) : []
      return sources.map((source) => [keyOf(source[form]), target![form]] as const)
    })
  )
  return new Map(pairs.reverse())
}
