import type { Lexicon } from '../../text/lexicon'
import type { Deadlines } from '../languages/language'

type Kind = keyof Deadlines['dateParts'] | 'number'

/** A day, a month or a number: the part of a decision that an amendment tends to change. */
export type Value = { kind: Kind; words: string; start: number; end: number }

export type Change = { from: Value; to: Value }

function numbersIn(text: string, lexicon: Lexicon): Value[] {
  const runs: { start: number; end: number }[] = []
  for (const { text: word, start } of lexicon.spans(text)) {
    if (lexicon.numbers(word).length === 0) continue
    const last = runs.at(-1)
    const gap = text.slice(last?.end, start).replace('-', ' ').trim()
    if (last && (gap === '' || gap === lexicon.vocabulary?.numberJoiner))
      last.end = start + word.length
    else runs.push({ start, end: start + word.length })
  }
  return runs.map(({ start, end }) => ({
    kind: 'number',
    words: text.slice(start, end),
    start,
    end,
  }))
}

export function valuesIn(text: string, lexicon: Lexicon, { dateParts }: Deadlines): Value[] {
  const dates = Object.entries(dateParts).flatMap(([kind, pattern]) =>
    Array.from(text.matchAll(pattern), ({ 0: words, index }): Value => ({
      kind: kind as Kind,
      words,
      start: index,
      end: index + words.length,
    }))
  )
  const isInDate = (number: Value): boolean =>
    dates.some(({ start, end }) => number.start < end && number.end > start)
  return [...dates, ...numbersIn(text, lexicon).filter((number) => !isInDate(number))]
}

const isAmong = (value: Value, others: readonly Value[]): boolean =>
  others.some(({ words }) => words.toLowerCase() === value.words.toLowerCase())

/** Each way in which a new value could stand in place of an old one. */
export function changesBetween(olds: readonly Value[], news: readonly Value[]): Change[] {
  return news
    .filter((to) => !isAmong(to, olds))
    .flatMap((to) => olds.filter(({ kind }) => kind === to.kind).map((from) => ({ from, to })))
}
