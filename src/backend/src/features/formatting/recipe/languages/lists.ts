import { commaList } from '@hearleaf/contracts'

/** Fills a template with each word of a list: `each('# oil', 'olive, corn')`. */
export function each(template: string, words: string): string {
  return commaList(words)
    .map((word) => template.replaceAll('#', word))
    .join(', ')
}

/** Reads "take took taken, put put" as each first word's other forms. */
export function formTable(rows: string): Map<string, string[]> {
  return new Map(
    commaList(rows).map((row) => {
      const [word = '', ...forms] = row.split(' ')
      return [word, forms]
    })
  )
}

/** The source of a pattern for a small count or a range of them. */
export const COUNT = '\\d{1,3}(?:–\\d{1,3})?'
