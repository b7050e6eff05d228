import { capitalise, wordList } from '@hearleaf/contracts'
import type { Lexicon } from '../../text/lexicon'
import type { Phrasing } from '../languages/language'
import { everydayUses } from '../../text/english-words'

export type Person = {
  /** As the minutes show it. */
  name: string
  /** As the text has it. */
  words: string
  /** Whether words such as "will" follow the name, so that from `end` on the text is a bare task. */
  isFramed: boolean
  end: number
}

/** Only as whole words: "Chris" is no part of "Christmas". */
export function withoutName(text: string, person?: Person): string {
  if (!person) return text
  return text.replaceAll(person.words, (name, start: number) =>
    /\p{L}/u.test(text.charAt(start - 1) + text.charAt(start + name.length)) ? name : ''
  )
}

/** What one of these "will" do is news, and nobody's task. */
const FIRMS =
  wordList(`adobe airbnb aldi amazon apple aws correos costco dell dhl dpd ebay facebook fedex github
  google ibm ikea instagram lidl linkedin microsoft netflix oracle paypal salesforce samsung sap shopify siemens
  spotify telefónica telekom tesco tiktok uber ups usps verizon vodafone walmart youtube`)

/** Finds the people in a clause by where they stand in it, since capitals may be missing. */
export class People {
  private readonly list: Intl.ListFormat

  constructor(
    private readonly lexicon: Lexicon,
    private readonly phrasing: Phrasing
  ) {
    this.list = new Intl.ListFormat(lexicon.lang)
  }

  find(text: string, patterns: RegExp[], hasCapitals: boolean): Person | undefined {
    for (const pattern of patterns) {
      const match = pattern.exec(text)
      if (!match?.groups) continue
      const { name, partner, surname, role } = match.groups
      const names = [name, partner].filter((word) => word !== undefined)
      const isName = (word: string): boolean => this.isName(word, text, hasCapitals)
      if (!names.every(isName) || (surname && !isName(surname))) continue
      const listed = this.list.format(
        names.map((word) => this.titled(surname ? `${word} ${surname}` : word))
      )
      const shown = role ? this.capitalised(role) : listed
      const words = role ?? [name, surname].filter(Boolean).join(' ')
      const isFramed = !match[0].endsWith(partner ?? words)
      return { name: shown, words, isFramed, end: match.index + match[0].length }
    }
  }

  private isName(name: string, text: string, hasCapitals: boolean): boolean {
    const { lexicon, phrasing } = this
    const word = name.toLowerCase()
    if (hasCapitals && word === name) return false
    if (phrasing.alsoName?.exec(text)?.[0] === name) return true
    const isOtherWord =
      FIRMS.has(word) ||
      phrasing.notNames.has(word) ||
      phrasing.lightWords.has(word) ||
      phrasing.leadIn.test(word) ||
      lexicon.calendarWords(`${word} ${word.replace(/s$/, '')}`).length > 0 ||
      lexicon.numbers(word).length > 0
    if (isOtherWord) return false
    if (lexicon.isStopword(word)) return false
    const capitalTells = hasCapitals && !text.startsWith(name)
    const isEveryday = word.split('-').every((part) => everydayUses(part) > 0)
    return capitalTells || lexicon.lang !== 'en' || !isEveryday
  }

  private capitalised(text: string): string {
    return capitalise(text, this.lexicon.lang)
  }

  private titled(name: string): string {
    return name.replace(/\S+/g, (word) => this.capitalised(word))
  }
}
