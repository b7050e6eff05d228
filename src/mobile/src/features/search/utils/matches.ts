import { fold, holdsTerm, type Term } from './terms'

/** A letter with its marks, which is the least that folds by itself. */
const LETTER = /\P{M}[\p{M}\uff9e\uff9f]*|\p{M}+/gu

/** One call for all the lines is several times quicker than one for each. */
export const foldLines = (lines: readonly string[]): string[] =>
  fold(lines.map((line) => line.replaceAll('\n', ' ')).join('\n')).split('\n')

/** The places of the lines that hold the most terms. None, unless each term is somewhere. */
export function bestLines(folded: readonly string[], terms: readonly Term[]): number[] {
  const held = folded.map((line) => terms.filter((term) => holdsTerm(line, term)))
  if (terms.length === 0 || new Set(held.flat()).size < terms.length) return []
  const most = held.reduce((count, found) => Math.max(count, found.length), 0)
  return held.flatMap((found, place) => (found.length === most ? [place] : []))
}

export type Stretch = { text: string; isMatch: boolean }

/** Cuts a text, as it is written, into the stretches that match a term and those between them. */
export function splitByMatches(text: string, terms: readonly Term[]): Stretch[] {
  const letters = text.match(LETTER) ?? []
  const folded = letters.map(fold)
  const letterAt = folded.flatMap((form, place) => Array<number>(form.length).fill(place))
  const matched = letters.map(() => false)
  const searched = folded.join('')
  for (const { word, pattern } of terms) {
    for (const { index } of searched.matchAll(pattern)) {
      matched.fill(true, letterAt[index], letterAt[index + word.length - 1]! + 1)
    }
  }

  const stretches: Stretch[] = []
  for (const [place, letter] of letters.entries()) {
    const last = stretches.at(-1)
    if (last && last.isMatch === matched[place]) last.text += letter
    else stretches.push({ text: letter, isMatch: matched[place]! })
  }
  return stretches
}

/** Drops the start of a text whose first match would otherwise be out of sight in a short preview. */
export function fromFirstMatch(text: string, terms: readonly Term[]): string {
  const [lead, ...rest] = splitByMatches(text, terms)
  if (!lead || lead.isMatch || rest.length === 0) return text
  const kept = /(?:^| ).{0,36}$|.{0,18}$/u.exec(lead.text)?.[0] ?? ''
  return kept === lead.text ? text : `…${kept.trimStart()}${text.slice(lead.text.length)}`
}
