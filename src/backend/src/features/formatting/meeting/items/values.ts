import type { Lexicon } from '../../text/lexicon'

/** A day, a month or a number: the part of a decision that an amendment tends to change. */
export type Value = { kind: 'calendar' | 'number'; words: string }

export function valuesIn(text: string, lexicon: Lexicon): Value[] {
  const values: (Value & { start: number; end: number })[] = []
  for (const { text: word, start } of lexicon.spans(text)) {
    const isNumber = lexicon.numbers(word).length > 0
    if (!isNumber && lexicon.calendarWords(word).length === 0) continue
    const kind = isNumber ? 'number' : 'calendar'
    const end = start + word.replace(/'s$/, '').length
    const last = values.at(-1)
    if (isNumber && last?.kind === kind && start === last.end + 1) {
      Object.assign(last, { end, words: text.slice(last.start, end) })
    } else values.push({ kind, start, end, words: text.slice(start, end) })
  }
  return values
}

const isSame = (first: Value, second: Value): boolean =>
  first.words.toLowerCase() === second.words.toLowerCase()

/** The values of `later` that could stand in place of one of `earlier`. */
export function changesBetween(
  earlier: string,
  later: string,
  lexicon: Lexicon
): { from: Value; to: Value }[] {
  const olds = valuesIn(earlier, lexicon)
  const news = valuesIn(later, lexicon).filter((value) => !olds.some((old) => isSame(old, value)))
  return news.flatMap((to) =>
    olds.filter((from) => from.kind === to.kind).map((from) => ({ from, to }))
  )
}
