import { commaList, isMeasure, kitchenOf, type Lang, NUMERAL } from '@hearleaf/contracts'
import type { RecipeLanguage } from '../languages/types'
import type { Meaning, Role } from './term'

export type Entry = Meaning & { spelling: string }

const ELISION = "(?:[cdjlmnst]|qu|jusqu|lorsqu)'(?=\\p{L}|$)"
const TOKEN = new RegExp(
  `${NUMERAL}(?:–${NUMERAL})?|[°º][cf]?(?!\\p{L})|${ELISION}|\\p{L}+(?:'\\p{L}+)*|[^\\s'"“”«»-]`,
  'giu'
)
const ADJECTIVES: Role[] = ['sort', 'state', 'style']

export function tokensIn(text: string): RegExpExecArray[] {
  return [...text.matchAll(TOKEN)]
}

const keyOf = (phrase: string): string =>
  tokensIn(phrase.toLowerCase())
    .map(([token]) => token)
    .join(' ')

const withoutAccents = (key: string): string =>
  key.normalize('NFD').replace(/\p{M}/gu, '').replace('œ', 'oe')

/** Every word and phrase that one language's data knows, in all of its forms. */
export class Dictionary {
  private readonly entries = new Map<string, Entry>()
  private readonly unaccented = new Map<string, Entry>()
  private readonly beginnings = new Set<string>()

  constructor(
    lang: Lang,
    private readonly language: RecipeLanguage
  ) {
    this.addVerbs()
    this.addPantry()
    this.addKitchen(lang)
    for (const [role, list] of Object.entries(language.grammar)) this.addList(list, role as Role)
    this.addList(language.nounish, 'nounish')
    this.addList(language.grammar.moment, 'condition')
    this.addList(language.grammar.meanwhile, 'manner')
    for (const [key, entry] of this.entries) {
      if (key.length > 3) this.unaccented.set(withoutAccents(key), entry)
    }
  }

  /** The longest known phrase that starts at `index`, and how many of the words it takes. */
  match(words: readonly string[], index: number): { entry?: Entry; length: number } {
    let key = words[index] ?? ''
    let found = { entry: this.find(key) ?? this.findCompound(key), length: 1 }
    for (let next = index + 1; next < words.length && this.beginnings.has(key); next++) {
      key += ` ${words[next]}`
      const entry = this.find(key)
      if (entry) found = { entry, length: next - index + 1 }
    }
    return found
  }

  private find(key: string): Entry | undefined {
    return this.entries.get(key) ?? this.unaccented.get(withoutAccents(key))
  }

  /** "Zitronensaft" is known because both of its halves are. */
  private findCompound(word: string): Entry | undefined {
    if (!this.language.compounds) return undefined
    for (let cut = 3; cut <= word.length - 2; cut++) {
      const head = this.entries.get(word.slice(cut))
      if (!head?.name) continue
      const front = word.slice(0, cut)
      const first = this.entries.get(front) ?? this.entries.get(front.replace(/er$/, ''))
      if (!first?.name || !(first.roles.has('food') || first.roles.has('sort'))) continue
      const spelling = word.charAt(0).toUpperCase() + word.slice(1)
      const role = (['dish', 'food', 'form', 'part'] as const).find((each) => head.roles.has(each))
      if (!role) return { ...head, spelling }
      const name = role === 'part' ? [...head.name, ...first.name] : [...first.name, ...head.name]
      return { roles: new Set([role === 'dish' ? role : 'food']), name, spelling }
    }
    return undefined
  }

  private add(phrase: string, ...roles: Role[]): Entry {
    const key = keyOf(phrase)
    const entry = this.entries.get(key) ?? { roles: new Set(), spelling: phrase }
    for (const role of roles) entry.roles.add(role)
    this.entries.set(key, entry)
    for (const space of key.matchAll(/ /g)) this.beginnings.add(key.slice(0, space.index))
    return entry
  }

  private addList(list: string, role: Role): void {
    for (const phrase of commaList(list)) this.add(phrase, role)
  }

  private addPantry(): void {
    for (const [role, list] of Object.entries(this.language.pantry) as [Role, string][]) {
      for (const names of commaList(list).map((entry) => entry.split('/'))) {
        const inflected = names.flatMap((name) =>
          this.language.inflect(name, ADJECTIVES.includes(role))
        )
        // A made-up plural of "Salz" must not hide the verb "salzen".
        const plurals = inflected.filter(
          (form) => !this.entries.get(keyOf(form))?.roles.has('command')
        )
        for (const form of [...names, ...plurals]) {
          const entry = this.add(form, role)
          if (!entry.name) entry.spelling = form
          entry.name ??= names[0]?.toLowerCase().split(/ |(?<=')/)
        }
      }
    }
  }

  private addVerbs(): void {
    for (const [kind, list] of Object.entries(this.language.verbs) as [Role, string][]) {
      for (const verb of commaList(list)) {
        for (const [tense, forms] of Object.entries(this.language.conjugate(verb))) {
          for (const conjugated of forms) {
            const [form, command] = typeof conjugated === 'string' ? [conjugated, verb] : conjugated
            this.add(form, 'verb', kind, tense as Role).command ??= command
          }
        }
      }
    }
  }

  private addKitchen(lang: Lang): void {
    const { nouns, words } = kitchenOf(lang)
    const countables = new Set<string>()
    for (const noun of nouns) {
      for (const form of [noun.singular, noun.plural]) {
        if (noun.kind === 'food') countables.add(keyOf(form))
        else if (isMeasure(noun)) this.add(form, 'measure').unit = noun
        else this.add(form).unit = noun
      }
    }
    for (const [key, { roles }] of this.entries) {
      const isCounted = countables.has(key) || countables.has(key.replace(/.* /, ''))
      if (isCounted && roles.has('food')) roles.add('countable')
    }
    this.addList(words.articles, 'article')
    this.addList(words.ones, 'one')
    this.addList(words.perPiece, 'each')
    this.addList(words.pairs, 'pair')
    this.addList(words.sizes, 'size')
    this.addList(words.of, 'of')
    this.addList(words.settings, 'setting')
  }
}
