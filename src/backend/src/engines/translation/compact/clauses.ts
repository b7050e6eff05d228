import type { Lang } from '@hearleaf/contracts'

const LEAST_WORDS = 4
const CONJUNCTION =
  /^(and|but|because|so|then|und|aber|weil|dann|y|pero|porque|luego|et|mais|puis|e|ma|mas|perché)$/

/** The best place to cut: after punctuation, before a conjunction, and near the middle. */
function bestCut(words: string[]): { position: number; isNatural: boolean } | undefined {
  const cuts = words.slice(LEAST_WORDS, 1 - LEAST_WORDS).map((word, offset) => {
    const position = offset + LEAST_WORDS
    const before = words[position - 1]!
    const strength =
      Number(/[;:]$/.test(before)) +
      Number(/[,;:–—]$/.test(before)) +
      0.7 * Number(CONJUNCTION.test(word))
    const offCentre = Math.abs(position / words.length - 0.5)
    return { position, isNatural: strength > 0, worth: strength - 2 * offCentre }
  })
  return cuts.sort((a, b) => b.worth - a.worth)[0]
}

/** Cuts a sentence between clauses into parts of at most `wish` words, and anywhere past `limit`. */
export function splitClauses(sentence: string, wish: number, limit: number): string[] {
  const words = sentence.split(/\s+/)
  const cut = words.length > wish ? bestCut(words) : undefined
  if (!cut || (!cut.isNatural && words.length <= limit)) return [sentence]
  return [words.slice(0, cut.position), words.slice(cut.position)].flatMap((half) =>
    splitClauses(half.join(' '), wish, limit)
  )
}

/** Words that have a capital only where they begin a sentence. In German, most do not. */
const PLAIN_OPENERS: Partial<Record<Lang, RegExp>> = {
  de: /^(?:d(?:er|ie|as|ass|en|em|ann|a|u|ies\w*)|ein\w?\w?|ich|wir|e[rs]|und|aber|oder|weil|wenn|w(?:as|ie|o)|i[mn]|a[mn]|um|mit|für|bis|so|also|ist|können|haben)\b/i,
  en: /^(?!I\b|\w+day\b)/,
}

/** The model writes a clause or a heading as if it were a sentence. This undoes that. */
export function withEdgesOf(original: string, translation: string, lang: Lang): string {
  const [mark] = /[,;:]?$/.exec(original)!
  const isSentence = /[.!?…]\P{L}{0,2}$/u.test(original)
  const ended = isSentence ? translation : translation.replace(/ ?[.,;:]?$/, mark)
  if (!/^\p{Ll}/u.test(original) || PLAIN_OPENERS[lang]?.test(ended) === false) return ended
  return ended.replace(/^\p{Lu}\p{Ll}*(?![\p{L}\d])/u, (word) =>
    word.length > 1 && original.includes(word) ? word : word.toLowerCase()
  )
}
