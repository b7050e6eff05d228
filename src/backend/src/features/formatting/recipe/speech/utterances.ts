import { type Lang, NUMERAL, writeAmounts } from '@hearleaf/contracts'
import { phrasePattern } from '../../text/phrases'
import { type Sentence, sourcesOf } from '../../transcript'
import type { RecipeLanguage } from '../languages/types'
import { Dictionary, type Entry, tokensIn } from './dictionary'
import { is, type Role, type Term } from './term'

const NUMBER = new RegExp(`^${NUMERAL}`)
const LONGEST_UTTERANCE = 150
const OPENING: Role[] = [
  'then',
  'opener',
  'subject',
  'teller',
  'thing',
  'asks',
  'yes',
  'verb',
  'condition',
  'negation',
  'without',
  'stop',
  'groupLead',
  'forgot',
  'filler',
  'meanwhile',
  'helper',
  'oven',
]
const dictionaries = new Map<Lang, Dictionary>()

function dictionaryOf(lang: Lang, language: RecipeLanguage): Dictionary {
  const dictionary = dictionaries.get(lang) ?? new Dictionary(lang, language)
  dictionaries.set(lang, dictionary)
  return dictionary
}

const withoutFullStop = (text: string): string =>
  text.replace(/\s*[.!…]+$|^¡|(?<=\p{L})\.(?= \p{Ll})/gu, '')

/** A guessed full stop may have fallen inside an amount: "half a. Teaspoon". */
function mendCutAmounts(sentences: readonly Sentence[], lang: Lang): Sentence[] {
  const mended: Sentence[] = []
  for (const sentence of sentences) {
    const last = mended.at(-1)
    if (last && !last.punctuated) {
      const end = withoutFullStop(last.text).split(' ').slice(-5).join(' ')
      const start = sentence.text.split(' ', 5).join(' ')
      const apart = `${writeAmounts(end, lang)} ${writeAmounts(start, lang)}`
      if (writeAmounts(`${end} ${start}`, lang) !== apart) {
        const text = `${withoutFullStop(last.text)} ${sentence.text.toLowerCase()}`
        mended.splice(-1, 1, { ...last, text, sources: sourcesOf([last, sentence]) })
        continue
      }
    }
    mended.push(sentence)
  }
  return mended
}

function rolesOfUnknown(text: string): Set<Role> {
  if (NUMBER.test(text)) return new Set(['number'])
  return new Set(/^[,;:.!…–—]$/.test(text) ? ['comma'] : [])
}

/** A known word takes the dictionary's capitals, so that it can stand anywhere in a line. */
function spell(said: string, entry: Entry | undefined, isFirst: boolean): string {
  if (entry?.unit?.kind === 'heat' && said !== said.toLowerCase()) return said
  if (entry?.spelling.toLowerCase() === said.toLowerCase()) return entry.spelling
  const isCommonWord = entry !== undefined && entry.spelling === entry.spelling.toLowerCase()
  return isFirst || isCommonWord ? said.charAt(0).toLowerCase() + said.slice(1) : said
}

function termsOf(text: string, sentence: Sentence, dictionary: Dictionary): Term[] {
  const tokens = tokensIn(text)
  const words = tokens.map(([token]) => token.toLowerCase())
  const terms: Term[] = []
  let end = 0
  for (let index = 0; index < tokens.length;) {
    const { entry, length } = dictionary.match(words, index)
    const start = tokens[index]?.index ?? 0
    const gap = index === 0 ? ' ' : text.slice(end, start).replace(/.*\s.*/, ' ')
    const last = tokens[index + length - 1]
    end = last ? last.index + last[0].length : start
    const said = spell(text.slice(start, end), entry, index === 0)
    const { roles = rolesOfUnknown(said), name, command, unit } = entry ?? {}
    terms.push({ roles, name, command, unit, text: said, gap, sentence })
    index += length
  }
  return terms
}

/** Recognisers put full stops inside clauses, and unpunctuated text is cut by guess. */
function runsOn(utterance: readonly Term[], next: Term): boolean {
  const last = utterance.at(-1)
  if (!last || last.text === '?' || utterance.length > LONGEST_UTTERANCE) return false
  const isCount =
    is(last, 'one') || (is(last, 'article') && is(utterance.at(-3), 'corrects', 'mayCorrect'))
  if (is(last, 'and', 'or', 'of', 'article') && !isCount) return true
  if (last.sentence.punctuated) return false
  if (is(last, 'subject', 'helper', 'until', 'condition') || (is(last, 'number') && next.unit))
    return true
  if (is(last, 'determiner', 'preposition') && !is(last, 'pronoun', 'particle')) return true
  const awaitsObject =
    is(last, 'verb', 'preposition') && !is(last, 'food', 'tool', 'nounish', 'state')
  if (is(next, 'determiner', 'pronoun', 'article', 'number', 'vague')) return awaitsObject
  if (is(next, 'food'))
    return awaitsObject || is(last, 'number', 'measure', 'state', 'sort', 'size')
  return !is(next, ...OPENING)
}

/** The speech as runs of terms, with its amounts written in figures. */
export function toUtterances(
  sentences: readonly Sentence[],
  lang: Lang,
  language: RecipeLanguage
): Term[][] {
  const dictionary = dictionaryOf(lang, language)
  const meant = new Map(
    Object.entries(language.meant).map(([said, as]) => [said.toLowerCase(), as])
  )
  const mistaken = new RegExp(phrasePattern(meant.keys()), 'giu')
  const utterances: Term[][] = []
  for (const sentence of mendCutAmounts(sentences, lang)) {
    const said = withoutFullStop(sentence.text.normalize('NFC').replaceAll('’', "'"))
    const plain = said.replace(mistaken, (words) => meant.get(words.toLowerCase()) ?? words)
    const terms = termsOf(writeAmounts(plain, lang), sentence, dictionary)
    const previous = utterances.at(-1)
    if (previous && terms[0] && runsOn(previous, terms[0])) previous.push(...terms)
    else if (terms.length > 0) utterances.push(terms)
  }
  return utterances
}
