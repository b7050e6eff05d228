import type Fraction from 'fraction.js'
import type { Lang } from '../../languages'
import { de } from './kitchen-words/de'
import { en } from './kitchen-words/en'
import { es } from './kitchen-words/es'
import { fr } from './kitchen-words/fr'
import { symbols } from './kitchen-words/symbols'
import { UNITS, type KitchenWords, type UnitKind, type UnitName } from './kitchen-words/types'
import { NUMERAL } from './numerals'

const WORDS: Partial<Record<Lang, KitchenWords>> = { en, es, fr, de }
const LETTER = 'A-Za-zÀ-ÖØ-öø-ÿŒœ'
const MEASURES: NounKind[] = ['metric', 'exact', 'pack', 'loose', 'cut']

export type NounKind = UnitKind | 'food'

/** What a number counts: a unit, or a food such as eggs. */
export type CountedNoun = { kind: NounKind; unit?: UnitName; singular: string; plural: string }

export function commaList(list: string): string[] {
  return list
    .split(',')
    .map((entry) => entry.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
}

export function isMeasure(noun: CountedNoun | undefined): boolean {
  return noun !== undefined && MEASURES.includes(noun.kind)
}

function nounsIn(list: string, kind: NounKind, unit?: UnitName): CountedNoun[] {
  return commaList(list).map((entry) => {
    const [singular = '', plural = singular] = entry.split('/')
    return { kind, unit, singular, plural: plural.replace(/^-/, singular) }
  })
}

function anyOf(phrases: string[]): string {
  if (phrases.length === 0) return '(?!)'
  const longestFirst = [...new Set(phrases)].sort((a, b) => b.length - a.length)
  const choices = longestFirst.join('|').replace(/\./g, '\\.').replace(/'/g, "['’]")
  return `(?:(?<![${LETTER}])(?:${choices})(?:(?<=['’])|(?![${LETTER}'’])))`
}

/** One language's words for amounts, ready to match. */
export class Kitchen {
  readonly words: KitchenWords
  readonly nouns: CountedNoun[]
  private readonly nounsByForm = new Map<string, CountedNoun>()
  private readonly slots: Record<string, string>
  private readonly patterns = new Map<string, RegExp>()

  constructor(readonly lang: Lang) {
    this.words = WORDS[lang] ?? symbols
    const units = (Object.keys(UNITS) as UnitKind[]).flatMap((kind) =>
      UNITS[kind].flatMap((unit) => nounsIn(this.words.units[unit] ?? '', kind, unit))
    )
    this.nouns = [...units, ...nounsIn(this.words.countables, 'food')]
    for (const noun of this.nouns) {
      this.nounsByForm.set(noun.singular.toLowerCase(), noun).set(noun.plural.toLowerCase(), noun)
    }
    this.slots = this.buildSlots()
  }

  noun(form: string): CountedNoun | undefined {
    return this.nounsByForm.get(form.toLowerCase())
  }

  /** The singular or the plural of a noun, as the number asks. */
  agree(form: string, value: Fraction | number): string {
    const noun = this.noun(form)
    if (!noun || noun.singular === noun.plural) return form
    return this.words.isPlural(value.valueOf()) ? noun.plural : noun.singular
  }

  /** A case-blind pattern in which `<name>` is any word of that list, or any noun of that kind. */
  pattern(template: string, flags = ''): RegExp {
    const key = `${flags}/${template}`
    let pattern = this.patterns.get(key)
    if (!pattern) {
      const source = template.replace(/<(\w+)>/g, (slot, name: string) => this.slots[name] ?? slot)
      pattern = new RegExp(source, `i${flags}`)
      this.patterns.set(key, pattern)
    }
    return pattern
  }

  private buildSlots(): Record<string, string> {
    const ofKinds = (kinds: string[]): string =>
      anyOf([...this.nounsByForm].filter(([, { kind }]) => kinds.includes(kind)).map(([f]) => f))
    const slots: Record<string, string> = {
      n: `(?<![\\d${LETTER}/]|\\d[.,:])${NUMERAL}(?![\\d/])`,
      word: `[${LETTER}]+`,
      measure: ofKinds(MEASURES),
      unit: ofKinds(Object.keys(UNITS)),
      noun: anyOf([...this.nounsByForm.keys()]),
      parts: anyOf(Object.values(this.words.parts).flatMap(commaList)),
      fractions: anyOf(Object.keys(this.words.fractions)),
      another: anyOf(commaList(this.words.another[0])),
    }
    for (const kind of [...Object.keys(UNITS), 'food']) slots[kind] = ofKinds([kind])
    for (const [name, list] of Object.entries(this.words)) {
      if (typeof list === 'string') slots[name] = anyOf(commaList(list))
    }
    return slots
  }
}

const kitchens = new Map<Lang, Kitchen>()

export function kitchenOf(lang: Lang): Kitchen {
  const kitchen = kitchens.get(lang) ?? new Kitchen(lang)
  kitchens.set(lang, kitchen)
  return kitchen
}
