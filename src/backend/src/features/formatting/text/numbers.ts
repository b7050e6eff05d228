import type { Lang } from '@hearleaf/contracts'
import type { Vocabulary } from './vocabulary'

const FIGURES_AND_WORDS = /\d+(?:[.,]\d+|[\u00a0\u202f]\d{3})*|[\p{L}\p{M}]+|[,.;:!?]/gu

/** A number with the word after it, which is its unit where it has one. */
export type Quantity = { value: number; next?: string }

/** Adds up the parts of one spoken number, such as 2, 100, 50. */
function valueOf(parts: number[]): number {
  let total = 0
  let group = 0
  for (const part of parts) {
    if (part >= 1000) {
      total += (group || 1) * part
      group = 0
    } else if (part === 100) group = (group || 1) * part
    else group += part
  }
  return total + group
}

/** "Twenty" goes on with "five", and "two" with "hundred". "Two" does not go on with "three". */
function continues(last: number, next: number): boolean {
  if (next === 100 || next >= 1000) return last !== next
  return last >= 20 && last % 10 === 0 && next < (last < 100 ? 20 : last)
}

/** Reads the numbers of a text, so that "25" and "twenty-five" count as the same. */
export class NumberReader {
  private readonly values: Map<string, number>
  private readonly compoundPart?: RegExp
  private readonly groupMark: string

  constructor(
    lang: Lang,
    private readonly vocabulary?: Vocabulary
  ) {
    this.values = new Map(Object.entries(vocabulary?.numberWords ?? {}))
    this.groupMark = (1.5).toLocaleString(lang).includes(',') ? '.' : ','
    if (vocabulary?.compoundsNumbers) {
      const longestFirst = [...this.values.keys()].sort((a, b) => b.length - a.length)
      this.compoundPart = new RegExp([...longestFirst, vocabulary.numberJoiner].join('|'), 'gy')
    }
  }

  read(text: string): Quantity[] {
    const found: { parts: number[]; next?: string }[] = []
    let open: (typeof found)[number] | undefined
    for (const word of text.toLowerCase().match(FIGURES_AND_WORDS) ?? []) {
      const isFigure = /^\d/.test(word)
      const value = isFigure ? this.figure(word) : this.word(word)
      const last = open?.parts.at(-1) ?? NaN
      if (value === undefined) {
        if (word === this.vocabulary?.numberJoiner) continue
        if (open && /\p{L}/u.test(word)) open.next = word
        open = undefined
      } else if (open && last === 4 && word.startsWith('vingt')) {
        open.parts.splice(-1, 1, 80)
      } else if (open && !isFigure && continues(last, value)) {
        open.parts.push(value)
      } else {
        open = { parts: [value] }
        found.push(open)
      }
    }
    return found.map(({ parts, next }) => ({ value: valueOf(parts), next }))
  }

  private figure(written: string): number {
    const plain = written.replace(/(?<!^0)\D(?=\d{3}(?!\d))/g, (mark) =>
      mark === this.groupMark || /\s/.test(mark) ? '' : mark
    )
    return parseFloat(plain.replace(',', '.'))
  }

  private word(word: string): number | undefined {
    const parts = this.compoundPart && word.match(this.compoundPart)
    if (!parts || parts.length < 2 || parts.join('') !== word) return this.values.get(word)
    return valueOf(parts.flatMap((part) => this.values.get(part) ?? []))
  }
}
